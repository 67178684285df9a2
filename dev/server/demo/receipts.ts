import { buffer } from 'node:stream/consumers';
import { formatDecimal } from '@parvis/core/rules/money';
import escapeHtml from 'escape-html';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

export type ReceiptContent = {
  merchant: string;
  date: string;
  amountCents: number;
  currency: string;
  item?: string;
  vatCents?: number;
};

function formatAmount(cents: number, currency: string): string {
  return `${currency} ${formatDecimal(cents, currency)}`;
}

function listAmountRows({ amountCents, currency, vatCents }: ReceiptContent): [string, string][] {
  const totalRow: [string, string] = ['TOTAL', formatAmount(amountCents, currency)];
  return vatCents ? [totalRow, ['VAT included', formatAmount(vatCents, currency)]] : [totalRow];
}

export function drawReceiptPhoto(content: ReceiptContent): Promise<Buffer> {
  const { merchant, date, amountCents, currency, item = 'Purchase' } = content;
  const rows: [string, string][] = [
    ['Date', date],
    [item, formatAmount(amountCents, currency)],
    ...listAmountRows(content),
  ];
  const rowMarkup = rows.map(([label, value], index) => {
    const y = 250 + index * 64;
    return `<text x="80" y="${y}">${escapeHtml(label)}</text><text x="680" y="${y}" text-anchor="end">${value}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="760" height="900" font-family="monospace" font-size="30" fill="#222">
    <rect width="760" height="900" fill="#b9a58c"/>
    <rect x="40" y="30" width="680" height="840" fill="#fbfaf5"/>
    <text x="380" y="130" text-anchor="middle" font-size="40" font-weight="bold">${escapeHtml(merchant)}</text>
    ${rowMarkup.join('')}
    <text x="380" y="700" text-anchor="middle">Thank you for your visit</text>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}

/** The total is on the last page. */
export function drawInvoicePdf(content: ReceiptContent, pageCount = 2): Promise<Buffer> {
  const document = new PDFDocument({ size: 'A4' });
  document.fontSize(28).text(content.merchant).moveDown();
  document
    .fontSize(16)
    .text(`Invoice date ${content.date}`)
    .moveDown()
    .text(content.item ?? 'Services');
  for (let page = 2; page <= pageCount; page += 1) document.addPage().text(`Page ${page}`).moveDown();
  for (const row of listAmountRows(content)) document.text(row.join('  '));
  document.end();
  return buffer(document);
}
