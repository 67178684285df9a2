import { createRequire } from 'node:module';
import anyAscii from 'any-ascii';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

const require = createRequire(import.meta.url);
// pdfkit's built-in fonts lack Ł and Cyrillic.
const regularFont = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const boldFont = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');

// Scripts that the font lacks, or that pdfkit cannot lay out from right to left.
const unsupportedScriptPattern =
  /[^\p{scx=Latin}\p{scx=Greek}\p{scx=Cyrillic}\p{scx=Common}\p{sc=Inherited}]+|[\u{10000}-\u{10ffff}]/gu;

const colors = { text: '#111827', muted: '#666D7A', primary: '#375DFB', fill: '#EBF1FF', border: '#E2E4E9' };

const textStyles = {
  title: { font: boldFont, size: 18, color: colors.text },
  heading: { font: boldFont, size: 12, color: colors.text },
  accent: { font: boldFont, size: 10, color: colors.primary },
  strong: { font: boldFont, size: 9, color: colors.text },
  body: { font: regularFont, size: 9, color: colors.text },
  caption: { font: regularFont, size: 8, color: colors.muted },
};

// Lengths are in points.
export const contentWidth = 515;
const margin = 40;
const bottomMargin = 56;
const cellPadding = { horizontal: 5, vertical: 6 };
const lineGap = 2;

export type Paragraph = { text: string; style: keyof typeof textStyles };
export type Cell = { width: number; paragraphs: Paragraph[]; align?: 'right' };
export type Row = { cells: Cell[]; decoration?: 'fill' | 'border' };

export function createPdf(title: string, language: string, now: Date): Pdf {
  return new PDFDocument({
    size: 'A4',
    margins: { top: margin, left: margin, right: margin, bottom: bottomMargin },
    font: regularFont,
    bufferPages: true,
    lang: language,
    displayTitle: true,
    info: { Title: title, Creator: 'Parvis', CreationDate: now },
  });
}

export function createFullWidthRow(...paragraphs: Paragraph[]): Row {
  return { cells: [{ width: contentWidth, paragraphs }] };
}

/** Removes line breaks too, so that no row is taller than a page. */
function toPrintableText(text: string): string {
  return text
    .replace(/[\t-\r\u2028\u2029]+/g, ' ')
    .replace(unsupportedScriptPattern, (match) => anyAscii(match));
}

function applyStyle(pdf: Pdf, style: Paragraph['style']): Pdf {
  const { font, size, color } = textStyles[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

function getTextOptions({ width, align }: Cell): PDFKit.Mixins.TextOptions {
  return { width: width - 2 * cellPadding.horizontal, align, lineGap };
}

function measureCell(pdf: Pdf, cell: Cell): number {
  return cell.paragraphs.reduce(
    (height, { text, style }) =>
      height + applyStyle(pdf, style).heightOfString(toPrintableText(text), getTextOptions(cell)),
    2 * cellPadding.vertical - lineGap,
  );
}

function measureRow(pdf: Pdf, { cells }: Row): number {
  return Math.max(...cells.map((cell) => measureCell(pdf, cell)));
}

export function fitsOnPage(pdf: Pdf, rows: Row[]): boolean {
  return rows.reduce((bottom, row) => bottom + measureRow(pdf, row), pdf.y) <= pdf.page.maxY();
}

/** Draws `row` against the right margin, and moves the cursor below it. */
export function drawRow(pdf: Pdf, row: Row): void {
  const top = pdf.y;
  const height = measureRow(pdf, row);
  const width = row.cells.reduce((sum, cell) => sum + cell.width, 0);
  let left = margin + contentWidth - width;
  if (row.decoration === 'fill') pdf.roundedRect(left, top, width, height, 4).fill(colors.fill);
  if (row.decoration === 'border') pdf.rect(left, top + height, width, 0.5).fill(colors.border);

  for (const cell of row.cells) {
    pdf.y = top + cellPadding.vertical;
    for (const { text, style } of cell.paragraphs) {
      applyStyle(pdf, style).text(
        toPrintableText(text),
        left + cellPadding.horizontal,
        pdf.y,
        getTextOptions(cell),
      );
    }
    left += cell.width;
  }
  pdf.y = top + height;
}

/** Keeps `rows` together on one page. */
export function drawRowGroup(pdf: Pdf, rows: Row[]): void {
  if (!fitsOnPage(pdf, rows)) pdf.addPage();
  for (const row of rows) drawRow(pdf, row);
}

/** Fits `image` in the rest of the page. */
export function drawImage(pdf: Pdf, image: Buffer): void {
  const top = pdf.y + 2 * cellPadding.vertical;
  pdf.image(image, margin, top, { fit: [contentWidth, pdf.page.maxY() - top], align: 'center' });
}

export function drawFooter(pdf: Pdf, pageIndex: number, row: Row): void {
  pdf.switchToPage(pageIndex);
  // pdfkit starts a new page when text enters the bottom margin.
  pdf.page.margins = { ...pdf.page.margins, bottom: 0 };
  pdf.y = pdf.page.height - bottomMargin + 2 * cellPadding.vertical;
  drawRow(pdf, row);
}
