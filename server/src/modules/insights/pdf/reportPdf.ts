import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import type { ApprovalStep } from '@parvis/core/api/approvals';
import type { ExpenseReport } from '@parvis/core/api/expenses';
import type { Company } from '@parvis/core/api/settings';
import { formatMessage, type Translations } from '@parvis/core/messages/format';
import { pdfTexts, textByStatus, textByStepKind } from '@parvis/core/messages/reportPdf';
import { formatPlainDate } from '@parvis/core/rules/dates';
import { type Language, localeByLanguage } from '@parvis/core/rules/language';
import { formatMoney } from '@parvis/core/rules/money';
import {
  type Cell,
  contentWidth,
  createFullWidthRow,
  createPdf,
  drawFooter,
  drawImage,
  drawRow,
  drawRowGroup,
  type Paragraph,
  type Pdf,
  type Row,
} from './layout';
import { drawLineTable } from './lineTable';

type Content = { report: ExpenseReport; company: Company; language: Language; now: Date };

/** Returns a JPEG, or `null` when the page cannot be decoded. `page` starts at 1. */
export type ReceiptPageReader = (lineId: string, page: number) => Promise<Buffer | null>;

const sectionGap = 12;
const stepTimeWidth = 110;
const pageNumberWidth = 70;

function formatTime(instant: Date | string, { company, language }: Content): string {
  return new Date(instant).toLocaleString(localeByLanguage[language], {
    timeZone: company.timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
}

function drawHeader(pdf: Pdf, content: Content): void {
  const { report, company, language } = content;
  const isSettled = report.status === 'reimbursed' && report.reimbursableCents === 0;

  function createFieldCell(label: Translations, value: string): Cell {
    return {
      width: contentWidth / 3,
      paragraphs: [
        { text: label[language], style: 'caption' },
        { text: value, style: 'strong' },
      ],
    };
  }

  drawRow(
    pdf,
    createFullWidthRow(
      { text: `${company.name} · ${pdfTexts.documentType[language]}`, style: 'accent' },
      { text: report.title, style: 'title' },
    ),
  );
  drawRow(pdf, {
    cells: [
      createFieldCell(pdfTexts.employee, report.owner.name),
      createFieldCell(pdfTexts.status, textByStatus[isSettled ? 'settled' : report.status][language]),
      createFieldCell(
        pdfTexts.submittedOn,
        report.submittedAt ? formatTime(report.submittedAt, content) : '–',
      ),
    ],
  });
}

function drawTotals(pdf: Pdf, { report, language }: Content): void {
  const { totalCents, reimbursableCents, currency, status } = report;

  function createTotalRow(label: Translations, cents: number, style: Paragraph['style']): Row {
    return {
      cells: [
        { width: 137, paragraphs: [{ text: label[language], style }] },
        { width: 100, align: 'right', paragraphs: [{ text: formatMoney(cents, currency, language), style }] },
      ],
    };
  }

  const rows = [createTotalRow(pdfTexts.total, totalCents, 'strong')];
  if (totalCents > reimbursableCents)
    rows.push(createTotalRow(pdfTexts.paidByCard, totalCents - reimbursableCents, 'body'));
  const reimbursableLabel = status === 'reimbursed' ? pdfTexts.reimbursed : pdfTexts.toReimburse;
  rows.push({ ...createTotalRow(reimbursableLabel, reimbursableCents, 'accent'), decoration: 'fill' });
  drawRowGroup(pdf, rows);
}

function createStepRow({ kind, actorName, reason, createdAt }: ApprovalStep, content: Content): Row {
  const { language } = content;
  const paragraphs: Paragraph[] = [
    { text: formatMessage(textByStepKind[kind], language, { name: actorName }), style: 'body' },
  ];
  if (reason)
    paragraphs.push({ text: formatMessage(pdfTexts.reason, language, { reason }), style: 'caption' });
  return {
    decoration: 'border',
    cells: [
      { width: stepTimeWidth, paragraphs: [{ text: formatTime(createdAt, content), style: 'body' }] },
      { width: contentWidth - stepTimeWidth, paragraphs },
    ],
  };
}

async function drawDecisions(pdf: Pdf, content: Content): Promise<void> {
  const headingRow = createFullWidthRow({ text: pdfTexts.decisions[content.language], style: 'heading' });
  for (const [index, step] of content.report.history.entries()) {
    const stepRow = createStepRow(step, content);
    drawRowGroup(pdf, index === 0 ? [headingRow, stepRow] : [stepRow]);
    await setImmediate();
  }
}

async function drawReceipts(
  pdf: Pdf,
  { report, language }: Content,
  readReceiptPage: ReceiptPageReader,
): Promise<void> {
  for (const [index, line] of report.lines.entries()) {
    const pageCount = line.receiptPageCount;
    const title = formatMessage(pdfTexts.receiptTitle, language, { number: index + 1 });
    const caption = [
      line.merchant,
      formatPlainDate(line.date, language),
      formatMoney(line.amountCents, line.currency, language),
    ].join(' · ');

    for (let page = 1; page <= pageCount; page++) {
      const pageLabel = formatMessage(pdfTexts.receiptPage, language, { page, pageCount });
      const headingRow = createFullWidthRow(
        { text: pageCount > 1 ? `${title}, ${pageLabel}` : title, style: 'heading' },
        { text: caption, style: 'caption' },
      );
      pdf.addPage();
      drawRow(pdf, { ...headingRow, decoration: 'border' });
      const image = await readReceiptPage(line.id, page);
      if (image) drawImage(pdf, image);
      else drawRow(pdf, createFullWidthRow({ text: pdfTexts.unreadablePage[language], style: 'body' }));
    }
  }
}

async function drawFooters(pdf: Pdf, content: Content): Promise<void> {
  const { report, language, now } = content;
  const createdOn = formatMessage(pdfTexts.createdOn, language, { time: formatTime(now, content) });
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    drawFooter(pdf, pageIndex, {
      cells: [
        {
          width: contentWidth - pageNumberWidth,
          paragraphs: [{ text: `${report.owner.name} · ${createdOn}`, style: 'caption' }],
        },
        {
          width: pageNumberWidth,
          align: 'right',
          paragraphs: [{ text: `${pageIndex + 1} / ${pageCount}`, style: 'caption' }],
        },
      ],
    });
    await setImmediate();
  }
}

/** Yields to the event loop after each row and page, so other requests are served meanwhile. */
export async function renderReportPdf(content: Content, readReceiptPage: ReceiptPageReader): Promise<Buffer> {
  const { report, language, now } = content;
  const pdf = createPdf(report.title, language, now);
  const chunks: Buffer[] = [];
  pdf.on('data', (chunk: Buffer) => chunks.push(chunk));

  drawHeader(pdf, content);
  pdf.y += sectionGap;
  await drawLineTable(pdf, report, language);
  pdf.y += sectionGap;
  drawTotals(pdf, content);
  pdf.y += sectionGap;
  await drawDecisions(pdf, content);
  await drawReceipts(pdf, content, readReceiptPage);
  await drawFooters(pdf, content);

  pdf.end();
  await once(pdf, 'end');
  return Buffer.concat(chunks);
}
