import { limits } from '@parvis/core/rules/limits';
import sharp, { type Sharp } from 'sharp';
import { getQuantile } from './quantile';

/** One byte a pixel, row by row; 0 is black. */
export type Bitmap = { pixels: Uint8Array; width: number; height: number };

const maxPixelCount = 6e6;
const maxSidePixels = 10_000;
const white = 255;

sharp.cache(false);
sharp.concurrency(1);

export async function toBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function toImage({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace('b-w');
}

/** Returns the size at `scale`, reduced where needed to bound memory and CPU time. */
export function getScaledSize(
  { width, height }: Omit<Bitmap, 'pixels'>,
  scale: number,
): Omit<Bitmap, 'pixels'> {
  const boundedScale = Math.min(
    scale,
    Math.sqrt(maxPixelCount / (width * height)),
    maxSidePixels / Math.max(width, height),
  );
  return { width: Math.ceil(width * boundedScale), height: Math.ceil(height * boundedScale) };
}

export async function decodeBitmap(bytes: Uint8Array): Promise<Bitmap> {
  const image = sharp(bytes, {
    autoOrient: true,
    failOn: 'truncated',
    limitInputPixels: limits.imageMegapixels * 1e6,
  });
  const size = getScaledSize((await image.metadata()).autoOrient, 1);
  return toBitmap(image.resize({ ...size, fit: 'fill' }).flatten({ background: 'white' }));
}

/** Shrinks `bitmap` by `blockSize`, keeping the brightest pixel of each block. */
function poolBrightestPixels({ pixels, width, height }: Bitmap, blockSize: number): Bitmap {
  const columnCount = Math.ceil(width / blockSize);
  const rowCount = Math.ceil(height / blockSize);
  const blocks = new Uint8Array(columnCount * rowCount);
  for (let y = 0; y < height; y += 1) {
    const rowOffset = Math.floor(y / blockSize) * columnCount;
    for (let x = 0; x < width; x += 1) {
      const blockIndex = rowOffset + Math.floor(x / blockSize);
      blocks[blockIndex] = Math.max(blocks[blockIndex] ?? 0, pixels[y * width + x] ?? 0);
    }
  }
  return { pixels: blocks, width: columnCount, height: rowCount };
}

/** Replaces each pixel with `select` of the 3 × 3 pixels around it. */
function filterNeighborhoods(
  { pixels, width, height }: Bitmap,
  select: (...levels: number[]) => number,
): Bitmap {
  const filteredRows = pixels.map((_level, index) => {
    const x = index % width;
    return select(...pixels.subarray(x > 0 ? index - 1 : index, x < width - 1 ? index + 2 : index + 1));
  });
  return {
    pixels: filteredRows.map((level, index) =>
      select(filteredRows[index - width] ?? level, level, filteredRows[index + width] ?? level),
    ),
    width,
    height,
  };
}

/** Returns `bitmap` without the marks that are thinner than `maxStrokeWidth`. */
async function estimateBackground(
  bitmap: Bitmap,
  maxStrokeWidth: number,
): Promise<{ background: Bitmap; paperLevel: number }> {
  const blockSize = Math.ceil(maxStrokeWidth / 3);
  // Pooling and a dilation remove the ink, and two erosions move the edges of the paper back.
  const dilatedBlocks = filterNeighborhoods(poolBrightestPixels(bitmap, blockSize), Math.max);
  const blocks = filterNeighborhoods(filterNeighborhoods(dilatedBlocks, Math.min), Math.min);
  const image = toImage(blocks)
    .resize({ width: blocks.width * blockSize, height: blocks.height * blockSize, kernel: 'linear' })
    .extract({ left: 0, top: 0, width: bitmap.width, height: bitmap.height });
  return { background: await toBitmap(image), paperLevel: getQuantile(blocks.pixels, 0.95) };
}

/** Turns the paper, its shadows and the table under it white. Keeps marks thinner than `maxStrokeWidth`. */
export async function flattenBackground(bitmap: Bitmap, maxStrokeWidth: number): Promise<Bitmap> {
  const { width, height } = bitmap;
  const { background, paperLevel } = await estimateBackground(bitmap, maxStrokeWidth);
  // Dividing by a dark table would amplify its noise into ink.
  const minDivisor = Math.max(1, paperLevel / 2);

  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index += 1) {
    const backgroundLevel = background.pixels[index] ?? 0;
    const contrast = Math.max(0, backgroundLevel - (bitmap.pixels[index] ?? 0));
    pixels[index] = white - (white * contrast) / Math.max(backgroundLevel, minDivisor);
  }
  return { pixels, width, height };
}

/** Returns the gray level that best separates ink from paper, by Otsu's method. */
export function findInkThreshold({ pixels }: Bitmap): number {
  const histogram = new Array<number>(white + 1).fill(0);
  for (const level of pixels) histogram[level] = (histogram[level] ?? 0) + 1;
  const levelSum = histogram.reduce((sum, count, level) => sum + count * level, 0);

  let best = { level: 0, variance: 0 };
  let inkCount = 0;
  let inkSum = 0;
  for (const [level, count] of histogram.entries()) {
    inkCount += count;
    inkSum += count * level;
    const paperCount = pixels.length - inkCount;
    if (inkCount === 0 || paperCount === 0) continue;
    const variance = inkCount * paperCount * (inkSum / inkCount - (levelSum - inkSum) / paperCount) ** 2;
    if (variance > best.variance) best = { level, variance };
  }
  return best.level;
}
