import { extractFields } from '@parvis/server/modules/receipts/extraction/fields';
import { describe, expect, test } from 'vitest';

const hints = { today: '2025-11-20', companyCurrency: 'EUR' };

/** ` | ` separates the lines of `text`. */
function createLines(text: string, confidence = 95) {
  return text
    .split(' | ')
    .map((line) => ({ words: line.split(' ').map((word) => ({ text: word, confidence })) }));
}

function readText(text: string, hintOverrides = {}) {
  return extractFields([createLines(text)], { ...hints, ...hintOverrides }).fields;
}

describe('total', () => {
  test.each([
    ['Total 1,234.50', 1234_50],
    ['Summe 1.234,50', 1234_50],
    ['Total TTC 1 234,50 €', 1234_50],
    ["Total CHF 1'234.50", 1234_50],
    ['Gesamt 12,-', 12_00],
    ['Montant 12, 50', 12_50],
    ['Total 12 €', 12_00],
    ['Total ¥1,500', 1500],
    ['Total 4.250 KWD', 4_250],
    ['Tota1 8.20', 8_20],
    ['Total 1O.5O', 10_50],
    ['Summe 6:45', 6_45],
    ['Total .80', 80],
    ['Net à payer | 31,00 EUR', 31_00],
  ])('"%s" is %i minor units', (text, expected) => {
    expect(readText(text).amountCents).toBe(expected);
  });

  test.each([
    ['the cash handed over', 'Total 13.40 | Cash 50.00 | Change 36.60', 13_40],
    ['the net total', 'Total HT 100,00 | Total TVA 20,00 | Total TTC 120,00', 120_00],
    ['the total before tax', 'Total 20.00 | Sales tax 1.78 | Total 21.78', 21_78],
    ['the total before a tip', 'Amount 40.00 | Tip 6.00 | Total 46.00', 46_00],
    ['the total before a discount', 'Summe 80,00 | Rabatt -8,00 | Zu zahlen 72,00', 72_00],
    ['the total before rounding', 'Total incl. VAT 14.22 | Rounding -0.02 | Total 14.20', 14_20],
    [
      'a total with a suggested tip',
      'Total 40.00 | Visa 40.00 | Tip 18% 7.20 Total 47.20 | Tip 20% 8.00 Total 48.00',
      40_00,
    ],
    [
      'the exact total when the change shows rounding',
      'Total 8.62 | Arrondi | Espèces 10.00 | Rendu 1.40',
      8_60,
    ],
    ['the savings', 'Total 4.10 | Total savings 9.00', 4_10],
    ['a settled balance', 'Total 95.00 | Balance due 0.00', 95_00],
    ['the share capital', 'Total 18,00 | SAS au capital de 50 000,00 €', 18_00],
  ])('is not %s', (_name, text, expected) => {
    expect(readText(text).amountCents).toBe(expected);
  });

  test('is the cash less the change when its own line is illegible', () => {
    expect(readText('Summe 7,x0 | Bar 10,00 | Rückgeld 2,60').amountCents).toBe(7_40);
  });

  test('is the net amount plus the VAT when it has no label', () => {
    expect(readText('Netto 10,00 | MwSt 19% 1,90 | EUR 11,90').amountCents).toBe(11_90);
  });

  test.each([
    ['two totals disagree', 'Total 18.40 | Montant 13.40'],
    ['nothing names a total', 'Tea 3.20 | Cake 4.50'],
    ['it is a refund', 'Total -25.00'],
    ['it is a refund to a card', 'Total -25.00 | Visa -25.00'],
  ])('is empty when %s', (_name, text) => {
    expect(readText(text).amountCents).toBeNull();
  });

  test('follows the majority of passes', () => {
    const passes = ['Total 18.40', 'Total 13.40', 'Total 13.40'].map((text) => createLines(text));
    expect(extractFields(passes, hints).fields.amountCents).toBe(13_40);
  });
});

describe('date', () => {
  test.each([
    '2025-03-04',
    '04.03.2025',
    '4.3.25',
    '4 March 2025',
    'Mar 4th, 2025',
    'le 4 mars 2025',
    '4. März 2025',
    '04-MAR-25',
  ])('"%s" is 4 March', (text) => {
    expect(readText(text).date).toBe('2025-03-04');
  });

  test.each([
    ['pounds', '03/04/2025 | Total £9.00', '2025-04-03'],
    ['dollars', '03/04/2025 | Total $9.00', '2025-03-04'],
    ['French words', '03/04/2025 | Merci de votre visite', '2025-04-03'],
    ['a number above 12', '03/14/2025', '2025-03-14'],
    ['one reading in the future', '12/04/2025', '2025-04-12'],
  ])('takes the order of day and month from %s', (_name, text, expected) => {
    expect(readText(text).date).toBe(expected);
  });

  test.each([
    ['the order of day and month is unknown', '03/04/2025 | Total 9.00'],
    ['it is not in the calendar', '30.02.2025'],
    ['it is after tomorrow', '22.11.2025'],
    ['it is part of a phone number', 'Tél 04.11.12.13.14'],
  ])('is empty when %s', (_name, text) => {
    expect(readText(text).date).toBeNull();
  });

  test.each([
    'Due date 2025-05-02 | Invoice date 2025-04-02',
    'Échéance le 02/05/2025 | Facture du 02/04/2025',
    'Umtausch bis 02.05.2025 | 02.04.2025 10:15',
  ])('is not the deadline in "%s"', (text) => {
    expect(readText(text).date).toBe('2025-04-02');
  });

  test('is empty when it was read once, with low confidence', () => {
    expect(extractFields([createLines('04.03.2025', 40)], hints).fields.date).toBeNull();
  });
});

describe('currency', () => {
  test.each([
    ['a symbol', 'Total 9,00 €', 'EUR'],
    ['a code beside the total', 'Total NOK 90,00', 'NOK'],
    ['the total and not a conversion', 'Total CHF 20.00 | EUR 21.10', 'CHF'],
    ['a tax number', 'CHE-123.456.789 MWST | Total 9.00', 'CHF'],
    ['the address beside a dollar sign', 'Toronto ON M5V 2T6 | Total $9.00', 'CAD'],
    ["a dollar sign and not the seller's tax number", 'VAT ID DE123456789 | Total $9.00', 'USD'],
  ])('comes from %s', (_name, text, expected) => {
    expect(readText(text).currency).toBe(expected);
  });

  test("a bare dollar sign is the company's own dollar", () => {
    expect(readText('Total $9.00', { companyCurrency: 'AUD' }).currency).toBe('AUD');
  });

  test('an item whose name is an ISO code is not a currency', () => {
    expect(readText('PEN 2.00 | Total 2.00').currency).toBeNull();
  });
});

describe('VAT', () => {
  test.each([
    ['a labelled line', 'Total 12.00 | Total includes VAT of 2.00', 2_00],
    ['a table', 'Summe 23,80 | MwSt Netto Brutto | 19% 3,80 20,00 23,80', 3_80],
    ['the sum of two rates', 'Total 34,00 | TVA 10% 20,00 2,00 22,00 | TVA 20% 10,00 2,00 12,00', 4_00],
    ['the sum of two taxes', 'Subtotal 100.00 | GST 5.00 | PST 7.00 | Total 112.00', 12_00],
  ])('comes from %s', (_name, text, expected) => {
    expect(readText(text).vatCents).toBe(expected);
  });

  test.each([
    ['it is too large for the total', 'Total 12.00 | VAT 9.00'],
    ['only its rate is printed', 'Total 12.00 | VAT 20.00%'],
  ])('is empty when %s', (_name, text) => {
    expect(readText(text).vatCents).toBeNull();
  });
});

describe('merchant', () => {
  test.each([
    ['the first line', 'Le Petit Quai | 4 rue Neuve | 69001 Lyon', 'Le Petit Quai'],
    ['the line under a title', 'TAX INVOICE | Harbor Diner', 'Harbor Diner'],
    ['the name in a greeting', 'Willkommen bei Backhaus Nord', 'Backhaus Nord'],
    ['the line with a legal form', 'Frisch Und Gut | Nordlicht GmbH', 'Nordlicht GmbH'],
    [
      'the line that the web address repeats',
      'Open Daily | Copper Kettle | www.copperkettle.example',
      'Copper Kettle',
    ],
  ])('is %s', (_name, text, expected) => {
    expect(readText(text).merchant).toBe(expected);
  });

  test('is empty when the receipt starts with its address', () => {
    expect(readText('12 Mill Road | Green tea').merchant).toBeNull();
  });

  test('has no control characters, which PostgreSQL may reject', () => {
    expect(readText('Harbor\0 Diner').merchant).toBe('Harbor Diner');
  });
});
