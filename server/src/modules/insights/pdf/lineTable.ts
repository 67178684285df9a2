import { setImmediate } from 'node:timers/promises';
import type { ExpenseLine, ExpenseReport } from '@parvis/core/api/expenses';
import { formatMessage } from '@parvis/core/messages/format';
import {
  pdfTexts,
  textByCategory,
  textByPaymentMethod,
  textByRateSource,
} from '@parvis/core/messages/reportPdf';
import { formatPlainDate } from '@parvis/core/rules/dates';
import { type Language, localeByLanguage } from '@parvis/core/rules/language';
import { formatMoney } from '@parvis/core/rules/money';
import { type Cell, drawRow, fitsOnPage, type Paragraph, type Pdf, type Row } from './layout';

const columns = {
  number: { width: 28 },
  date: { width: 72 },
  expense: { width: 178 },
  paidWith: { width: 87 },
  vat: { width: 64, align: 'right' },
  amount: { width: 86, align: 'right' },
} as const;

function createCell(
  column: keyof typeof columns,
  style: Paragraph['style'],
  text: string,
  captions: string[] = [],
): Cell {
  const captionParagraphs = captions.map((caption): Paragraph => ({ text: caption, style: 'caption' }));
  return { ...columns[column], paragraphs: [{ text, style }, ...captionParagraphs] };
}

function createHeaderRow(language: Language): Row {
  const labelledColumns = ['date', 'expense', 'paidWith', 'vat', 'amount'] as const;
  return {
    decoration: 'fill',
    cells: [
      createCell('number', 'strong', '#'),
      ...labelledColumns.map((column) => createCell(column, 'strong', pdfTexts[column][language])),
    ],
  };
}

function listLineDetails(line: ExpenseLine, currency: string, language: Language): string[] {
  const category = textByCategory[line.category][language];
  const details = [line.receiptUrl || line.trip ? category : `${category} · ${pdfTexts.noReceipt[language]}`];
  if (line.trip) {
    const params = { distance: Number(line.trip.distanceKm), rate: Number(line.trip.rate), currency };
    details.push(formatMessage(pdfTexts.mileage, language, params));
  }
  if (line.rate && line.rateSource) {
    const units = Number(line.rate).toLocaleString(localeByLanguage[language], { maximumFractionDigits: 12 });
    // Non-breaking spaces keep the equation on one line.
    const rate = ['1', currency, '=', units, line.currency].join('\u00a0');
    details.push(formatMessage(textByRateSource[line.rateSource], language, { rate }));
  }
  if (line.note) details.push(line.note);
  return details;
}

function createLineRow(line: ExpenseLine, lineNumber: number, currency: string, language: Language): Row {
  const { convertedCents, vatCents } = line;
  const amount =
    convertedCents === null ? pdfTexts.noRate[language] : formatMoney(convertedCents, currency, language);
  const originalAmount = formatMoney(line.amountCents, line.currency, language);
  return {
    decoration: 'border',
    cells: [
      createCell('number', 'body', String(lineNumber)),
      createCell('date', 'body', formatPlainDate(line.date, language)),
      createCell('expense', 'strong', line.merchant, listLineDetails(line, currency, language)),
      createCell('paidWith', 'body', textByPaymentMethod[line.paidWith][language]),
      createCell('vat', 'body', vatCents === null ? '–' : formatMoney(vatCents, line.currency, language)),
      createCell('amount', 'strong', amount, line.currency === currency ? [] : [originalAmount]),
    ],
  };
}

export async function drawLineTable(pdf: Pdf, report: ExpenseReport, language: Language): Promise<void> {
  const headerRow = createHeaderRow(language);
  drawRow(pdf, headerRow);
  for (const [index, line] of report.lines.entries()) {
    const row = createLineRow(line, index + 1, report.currency, language);
    if (!fitsOnPage(pdf, [row])) {
      pdf.addPage();
      drawRow(pdf, headerRow);
    }
    drawRow(pdf, row);
    await setImmediate();
  }
}
