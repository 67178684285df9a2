import { encodeWav } from '../../mobile/src/lib/wav';

const sampleRate = 16_000;

export function createSilentWav(durationSec: number) {
  return Buffer.from(encodeWav(new Float32Array(durationSec * sampleRate), sampleRate));
}
