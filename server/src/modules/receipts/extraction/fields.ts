import type { ReceiptFields } from '@parvis/core/api/receipts';
import { limits } from '@parvis/core/rules/limits';
import { isCurrency } from '@parvis/core/rules/money';
import { z } from 'zod';
import type { TextLine } from './lines';

export type ReadingHints = { today: string; companyCurrency: string };

function parseCents(text: string | undefined): number | null {
  return text ? Number(text.replace(/\D/g, '')) : null;
}

export function extractFields(lines: TextLine[], hints: ReadingHints): ReceiptFields {
  const texts = lines.map(({ words }) => words.map(({ text }) => text).join(' '));
  const text = texts.join('\n');
  const [, total, currency = ''] = /^total (\d{1,9}(?:[.,]\d\d)?) ([A-Z]{3})$/im.exec(text) ?? [];
  const date = z.iso.date().safeParse(/\d{4}-\d\d-\d\d/.exec(text)?.[0]).data;
  return {
    amountCents: parseCents(total),
    currency: isCurrency(currency) ? currency : null,
    date: date && date > '2000' && date <= hints.today ? date : null,
    merchant: texts[0]?.replace(/\p{C}/gu, '').slice(0, limits.nameLength) ?? null,
    vatCents: parseCents(/^vat \D*(\d{1,9}(?:[.,]\d\d)?)$/im.exec(text)?.[1]),
  };
}
