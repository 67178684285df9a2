import { checkStatementRowsExist } from '@parvis/server/modules/cards/statements';
import { createCompanyScope } from '@parvis/server/platform/scopes';
import { expect, test } from 'vitest';
import { createTeamWithCard } from '../support/cards';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer({ providers: { cardIssuer: undefined } });

test('without an issuer a card has no balance and no actions', async () => {
  const { card } = await createTeamWithCard(server);
  expect(await card.getCard()).toMatchObject({
    status: 'active',
    balanceCents: null,
    statementDate: null,
    actions: [],
  });
});

test('without an issuer a card cannot be frozen', async () => {
  const { hr, card } = await createTeamWithCard(server);
  await expect(card.freezeAs(hr)).rejects.toMatchObject({ code: 'card_issuer_missing' });
});

test('the card shows the spending of the latest statement’s month, less refunds', async () => {
  const { card } = await createTeamWithCard(server);
  await card.importStatement([
    { date: '2025-10-01', amountCents: -110_00 },
    { date: '2025-10-20', amountCents: 100_00 },
  ]);
  await card.importStatement([{ date: '2025-09-30', amountCents: -55_00 }]);
  expect(await card.getCard()).toMatchObject({ monthSpentCents: 10_00, statementDate: '2025-10-20' });
});

test('two identical rows, imported twice at once, give two transactions', async () => {
  const { card } = await createTeamWithCard(server);
  const rows = [{ externalId: 'row-1' }, { externalId: 'row-2' }];
  const recordedCounts = await Promise.all([card.importStatement(rows), card.importStatement(rows)]);
  expect(recordedCounts.toSorted()).toEqual([0, 2]);
  expect(await card.listTransactions()).toHaveLength(2);
});

test('imported rows are in the ledger', async () => {
  const { hr, card } = await createTeamWithCard(server);
  await card.importStatement([{ amountCents: -110_00 }, { amountCents: 100_00 }]);
  expect(await server.runSql(hr, 'select amount_cents from card_ledger_entries order by 1')).toEqual([
    { amountCents: -110_00 },
    { amountCents: 100_00 },
  ]);
});

test('a foreign row keeps its original amount', async () => {
  const { card } = await createTeamWithCard(server);
  await card.importStatement([{ amountCents: -11_80, originalAmountCents: -10_00, originalCurrency: 'GBP' }]);
  expect(await card.listTransactions()).toMatchObject([
    { amountCents: 10_00, currency: 'GBP', billedCents: 11_80, needsExpense: true },
  ]);
});

test('checkStatementRowsExist answers for each row in order', async () => {
  const { companyId, card } = await createTeamWithCard(server);
  await card.importStatement([{ externalId: 'row-2' }]);
  const rows = ['row-1', 'row-2'].map((externalId) => ({ cardId: card.id, externalId }));
  expect(
    await createCompanyScope(server.services, companyId).transact((context) =>
      checkStatementRowsExist(context, rows),
    ),
  ).toEqual([false, true]);
});

test('a statement notifies its holder once', async () => {
  const { hr, card } = await createTeamWithCard(server);
  await card.importStatement([{}, {}, {}]);
  expect(
    await server.runSql(hr, `select id from notifications where kind = 'card_statement_imported'`),
  ).toHaveLength(1);
});

test('a row for another company’s card is refused', async () => {
  const { card } = await createTeamWithCard(server);
  const otherTeam = await createTeamWithCard(server);
  await expect(card.importStatement([{ cardId: otherTeam.card.id }])).rejects.toMatchObject({
    code: 'not_found',
  });
});
