import { bytesPerMegabyte } from '@parvis/core/rules/limits';
import { getReportPdfName, reportPdfLimits } from '@parvis/core/rules/reportPdf';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { UserScope } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { Download } from '../../platform/http/fileTransfer';
import { getLineRow } from '../expenses/lineQueries';
import { getReport } from '../expenses/reportQueries';
import { downloadFile } from '../files/downloads';
import type { ReceiptPageReader } from './pdf/reportPdf';

const maxShortReportPages = 30;
const longReportSidePixels = 1400;
const maxQueueLength = 20;

// A PDF is held in memory, so few render at once. Two queues keep a long report from delaying short ones.
const shortReportQueue = pLimit(2);
const longReportQueue = pLimit(1);

async function readPreview(scope: UserScope, lineId: string, page: number): Promise<Buffer | null> {
  try {
    const { bytes } = await downloadFile(
      scope,
      { size: 'preview', page },
      async (context) => (await getLineRow(context, lineId)).receiptId,
    );
    return bytes;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'file_unreadable') return null;
    throw error;
  }
}

function downscalePreview(preview: Buffer): Promise<Buffer> {
  return sharp(preview)
    .resize(longReportSidePixels, longReportSidePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 65 })
    .toBuffer();
}

/** The reader throws once the pages that it has returned exceed the size limit. */
function createReceiptPageReader(scope: UserScope, isLongReport: boolean): ReceiptPageReader {
  const { megabytes } = reportPdfLimits;
  let byteCount = 0;
  return async (lineId, page) => {
    const preview = await readPreview(scope, lineId, page);
    if (!preview) return null;
    const image = isLongReport ? await downscalePreview(preview) : preview;
    byteCount += image.length;
    if (byteCount > megabytes * bytesPerMegabyte) throw new ApiError('report_pdf_too_large', { megabytes });
    return image;
  };
}

export async function downloadReportPdf(scope: UserScope, id: string): Promise<Download> {
  const content = await scope.transact(async (context) => {
    const { company, language, now } = context;
    return { report: await getReport(context, id), company, language, now };
  });
  const pageCount = content.report.lines.reduce((sum, line) => sum + line.receiptPageCount, 0);
  if (pageCount > reportPdfLimits.receiptPages) {
    throw new ApiError('report_pdf_too_long', { pageCount: reportPdfLimits.receiptPages });
  }

  // Imported on first use, to keep pdfkit out of the server's start-up time and idle memory.
  const { renderReportPdf } = await import('./pdf/reportPdf');
  const isLongReport = pageCount > maxShortReportPages;
  const queue = isLongReport ? longReportQueue : shortReportQueue;
  if (queue.pendingCount >= maxQueueLength) throw new ApiError('unavailable');
  return {
    contentType: 'application/pdf',
    fileName: getReportPdfName(content.report),
    bytes: await queue(() => renderReportPdf(content, createReceiptPageReader(scope, isLongReport))),
  };
}
