import type { ReceiptFields } from '@parvis/core/api/receipts';
import { extractFields, type ReadingHints } from './extraction/fields';
import { getMeanConfidence, type TextLine } from './extraction/lines';
import { analyzePage, type Page, type RenderOptions, renderTextRegion } from './ocr/page';
import { type RecognitionOptions, recognizeLines } from './ocr/tesseract';

type PassOptions = RenderOptions & RecognitionOptions;

const firstPassOptions: PassOptions = {
  segmentation: 'block',
  glyphHeight: 22,
  blurSigma: 0.7,
  widthFactor: 1.25,
};
// Each pass has its own scale and proportions, so that its errors differ from the others'.
const furtherPassOptions: PassOptions[] = [
  { segmentation: 'column', glyphHeight: 28, blurSigma: 1, widthFactor: 1 },
  { segmentation: 'block', glyphHeight: 17, blurSigma: 0.5, widthFactor: 1.7 },
];

// No pass starts after this time, so a slow server returns what it has instead of timing out.
const passDeadlineMs = 25_000;
const uprightConfidence = 0.55;

async function recognizePages(pages: Page[], options: PassOptions): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const page of pages)
    lines.push(...(await recognizeLines(await renderTextRegion(page, options), options)));
  return lines;
}

/** The layout gives the angle of the lines but not which side is up, so an illegible page is also read inverted. */
async function recognizeUprightPage(page: Page): Promise<{ page: Page; lines: TextLine[] }> {
  const lines = await recognizePages([page], firstPassOptions);
  if (getMeanConfidence(lines) >= uprightConfidence) return { page, lines };
  const invertedPage = { ...page, skewDegrees: page.skewDegrees + 180 };
  const invertedLines = await recognizePages([invertedPage], firstPassOptions);
  return getMeanConfidence(invertedLines) > getMeanConfidence(lines)
    ? { page: invertedPage, lines: invertedLines }
    : { page, lines };
}

/** Reads the pages of one receipt, and reads them again only while the result is doubtful. */
export async function readImages(images: Uint8Array[], hints: ReadingHints): Promise<ReceiptFields> {
  const deadline = performance.now() + passDeadlineMs;
  const firstResults = [];
  for (const image of images) {
    const page = await analyzePage(image);
    if (page) firstResults.push(await recognizeUprightPage(page));
  }
  const pages = firstResults.map(({ page }) => page);
  const passes = [firstResults.flatMap(({ lines }) => lines)];
  for (const options of furtherPassOptions) {
    if (extractFields(passes, hints).isCertain || performance.now() > deadline) break;
    passes.push(await recognizePages(pages, options));
  }
  return extractFields(passes, hints).fields;
}
