import { sumCents } from '@parvis/core/rules/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getAdvance } from '../support/advances';
import { getReport } from '../support/expenses';
import {
  calculateBalances,
  listElements,
  parseCents,
  readBankFile,
  readSheet,
  sumByKey,
} from '../support/payoutFiles';
import { monthsArbitrary, simulateMonths } from '../support/payoutMonths';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const numRuns = Number(process.env.PAYOUT_SCENARIOS ?? 4);
const timeoutMs = numRuns * 30_000;

/** Returns the rows of the files of every confirmed run. */
async function readConfirmedFiles(hr) {
  const { items: runs } = await hr.call('GET /payout-runs', { query: { status: 'confirmed', limit: 100 } });
  const files = { transfers: [], controlSums: [], payrollRows: [], journalRows: [] };
  for (const run of runs) {
    files.payrollRows.push(...(await readSheet(hr, run, 'payroll')));
    files.journalRows.push(...(await readSheet(hr, run, 'journal')));
    if (run.transferCents === 0) continue;
    const { xml, transfers } = await readBankFile(hr, run);
    files.transfers.push(...transfers);
    files.controlSums.push(parseCents(listElements(xml, 'CtrlSum')[0]));
  }
  return files;
}

async function assertAmountsAgree({ hr, card, reports, advances, manuallyPaidIds }) {
  const { transfers, controlSums, payrollRows, journalRows } = await readConfirmedFiles(hr);
  const requests = await Promise.all([
    ...reports.map((report) => getReport(hr, report)),
    ...advances.map((advance) => getAdvance(hr, advance)),
  ]);
  for (const { history, outstandingCents = 0 } of requests) {
    expect(
      history.filter(({ kind }) => kind === 'paid'),
      'payments of a request',
    ).toHaveLength(1);
    expect(outstandingCents, 'debt after the last month').toBe(0);
  }

  const runRequests = requests.filter(({ id }) => !manuallyPaidIds.has(id));
  expect(
    sumByKey([
      ...transfers.map(({ name, amount }) => [name, parseCents(amount)]),
      ...payrollRows.map((row) => [row.Name, parseCents(row['Expenses to add'])]),
    ]),
    'paid to each person',
  ).toEqual(
    sumByKey(
      runRequests.map((request) => [request.owner.name, request.reimbursableCents ?? request.amountCents]),
    ),
  );

  expect(
    sumByKey(
      payrollRows.map((row) => [
        row.Name,
        parseCents(row['Advances to deduct']) + parseCents(row['Loan instalments to deduct']),
      ]),
    ),
    'deducted from each person',
  ).toEqual(
    sumByKey(
      requests.flatMap(({ owner, instalments = [] }) =>
        instalments
          .filter(({ id }) => !manuallyPaidIds.has(id))
          .map(({ amountCents }) => [owner.name, amountCents]),
      ),
    ),
  );

  expect(calculateBalances(journalRows, 'Entry'), 'unbalanced entries').toEqual({});

  const lines = runRequests.flatMap((request) => request.lines ?? []);
  const sumCosts = (costLines) => sumCents(costLines.map((line) => line.billedCents ?? line.convertedCents));
  const refundCents = sumCents(
    (await card.listTransactions())
      .filter(({ kind }) => kind === 'refund')
      .map(({ billedCents }) => billedCents),
  );
  const balances = calculateBalances(journalRows);
  const sumBalances = (...accounts) => sumCents(accounts.map((account) => balances[account] ?? 0));
  expect(sumBalances('Bank') + sumCents(controlSums), 'journal against bank files').toBe(0);
  expect(
    sumBalances('Net pay') + sumCents(payrollRows.map((row) => parseCents(row['Net change']))),
    'journal against payroll sheets',
  ).toBe(0);
  expect(sumBalances('Company cards'), 'journal against cards').toBe(
    refundCents - sumCosts(lines.filter(({ paidWith }) => paidWith === 'card')),
  );
  expect(sumBalances('Meals', 'VAT', 'Card refunds to assign'), 'journal against reports').toBe(
    sumCosts(lines) - refundCents,
  );
  expect(sumBalances('Owed to staff'), 'still owed to staff').toBe(0);
}

test(
  'over random months with two racing HR managers, files and requests agree to the cent',
  { timeout: timeoutMs },
  async () => {
    await fc.assert(
      fc.asyncProperty(monthsArbitrary, async (months) =>
        assertAmountsAgree(await simulateMonths(server, months)),
      ),
      // Shrinking would replay races, whose outcome the seed does not determine.
      { numRuns, endOnFailure: true },
    );
  },
);
