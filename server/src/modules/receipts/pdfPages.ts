import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { readPdf, renderPage } from '../files/pdfDocument';
import type { TextLine } from './extraction/lines';

type TextRun = { text: string; left: number; right: number; baseline: number; height: number };

// About 260 dots an inch on A4.
const renderedSidePixels = 3000;

async function listTextRuns(page: PDFPageProxy): Promise<TextRun[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item) || !item.str.trim()) return [];
    const [x, y] = item.transform.slice(4) as [number, number];
    const [left, baseline] = viewport.convertToViewportPoint(x, y) as [number, number];
    return { text: item.str, left, right: left + item.width, baseline, height: item.height };
  });
}

/** A PDF stores text in drawing order, so a label and its amount are related only by their baseline. */
function groupByBaseline(runs: TextRun[]): TextRun[][] {
  const rows: [TextRun, ...TextRun[]][] = [];
  for (const run of runs.toSorted((first, second) => first.baseline - second.baseline)) {
    const row = rows.at(-1);
    if (row && run.baseline - row[0].baseline < run.height / 2) row.push(run);
    else rows.push([run]);
  }
  return rows.map((row) => row.toSorted((first, second) => first.left - second.left));
}

function joinRuns(row: TextRun[]): TextLine {
  const texts = row.map((run, index) => {
    const gap = run.left - (row[index - 1]?.right ?? run.left);
    return Math.abs(gap) > run.height / 6 ? ` ${run.text}` : run.text;
  });
  return {
    words: texts
      .join('')
      .trim()
      .split(/\s+/)
      .map((text) => ({ text, confidence: 100 })),
  };
}

export function readPdfLines(bytes: Uint8Array): Promise<TextLine[]> {
  return readPdf(bytes, async (pdf) => {
    const lines: TextLine[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const runs = await listTextRuns(await pdf.getPage(pageNumber));
      lines.push(...groupByBaseline(runs).map(joinRuns));
    }
    return lines;
  });
}

/** Renders the first page, for the merchant and the date, and the last one, for the total. */
export function renderOuterPages(bytes: Uint8Array): Promise<Buffer[]> {
  return readPdf(bytes, async (pdf) => {
    const images: Buffer[] = [];
    for (const pageNumber of new Set([1, pdf.numPages]))
      images.push(await renderPage(pdf, pageNumber, renderedSidePixels));
    return images;
  });
}
