import { describe, expect, test } from 'vitest';
import { createTeamWithCard } from '../support/cards';
import {
  createApprovedReport,
  createDraftReport,
  createLine,
  createSubmittedReport,
  getReport,
  rejectReport,
  setRate,
  submitReport,
} from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

async function createTeamWithCharge(cents = 20_00) {
  const team = await createTeamWithCard(server);
  const charge = await team.card.makeCharge(cents);
  return { ...team, charge, linkFields: { cardTransactionId: charge.id } };
}

function linkLine(owner, { id }, body) {
  return owner.call('POST /expense-lines/:id/link', { params: { id }, body });
}

describe('a line made from a transaction', () => {
  test('takes its amount from the server', async () => {
    const { employee, linkFields } = await createTeamWithCharge();
    expect(await createLine(employee, { ...linkFields, amountCents: 99_00, paidWith: 'own' })).toMatchObject({
      amountCents: 20_00,
      paidWith: 'card',
    });
  });

  test('is converted at what the card was billed', async () => {
    const { employee, card } = await createTeamWithCard(server);
    const charge = await card.makeCharge(11_80, { amountCents: 10_00, currency: 'GBP' });
    expect(await createLine(employee, { cardTransactionId: charge.id })).toMatchObject({
      currency: 'GBP',
      convertedCents: 11_80,
      rateSource: 'card',
      flags: [],
    });
  });

  test('counts toward approval but is never repaid', async () => {
    const team = await createTeamWithCharge();
    expect(await createApprovedReport(team, [team.linkFields, { amountCents: 5_00 }])).toMatchObject({
      totalCents: 25_00,
      reimbursableCents: 5_00,
    });
  });

  test('cannot be edited into an own-money line', async () => {
    const { employee, linkFields } = await createTeamWithCharge();
    const { id } = await createLine(employee, linkFields);
    expect(
      await employee.call('PATCH /expense-lines/:id', {
        params: { id },
        body: { paidWith: 'own', amountCents: 24_00 },
      }),
    ).toMatchObject({ paidWith: 'card', amountCents: 20_00 });
  });

  test('is the only line of its transaction, even in a race', async () => {
    const { employee, linkFields } = await createTeamWithCharge();
    const results = await Promise.allSettled(
      Array.from({ length: 4 }, () => createLine(employee, linkFields)),
    );
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
      Array(3).fill('card_transaction_linked'),
    );
  });

  test('frees its transaction when deleted', async () => {
    const { employee, card, linkFields } = await createTeamWithCharge();
    const { id } = await createLine(employee, linkFields);
    expect(await card.listTransactions()).toMatchObject([{ expenseLineId: id, needsExpense: false }]);
    await employee.call('DELETE /expense-lines/:id', { params: { id } });
    expect(await card.listTransactions()).toMatchObject([{ expenseLineId: null, needsExpense: true }]);
  });

  test('must be made by the card’s holder', async () => {
    const { hr, linkFields } = await createTeamWithCharge();
    await expect(createLine(hr, linkFields)).rejects.toMatchObject({ status: 404 });
  });

  test.each(['decline', 'reversal', 'refund'])('cannot come from a %s', async (type) => {
    const { employee, card } = await createTeamWithCard(server);
    await card.reportEvent(type, 'event-1', 10_00);
    const [{ id }] = await card.listTransactions();
    await expect(createLine(employee, { cardTransactionId: id })).rejects.toMatchObject({
      code: 'card_transaction_not_charge',
    });
  });
});

describe('a settlement at another amount', () => {
  test('changes a draft line and its report', async () => {
    const { employee, card, charge, linkFields } = await createTeamWithCharge();
    const draft = await createDraftReport(employee, [linkFields]);
    await card.settleCharge(charge, 16_00);
    expect(await getReport(employee, draft)).toMatchObject({
      totalCents: 16_00,
      lines: [{ amountCents: 16_00, flags: [] }],
    });
  });

  test('clears a VAT amount that it leaves too high', async () => {
    const { employee, card, charge, linkFields } = await createTeamWithCharge();
    const draft = await createDraftReport(employee, [{ ...linkFields, vatCents: 3_00 }]);
    await card.settleCharge(charge, 2_00);
    expect((await getReport(employee, draft)).lines).toMatchObject([{ vatCents: null }]);
  });

  test('reaches a line that is created at the same moment', async () => {
    const { employee, card, charge, linkFields } = await createTeamWithCharge();
    await Promise.all([createLine(employee, linkFields), card.settleCharge(charge, 16_00)]);
    expect((await employee.call('GET /expense-lines')).items).toMatchObject([{ amountCents: 16_00 }]);
  });

  test('flags a submitted line and keeps its amount', async () => {
    const { employee, manager, card, charge, linkFields } = await createTeamWithCharge();
    const report = await createSubmittedReport(employee, [linkFields]);
    await card.settleCharge(charge, 23_00);
    expect((await getReport(manager, report)).lines).toMatchObject([
      { amountCents: 20_00, billedCents: 23_00, flags: ['charge_differs'] },
    ]);
  });

  test.each([
    [
      'withdrawn',
      ({ employee }, { id }) => employee.call('POST /expense-reports/:id/withdraw', { params: { id } }),
    ],
    ['rejected', ({ manager }, report) => rejectReport(manager, report)],
  ])('applies once the report is %s', async (_outcome, returnToDrafts) => {
    const team = await createTeamWithCharge();
    const report = await createSubmittedReport(team.employee, [team.linkFields]);
    await team.card.settleCharge(team.charge, 23_00);
    expect(await returnToDrafts(team, report)).toMatchObject({ totalCents: 23_00, lines: [{ flags: [] }] });
  });
});

describe('a reversal', () => {
  test('blocks the submission of a draft line', async () => {
    const { employee, card, charge, linkFields } = await createTeamWithCharge();
    const draft = await createDraftReport(employee, [linkFields]);
    await card.reverseCharge(charge);
    await expect(submitReport(employee, draft)).rejects.toMatchObject({
      body: { code: 'line_charge_reversed', ids: [draft.lines[0].id] },
    });
  });

  test('flags a submitted line', async () => {
    const { employee, manager, card, charge, linkFields } = await createTeamWithCharge();
    const report = await createSubmittedReport(employee, [linkFields]);
    await card.reverseCharge(charge);
    expect((await getReport(manager, report)).lines).toMatchObject([
      { billedCents: 0, flags: ['charge_reversed'] },
    ]);
  });
});

describe('a hand-entered line', () => {
  test('paid with own money is flagged to its reviewer when a matching charge arrives', async () => {
    const { employee, manager, card } = await createTeamWithCard(server);
    const report = await createSubmittedReport(employee);
    await card.makeCharge(10_00);
    expect((await getReport(manager, report)).lines).toMatchObject([
      { flags: ['matches_card_charge'], matchingCharge: null },
    ]);
  });

  test('paid with own money is flagged even when the charge has its own line', async () => {
    const { employee, linkFields } = await createTeamWithCharge(10_00);
    await createLine(employee, linkFields);
    expect(await createLine(employee, { merchant: 'Kiosk' })).toMatchObject({
      flags: ['matches_card_charge'],
      matchingCharge: null,
    });
  });

  test.each([
    [{ date: '2025-10-12' }, ['matches_card_charge']],
    [{ date: '2025-10-11' }, []],
    [{ amountCents: 10_01 }, []],
  ])('with %j has the flags %j', async (overrides, expectedFlags) => {
    const { employee } = await createTeamWithCharge(10_00);
    expect((await createLine(employee, overrides)).flags).toEqual(expectedFlags);
  });

  test('does not match a colleague’s charge', async () => {
    const { colleague } = await createTeamWithCharge(10_00);
    expect((await createLine(colleague)).flags).toEqual([]);
  });

  test('and its matching charge are offered to each other', async () => {
    const { employee, card, charge } = await createTeamWithCharge(10_00);
    const line = await createLine(employee, { paidWith: 'card' });
    expect(line.matchingCharge.id).toBe(charge.id);
    expect(await card.listTransactions()).toMatchObject([{ matchingLine: { id: line.id } }]);
  });

  test('is not shown to HR through its matching charge', async () => {
    const { employee, hr, charge } = await createTeamWithCharge(10_00);
    await createLine(employee, { paidWith: 'card' });
    expect(
      (await hr.call('GET /card-transactions/:id', { params: { id: charge.id } })).matchingLine,
    ).toBeNull();
  });

  test('in a foreign currency matches a billed amount near its estimate', async () => {
    const { employee, hr, charge } = await createTeamWithCharge(11_80);
    await setRate(hr, 'GBP', '0.87058');
    expect((await createLine(employee, { currency: 'GBP', paidWith: 'card' })).matchingCharge.id).toBe(
      charge.id,
    );
  });

  test('is no longer repaid once linked', async () => {
    const { employee, linkFields } = await createTeamWithCharge(10_00);
    const draft = await createDraftReport(employee);
    await linkLine(employee, draft.lines[0], linkFields);
    expect(await getReport(employee, draft)).toMatchObject({
      reimbursableCents: 0,
      lines: [{ paidWith: 'card', flags: [] }],
    });
  });

  test('paid by card can be linked after submission', async () => {
    const { employee, linkFields } = await createTeamWithCharge(10_00);
    const { lines } = await createSubmittedReport(employee, [{ paidWith: 'card' }]);
    expect(await linkLine(employee, lines[0], linkFields)).toMatchObject(linkFields);
  });

  test.each([
    [{ paidWith: 'own' }, 'request_locked'],
    [{ paidWith: 'card', amountCents: 5_00 }, 'line_charge_mismatch'],
  ])('with %j cannot be linked after submission', async (overrides, code) => {
    const { employee, linkFields } = await createTeamWithCharge(10_00);
    const { lines } = await createSubmittedReport(employee, [overrides]);
    await expect(linkLine(employee, lines[0], linkFields)).rejects.toMatchObject({ code });
  });
});
