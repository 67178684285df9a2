import type { ReceiptFields } from '@parvis/core/api/receipts';
import type { FileKind } from '../../schema/files';
import { extractFields, type ReadingHints } from './extraction/fields';
import { analyzePage, renderTextRegion } from './ocr/page';
import { recognizeLines } from './ocr/tesseract';

// Tesseract's thread would keep this process alive after the server is killed.
process.once('disconnect', () => process.exit());

async function readImage(bytes: Uint8Array, hints: ReadingHints): Promise<ReceiptFields> {
  const page = await analyzePage(bytes);
  const lines = page ? await recognizeLines(await renderTextRegion(page, { glyphHeight: 28 })) : [];
  return extractFields(lines, hints);
}

export async function readReceipt({
  file,
  hints,
}: {
  file: { kind: FileKind; bytes: Uint8Array };
  hints: ReadingHints;
}): Promise<ReceiptFields> {
  if (file.kind !== 'pdf') return readImage(file.bytes, hints);
  // Loaded on demand, because photos do not need pdf.js and its memory.
  const { readPdfLines, renderOuterPages } = await import('./pdfPages');
  const lines = await readPdfLines(file.bytes);
  const [image] = lines.length > 0 ? [] : await renderOuterPages(file.bytes);
  return image ? readImage(image, hints) : extractFields(lines, hints);
}
