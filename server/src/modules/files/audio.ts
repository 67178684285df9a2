import { chatLimits } from '@parvis/core/rules/chat';
import { ApiError } from '../../platform/errors';

export type AudioFormat = { contentType: string; codec: string };

const m4aFormat = { contentType: 'audio/mp4', codec: 'MPEG-4/AAC' };

/** The formats that iOS, Android and browsers all play. Android's M4A is detected as `video/mp4`. */
export const audioFormatByDetectedType: Record<string, AudioFormat> = {
  'audio/wav': { contentType: 'audio/wav', codec: 'PCM' },
  'audio/aac': { contentType: 'audio/aac', codec: 'AAC' },
  'audio/mp4': m4aFormat,
  'audio/x-m4a': m4aFormat,
  'video/mp4': m4aFormat,
};

/** Returns the duration in whole seconds, or throws unless `bytes` is a playable voice note. */
export async function readAudioDuration(bytes: Buffer, { contentType, codec }: AudioFormat): Promise<number> {
  const { parseBuffer } = await import('music-metadata');
  const { format } = await parseBuffer(
    bytes,
    { mimeType: contentType },
    { duration: true, skipCovers: true },
  ).catch(() => {
    throw new ApiError('audio_empty');
  });
  if (format.hasVideo) throw new ApiError('file_type_unsupported');

  const durationSec = Math.round(format.duration ?? 0);
  if (!(durationSec > 0)) throw new ApiError('audio_empty');
  if (format.codec !== codec) throw new ApiError('audio_codec_unsupported');
  if (durationSec > chatLimits.voiceNoteSeconds)
    throw new ApiError('audio_too_long', { seconds: chatLimits.voiceNoteSeconds });
  return durationSec;
}
