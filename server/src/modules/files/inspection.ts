import { limits } from '@parvis/core/rules/limits';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../../platform/errors';
import type { FileKind } from '../../schema/files';
import { type AudioFormat, audioFormatByDetectedType, readAudioDuration } from './audio';
import { createRendition, rejectUnreadableFile, runPdfTask } from './renditions';

export type InspectedFile = {
  kind: FileKind;
  contentType: string;
  pageCount: number;
  durationSec?: number;
  thumbnail?: Buffer;
};

const imageContentTypes = ['image/jpeg', 'image/png', 'image/webp'];

async function inspectImage(bytes: Buffer, contentType: string): Promise<InspectedFile> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadableFile);
  if (width * height > limits.imageMegapixels * 1e6)
    throw new ApiError('image_too_large', { megapixels: limits.imageMegapixels });
  // Rendering the thumbnail also proves that the whole image decodes.
  const thumbnail = await createRendition({ kind: 'image', bytes }, 'thumbnail', 1);
  return { kind: 'image', contentType, pageCount: 1, thumbnail };
}

async function inspectPdf(bytes: Buffer, contentType: string): Promise<InspectedFile> {
  const pageCount = await runPdfTask('countPdfPages', bytes).catch(rejectUnreadableFile);
  if (pageCount > limits.pdfPages) throw new ApiError('pdf_too_long', { pageCount: limits.pdfPages });
  return { kind: 'pdf', contentType, pageCount };
}

async function inspectAudio(bytes: Buffer, format: AudioFormat): Promise<InspectedFile> {
  const durationSec = await readAudioDuration(bytes, format);
  return { kind: 'audio', contentType: format.contentType, pageCount: 0, durationSec };
}

/** Takes the type from `bytes`, never from the name or the declared type, and applies the limits. */
export async function inspectFile(bytes: Buffer): Promise<InspectedFile> {
  const contentType = (await fileTypeFromBuffer(bytes).catch(rejectUnreadableFile))?.mime ?? '';
  if (imageContentTypes.includes(contentType)) return inspectImage(bytes, contentType);
  if (contentType === 'application/pdf') return inspectPdf(bytes, contentType);
  const audioFormat = audioFormatByDetectedType[contentType];
  if (audioFormat) return inspectAudio(bytes, audioFormat);
  if (contentType.startsWith('audio/')) throw new ApiError('audio_codec_unsupported');
  throw new ApiError(contentType.startsWith('image/hei') ? 'file_is_heic' : 'file_type_unsupported');
}
