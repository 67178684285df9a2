import { readPdf, renderPage } from './pdfDocument';

export function countPdfPages(bytes: Uint8Array): Promise<number> {
  return readPdf(bytes, async (pdf) => {
    // Rejects when the page tree is damaged.
    await pdf.getPage(1);
    return pdf.numPages;
  });
}

export function renderPdfPage(input: {
  bytes: Uint8Array;
  page: number;
  sidePixels: number;
}): Promise<Buffer> {
  return readPdf(input.bytes, (pdf) => renderPage(pdf, input.page, input.sidePixels));
}
