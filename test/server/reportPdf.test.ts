import { readPdf } from '@parvis/server/modules/files/pdfDocument';
import { expect, test } from 'vitest';
import { drawInvoicePdf } from '../../dev/server/demo/receipts';
import { createTeamWithCard } from '../support/cards';
import {
  approveReport,
  createDraftReport,
  createSubmittedReport,
  lineFields,
  rejectReport,
  setRate,
  submitReport,
  uploadPhoto,
} from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

async function downloadPdf(viewer, { id }, language = 'en') {
  const response = await viewer.fetchPath(`/expense-reports/${id}/pdf`, {
    headers: { 'accept-language': language },
  });
  return Buffer.from(await response.arrayBuffer());
}

/** Returns the text of each page, with its white space collapsed. */
async function downloadPageTexts(viewer, report, language = 'en') {
  return readPdf(await downloadPdf(viewer, report, language), async (pdf) => {
    const texts = [];
    for (let page = 1; page <= pdf.numPages; page++) {
      const { items } = await (await pdf.getPage(page)).getTextContent();
      texts.push(
        items
          .map(({ str }) => str)
          .join(' ')
          .replace(/\s+/g, ' '),
      );
    }
    return texts;
  });
}

test('a foreign line shows its rate, VAT, converted amount and original amount', async () => {
  const { employee, hr } = await server.seedTeam();
  await setRate(hr, 'GBP', '0.8');
  const report = await createDraftReport(employee, [{ currency: 'GBP', amountCents: 12_00, vatCents: 2_00 }]);
  const [text] = await downloadPageTexts(employee, report);
  expect(text).toContain('Reference rate: 1 EUR = 0.8 GBP Own money £2.00 €15.00 £12.00');
});

test('a mileage line shows its trip instead of a missing receipt', async () => {
  const { employee, hr } = await server.seedTeam();
  await hr.call('PATCH /company', { body: { mileageRate: '0.529' } });
  const trip = { origin: 'Lyon', destination: 'Vienne', distanceKm: '42.5' };
  const [text] = await downloadPageTexts(employee, await createDraftReport(employee, [{ trip }]));
  expect(text).toContain('Lyon – Vienne Travel Mileage: 42.5 km at 0.529 EUR/km');
});

test('the totals separate the company card from own money', async () => {
  const { employee } = await createTeamWithCard(server);
  const report = await createDraftReport(employee, [{}, { amountCents: 5_00, paidWith: 'card' }]);
  const [text] = await downloadPageTexts(employee, report);
  expect(text).toContain('Total €15.00 Paid by company card €5.00 To reimburse €10.00');
});

test('the decisions are listed in order, with the reason of a rejection', async () => {
  const { employee, manager } = await server.seedTeam();
  const report = await rejectReport(manager, await createSubmittedReport(employee), 'Wrong date');
  await approveReport(manager, await submitReport(employee, report));
  const [text] = await downloadPageTexts(manager, report);
  expect(text).toMatch(
    /Submitted by Emma Laurent.*Rejected by Max Keller Reason: Wrong date.*Approved by Max Keller/,
  );
});

test('the PDF is in the caller’s language', async () => {
  const { employee } = await server.seedTeam();
  const [text] = await downloadPageTexts(employee, await createDraftReport(employee), 'fr');
  expect(text).toContain('À rembourser 10,00 €');
});

test.each([
  ['Łódź Кафе Ελλάς', 'Łódź Кафе Ελλάς'],
  ['すし', 'sushi'],
])('the merchant %s is printed as %s', async (merchant, expectedText) => {
  const { employee } = await server.seedTeam();
  const [text] = await downloadPageTexts(employee, await createDraftReport(employee, [{ merchant }]));
  expect(text).toContain(expectedText);
});

test('every page of every receipt is included', async () => {
  const { employee } = await server.seedTeam();
  const report = await createDraftReport(employee, [
    { receiptId: await uploadPhoto(employee) },
    { receiptId: await employee.uploadFile(await drawInvoicePdf(lineFields, 3)) },
  ]);
  const jpegFilters = (await downloadPdf(employee, report)).toString('latin1').match(/DCTDecode/g);
  expect(jpegFilters).toHaveLength(4);
});

test('a receipt that cannot be decoded is replaced with a notice', async () => {
  const { employee } = await server.seedTeam();
  const report = await createDraftReport(employee, [{ receiptId: await uploadPhoto(employee) }]);
  await server.runSql(
    employee,
    `with deleted as (delete from file_renditions) update files set bytes = 'corrupt'`,
  );
  expect((await downloadPageTexts(employee, report))[1]).toContain('This page could not be shown');
});

test('a table that spans pages repeats its header', async () => {
  const { employee } = await server.seedTeam();
  const report = await createDraftReport(employee, Array(5).fill({ note: 'note\n'.repeat(200) }));
  expect((await downloadPageTexts(employee, report))[1]).toMatch(/^# Date Expense Paid with VAT Amount/);
});

test('more than 1,000 receipt pages are refused', async () => {
  const { employee } = await server.seedTeam();
  const { id } = await createDraftReport(employee, [{ receiptId: await uploadPhoto(employee) }]);
  await server.runSql(employee, 'update files set page_count = 1001');
  await expect(employee.call('GET /expense-reports/:id/pdf', { params: { id } })).rejects.toMatchObject({
    status: 422,
    code: 'report_pdf_too_long',
  });
});
