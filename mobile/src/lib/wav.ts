const headerByteCount = 44;
const bytesPerSample = 2;

/** Encodes mono `samples`, each between -1 and 1, as a 16-bit PCM WAV file. */
export function encodeWav(samples: Float32Array, sampleRate: number): ArrayBuffer {
  const dataByteCount = samples.length * bytesPerSample;
  const view = new DataView(new ArrayBuffer(headerByteCount + dataByteCount));

  function writeTag(offset: number, tag: string): void {
    [...tag].forEach((letter, index) => view.setUint8(offset + index, letter.charCodeAt(0)));
  }

  writeTag(0, 'RIFF');
  view.setUint32(4, view.byteLength - 8, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * bytesPerSample, true);
  view.setUint16(32, bytesPerSample, true);
  view.setUint16(34, bytesPerSample * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, dataByteCount, true);
  samples.forEach((sample, index) => {
    const clampedSample = Math.max(-1, Math.min(1, sample));
    view.setInt16(headerByteCount + index * bytesPerSample, clampedSample * 0x7fff, true);
  });
  return view.buffer;
}
