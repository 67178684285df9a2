import sharp from 'sharp';
import { createChildWorker } from '../../platform/childWorker';
import { ApiError } from '../../platform/errors';
import type { FileKind, RenditionSize } from '../../schema/files';
import type * as pdfTasks from './pdf.worker';

const sidePixelsBySize: Record<RenditionSize, number> = { thumbnail: 240, medium: 800, preview: 2000 };

// Each image is decoded once, so libvips's cache and extra threads would only cost memory.
sharp.cache(false);
sharp.concurrency(1);

// Many phones write JPEGs that decode with warnings, on which the default `failOn` would stop.
const decodeOptions = { autoOrient: true, failOn: 'truncated' } as const;

export const runPdfTask = createChildWorker<typeof pdfTasks>(import.meta.url, 'pdf', 30_000);

export function rejectUnreadableFile(): never {
  throw new ApiError('file_unreadable');
}

/** Returns the image at full size, upright and without the metadata that may hold a location. */
export async function stripImageMetadata(bytes: Buffer): Promise<Buffer> {
  const image = sharp(bytes, decodeOptions);
  const { exif, xmp, iptc, comments } = await image.metadata();
  return (exif ?? xmp ?? iptc ?? comments) ? image.jpeg({ quality: 92, force: false }).toBuffer() : bytes;
}

/** Returns an upright JPEG without metadata, so without a location. */
export function createRendition(
  file: { kind: FileKind; bytes: Buffer },
  size: RenditionSize,
  page: number,
): Promise<Buffer> {
  const sidePixels = sidePixelsBySize[size];
  if (file.kind === 'pdf')
    return runPdfTask('renderPdfPage', { bytes: file.bytes, page, sidePixels }).catch(rejectUnreadableFile);

  return sharp(file.bytes, decodeOptions)
    .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(rejectUnreadableFile);
}
