import type { ReceiptFields } from '@parvis/core/api/receipts';
import type { FileKind } from '../../schema/files';
import { extractFields, type ReadingHints } from './extraction/fields';
import { readImages } from './imageReader';

export type ReadingInput = { file: { kind: FileKind; bytes: Uint8Array }; hints: ReadingHints };

const maxStampedLineCount = 20;

// Tesseract's thread would keep this process alive after the server is killed.
process.once('disconnect', () => process.exit());

async function readPdfReceipt(bytes: Uint8Array, hints: ReadingHints): Promise<ReceiptFields> {
  // Loaded on demand, because photos do not need pdf.js and its memory.
  const { readPdfLines, renderOuterPages } = await import('./pdfPages');
  const lines = await readPdfLines(bytes);
  const { fields } = extractFields([lines], hints);
  // A scan has no text, or only the few lines that the scanner stamps on it.
  const isScan = fields.amountCents === null && lines.length <= maxStampedLineCount;
  return isScan ? readImages(await renderOuterPages(bytes), hints) : fields;
}

export function readReceipt({ file, hints }: ReadingInput): Promise<ReceiptFields> {
  return file.kind === 'pdf' ? readPdfReceipt(file.bytes, hints) : readImages([file.bytes], hints);
}
