import { type Bitmap, decodeBitmap, flattenBackground, getScaledSize, toBitmap, toImage } from './bitmap';
import { findGlyphs } from './glyphs';
import { type Layout, measureLayout } from './layout';

export type Page = Layout & { bitmap: Bitmap };

/** Blurring joins the dots of thermal print, and widening makes its condensed type easier to read. */
export type RenderOptions = { glyphHeight: number; blurSigma: number; widthFactor: number };

const minGlyphCount = 10;

/** Locates the text in an image. Returns null when there is none. */
export async function analyzePage(bytes: Uint8Array): Promise<Page | null> {
  const bitmap = await decodeBitmap(bytes);
  const smoothedBitmap = await toBitmap(toImage(bitmap).blur(0.8));
  const maxStrokeWidth = Math.max(15, Math.min(bitmap.width, bitmap.height) / 50);
  const glyphs = findGlyphs(await flattenBackground(smoothedBitmap, maxStrokeWidth));
  return glyphs.length < minGlyphCount ? null : { bitmap, ...measureLayout(glyphs, bitmap) };
}

/** Returns a PNG of the text alone: cropped, scaled to `options.glyphHeight`, evenly lit and level. */
export async function renderTextRegion(page: Page, options: RenderOptions): Promise<Buffer> {
  const size = getScaledSize(page.region, options.glyphHeight / page.glyphHeight);
  const scaledBitmap = await toBitmap(
    toImage(page.bitmap)
      .extract(page.region)
      .resize({ ...size, fit: 'fill' })
      .blur(options.blurSigma),
  );
  const flatBitmap = await flattenBackground(scaledBitmap, options.glyphHeight);
  const levelBitmap = await toBitmap(toImage(flatBitmap).rotate(-page.skewDegrees, { background: 'white' }));
  return toImage(levelBitmap)
    .resize({
      width: Math.ceil(levelBitmap.width * options.widthFactor),
      height: levelBitmap.height,
      fit: 'fill',
    })
    .png({ compressionLevel: 1 })
    .toBuffer();
}
