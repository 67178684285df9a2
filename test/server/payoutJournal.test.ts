import { describe, expect, test } from 'vitest';
import { issueCard } from '../support/cards';
import { createApprovedReport, setRate } from '../support/expenses';
import { readBalances, readSheet } from '../support/payoutFiles';
import { cancelRun, createConfirmedRun, createPayoutTeam, createRun } from '../support/payouts';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

async function readNextJournal({ hr }) {
  return readSheet(hr, await createRun(hr), 'journal');
}

async function readNextBalances({ hr }) {
  return readBalances(hr, await createConfirmedRun(hr));
}

test('an own-money line is posted to its category and to VAT, then paid from the bank', async () => {
  const team = await createPayoutTeam(server);
  await createApprovedReport(team, [{ amountCents: 22_00, vatCents: 2_00 }]);
  expect(await readNextJournal(team)).toMatchObject([
    { Entry: 'P1-1', Account: '625700', Debit: '20.00', 'Paid with': 'Own money' },
    { Entry: 'P1-1', Account: '445660', Debit: '2.00' },
    { Entry: 'P1-1', Account: '467000', Credit: '22.00' },
    { Entry: 'P1-2', Account: '467000', Debit: '22.00' },
    { Entry: 'P1-2', Account: '512000', Credit: '22.00' },
  ]);
});

test('an edited account number is used by the next run', async () => {
  const team = await createPayoutTeam(server);
  await team.hr.call('PATCH /payout-settings', { body: { accounts: { meal: '4650' } } });
  await createApprovedReport(team);
  expect((await readNextJournal(team))[0].Account).toBe('4650');
});

describe('a line of 10.00 GBP at 0.87058', () => {
  async function createTeamWithLines(lineCount: number, overrides = {}) {
    const team = await createPayoutTeam(server);
    await setRate(team.hr, 'GBP', '0.87058');
    await createApprovedReport(team, Array(lineCount).fill({ currency: 'GBP', ...overrides }));
    return team;
  }

  test('shows its original amount and rate', async () => {
    const [row] = await readNextJournal(await createTeamWithLines(1));
    expect(row).toMatchObject({
      Debit: '11.49',
      'Original amount': '10.00',
      'Original currency': 'GBP',
      Rate: '0.87058',
    });
  });

  test('three times is 34.47', async () => {
    expect(await readNextBalances(await createTeamWithLines(3))).toEqual({ Meals: 34_47, Bank: -34_47 });
  });

  test('has its VAT converted', async () => {
    expect((await readNextBalances(await createTeamWithLines(1, { vatCents: 2_00 }))).VAT).toBe(2_30);
  });
});

describe('a card line of 20.00 with 2.00 of VAT', () => {
  async function createTeamWithCardLine() {
    const team = await createPayoutTeam(server);
    const card = await issueCard(server, team);
    const charge = await card.makeCharge(20_00);
    await createApprovedReport(team, [{ cardTransactionId: charge.id, vatCents: 2_00 }]);
    return { ...team, card, charge };
  }

  test('is credited to the card account', async () => {
    expect(await readNextBalances(await createTeamWithCardLine())).toEqual({
      Meals: 18_00,
      VAT: 2_00,
      'Company cards': -20_00,
    });
  });

  test('is posted at what settled, with no VAT on the tip', async () => {
    const team = await createTeamWithCardLine();
    await team.card.settleCharge(team.charge, 23_00);
    expect(await readNextBalances(team)).toEqual({ Meals: 21_00, VAT: 2_00, 'Company cards': -23_00 });
  });

  test('is not posted once reversed', async () => {
    const team = await createTeamWithCardLine();
    await team.card.reverseCharge(team.charge);
    expect(await readNextJournal(team)).toEqual([]);
  });

  test('is corrected by the next run when it settles lower after its own run', async () => {
    const team = await createTeamWithCardLine();
    await createConfirmedRun(team.hr);
    await team.card.settleCharge(team.charge, 15_00);
    expect(await readNextBalances(team)).toEqual({ Meals: -4_50, VAT: -50, 'Company cards': 5_00 });
  });

  test('is corrected only once', async () => {
    const { hr, card, charge } = await createTeamWithCardLine();
    await createConfirmedRun(hr);
    await card.reverseCharge(charge);
    await createConfirmedRun(hr);
    await expect(createRun(hr)).rejects.toMatchObject({ code: 'payout_run_empty' });
  });

  test('is not corrected while its own run could still be cancelled', async () => {
    const { hr, card, charge } = await createTeamWithCardLine();
    await createRun(hr);
    await card.reverseCharge(charge);
    await expect(createRun(hr)).rejects.toMatchObject({ code: 'payout_run_empty' });
  });

  test('has its refund credited to its category and to VAT', async () => {
    const team = await createTeamWithCardLine();
    await createConfirmedRun(team.hr);
    await team.card.reportEvent('refund', team.charge.externalId, 10_00);
    expect(await readNextBalances(team)).toEqual({ Meals: -9_00, VAT: -1_00, 'Company cards': 10_00 });
  });
});

test('a card line that was never linked is credited to the card account and says so', async () => {
  const team = await createPayoutTeam(server);
  await createApprovedReport(team, [{ paidWith: 'card' }]);
  expect(await readNextJournal(team)).toMatchObject([
    { 'Account name': 'Meals', 'Paid with': 'Company card, no linked charge' },
    { 'Account name': 'Company cards', Credit: '10.00' },
  ]);
});

describe('a refund of an unknown purchase', () => {
  async function createTeamWithRefund() {
    const team = await createPayoutTeam(server);
    await (await issueCard(server, team)).importStatement([{ amountCents: 8_00 }]);
    return team;
  }

  test('is posted once', async () => {
    const { hr } = await createTeamWithRefund();
    await createConfirmedRun(hr);
    await expect(createRun(hr)).rejects.toMatchObject({ code: 'payout_run_empty' });
  });

  test('is posted again when its run was cancelled', async () => {
    const team = await createTeamWithRefund();
    await cancelRun(team.hr, await createRun(team.hr));
    expect(await readNextBalances(team)).toEqual({ 'Card refunds to assign': -8_00, 'Company cards': 8_00 });
  });
});
