import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createDraftReport,
  createLine,
  createSubmittedReport,
  getReport,
  setRate,
  submitReport,
} from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

function updateLine(owner, { id }, body) {
  return owner.call('PATCH /expense-lines/:id', { params: { id }, body });
}

describe('conversion', () => {
  test('10.00 EUR and 1,500 JPY at 186.75 total 18.03 EUR', async () => {
    const { employee, hr } = await server.seedTeam();
    await setRate(hr, 'JPY', '186.75');
    expect((await createDraftReport(employee, [{}, { currency: 'JPY', amountCents: 1500 }])).totalCents).toBe(
      18_03,
    );
  });

  test('each line is rounded before the total', async () => {
    const { employee, hr } = await server.seedTeam();
    await setRate(hr, 'GBP', '0.87058');
    const report = await createDraftReport(employee, Array(3).fill({ currency: 'GBP' }));
    expect(report).toMatchObject({
      totalCents: 34_47,
      lines: Array(3).fill({ convertedCents: 11_49, rate: '0.87058', rateSource: 'reference' }),
    });
  });

  test('a later rate changes nothing, even when the line is edited', async () => {
    const { employee, hr } = await server.seedTeam();
    await setRate(hr, 'GBP', '0.87058');
    const line = await createLine(employee, { currency: 'GBP' });
    await setRate(hr, 'GBP', '0.5');
    expect((await updateLine(employee, line, { note: 'Edited' })).convertedCents).toBe(11_49);
  });

  test.each([
    ['2025-09-12', 5_00],
    ['2025-09-11', null],
    ['2025-10-18', null],
  ])('a rate of %s converts a line of 2025-10-17 to %s', async (rateDate, expectedCents) => {
    const { employee, hr } = await server.seedTeam();
    await setRate(hr, 'USD', '2', rateDate);
    expect((await createLine(employee, { currency: 'USD' })).convertedCents).toBe(expectedCents);
  });

  test('a company outside the euro converts through the euro', async () => {
    const { employee, hr } = await server.seedTeam({ currency: 'GBP', euroRate: '0.8' });
    await setRate(hr, 'GBP', '0.8');
    await setRate(hr, 'USD', '1.25');
    expect((await createLine(employee, { currency: 'USD' })).convertedCents).toBe(6_40);
  });

  test('a company outside the euro starts with converted limits', async () => {
    const { employee } = await server.seedTeam({ currency: 'JPY', euroRate: '186.75' });
    expect((await employee.call('GET /me')).company).toMatchObject({
      receiptThresholdCents: 4669,
      maxLineCents: 1_867_500,
    });
  });

  test('submitting a line with no rate asks for the charged amount', async () => {
    const { employee } = await server.seedTeam();
    await expect(createSubmittedReport(employee, [{ currency: 'USD' }])).rejects.toMatchObject({
      code: 'charged_amount_required',
    });
  });

  test('a charged amount without a reference rate is used and flagged', async () => {
    const { employee } = await server.seedTeam();
    expect(await createLine(employee, { currency: 'USD', chargedCents: 9_10 })).toMatchObject({
      convertedCents: 9_10,
      rateSource: 'charged',
      flags: ['unverified_rate'],
    });
  });

  test('a charged amount is dropped when the amount changes', async () => {
    const { employee } = await server.seedTeam();
    const line = await createLine(employee, { currency: 'USD', chargedCents: 9_10 });
    expect((await updateLine(employee, line, { amountCents: 2_00 })).convertedCents).toBeNull();
  });
});

describe('lines', () => {
  test.each([
    [{ amountCents: 0 }, 'amount_not_positive'],
    [{ amountCents: 10_000_01 }, 'line_over_limit'],
    [{ amountCents: 1.5 }, 'invalid_input'],
    [{ currency: 'USD', chargedCents: 10_000_01 }, 'line_over_limit'],
    [{ vatCents: 10_00 }, 'vat_too_high'],
    [{ currency: 'ABC' }, 'currency_invalid'],
    [{ date: '2025-02-30' }, 'invalid_input'],
    [{ merchant: '  ' }, 'value_required'],
    [{ merchant: 'a\0b' }, 'text_invalid'],
  ])('%j is rejected as %s', async (overrides, code) => {
    const { employee } = await server.seedTeam();
    await expect(createLine(employee, overrides)).rejects.toMatchObject({ status: 422, code });
  });

  test('the latest date is tomorrow in the company’s time zone', async () => {
    const { employee } = await server.seedTeam();
    server.clock.setTime('2025-10-17T22:30:00Z');
    await expect(createLine(employee, { date: '2025-10-19' })).resolves.toMatchObject({ date: '2025-10-19' });
    await expect(createLine(employee, { date: '2025-10-20' })).rejects.toMatchObject({
      code: 'expense_date_in_future',
    });
  });

  test('repeating a create makes one line', async () => {
    const { employee } = await server.seedTeam();
    const id = randomUUID();
    await Promise.all(Array.from({ length: 5 }, () => createLine(employee, { id })));
    expect((await employee.call('GET /expense-lines')).items).toMatchObject([{ id }]);
  });

  test('reusing another user’s id gets a 409', async () => {
    const { employee, colleague } = await server.seedTeam();
    const { id } = await createLine(employee);
    await expect(createLine(colleague, { id })).rejects.toMatchObject({ status: 409 });
  });

  test('paging returns each line once, newest first', async () => {
    const { employee } = await server.seedTeam();
    for (const merchant of ['A', 'B', 'C']) await createLine(employee, { merchant });
    const firstPage = await employee.call('GET /expense-lines', { query: { limit: 2 } });
    const secondPage = await employee.call('GET /expense-lines', {
      query: { limit: 2, cursor: firstPage.nextCursor },
    });
    expect([...firstPage.items, ...secondPage.items].map(({ merchant }) => merchant)).toEqual([
      'C',
      'B',
      'A',
    ]);
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('reports', () => {
  test('submission names the lines over 25.00 that lack a receipt', async () => {
    const { employee } = await server.seedTeam();
    const report = await createDraftReport(employee, [{ amountCents: 25_00 }, { amountCents: 25_01 }]);
    await expect(submitReport(employee, report)).rejects.toMatchObject({
      status: 422,
      body: { message: 'Receipt required', ids: [report.lines[1].id] },
    });
  });

  test('a rejected single-line submission leaves no report behind', async () => {
    const { employee } = await server.seedTeam();
    const { id } = await createLine(employee, { amountCents: 40_00 });
    await expect(employee.call('POST /expense-lines/:id/submit', { params: { id } })).rejects.toThrow(
      'Receipt required',
    );
    expect((await employee.call('GET /expense-reports')).items).toEqual([]);
  });

  test.each([
    [0, 'report_empty'],
    [201, 'report_too_long'],
  ])('a report of %i lines is rejected as %s', async (lineCount, code) => {
    const { employee } = await server.seedTeam();
    const lineIds = Array.from({ length: lineCount }, () => randomUUID());
    await expect(employee.call('POST /expense-reports', { body: { lineIds } })).rejects.toMatchObject({
      code,
    });
  });

  test('concurrent reports cannot share a line', async () => {
    const { employee } = await server.seedTeam();
    const body = { lineIds: [(await createLine(employee)).id] };
    await Promise.allSettled(
      Array.from({ length: 5 }, () => employee.call('POST /expense-reports', { body })),
    );
    expect((await employee.call('GET /expense-reports')).items).toHaveLength(1);
  });

  test('an untitled report is named after its dates', async () => {
    const { employee } = await server.seedTeam();
    expect((await createDraftReport(employee, [{ date: '2025-10-03' }, {}])).title).toBe(
      'Expenses, 3–17 Oct 2025',
    );
  });

  test('a submitted line is locked', async () => {
    const { employee } = await server.seedTeam();
    const { lines } = await createSubmittedReport(employee);
    await expect(updateLine(employee, lines[0], { amountCents: 20_00 })).rejects.toMatchObject({
      code: 'request_locked',
    });
  });

  test('deleting a report keeps its lines', async () => {
    const { employee } = await server.seedTeam();
    const { id, lines } = await createDraftReport(employee);
    await employee.call('DELETE /expense-reports/:id', { params: { id } });
    expect(
      (await employee.call('GET /expense-lines', { query: { unreported: 'true' } })).items,
    ).toMatchObject([{ id: lines[0].id }]);
  });

  test('deleting a report’s last line deletes the report', async () => {
    const { employee } = await server.seedTeam();
    const report = await createDraftReport(employee);
    await employee.call('DELETE /expense-lines/:id', { params: { id: report.lines[0].id } });
    await expect(getReport(employee, report)).rejects.toMatchObject({ status: 404 });
  });

  test('totals equal the sum of the lines after any concurrent edits', async () => {
    const { employee, hr } = await server.seedTeam();
    await setRate(hr, 'JPY', '186.75');
    const lineArbitrary = fc.record({
      amountCents: fc.integer({ min: 1, max: 500_000 }),
      currency: fc.constantFrom('EUR', 'JPY'),
      paidWith: fc.constantFrom('own', 'card'),
    });
    const sumLines = (lines) => lines.reduce((total, line) => total + line.convertedCents, 0);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(lineArbitrary, lineArbitrary), { minLength: 1, maxLength: 5 }),
        async (versions) => {
          const draft = await createDraftReport(
            employee,
            versions.map(([initial]) => initial),
          );
          await Promise.all(draft.lines.map((line, index) => updateLine(employee, line, versions[index][1])));
          const { lines, totalCents, reimbursableCents } = await getReport(employee, draft);
          expect([totalCents, reimbursableCents]).toEqual([
            sumLines(lines),
            sumLines(lines.filter(({ paidWith }) => paidWith === 'own')),
          ]);
        },
      ),
      { numRuns: 12 },
    );
  });
});
