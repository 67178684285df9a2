import { randomUUID } from 'node:crypto';
import { connectCardIssuer } from '@parvis/server/modules/cards/issuerConnection';
import { syncLinkedLine } from '@parvis/server/modules/expenses/cardLines';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FakeCardIssuer } from '../../dev/server/fakes/cardIssuer';
import { createTeamWithCard } from '../support/cards';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

async function listPaymentNotifications(holder) {
  const { items } = await holder.call('GET /notifications');
  return items.filter(({ targetType }) => targetType === 'card_transaction');
}

test('paying 110 and a refund of 100 leave a credit of 100 and 10 spent', async () => {
  const { card } = await createTeamWithCard(server);
  await card.reportEvent('settlement', 'purchase-1', 110_00, { at: new Date() });
  await card.reportEvent('refund', 'refund-1', 100_00, { at: new Date() });
  expect(await card.getCard()).toMatchObject({ balanceCents: 490_00, monthSpentCents: 10_00 });
  expect(await card.listTransactions()).toContainEqual(
    expect.objectContaining({ kind: 'refund', billedCents: 100_00, needsExpense: false }),
  );
});

test('a hold of 100 that settles at 80 spends 80', async () => {
  const { card } = await createTeamWithCard(server);
  await card.settleCharge(await card.makeCharge(100_00), 80_00);
  expect((await card.getCard()).balanceCents).toBe(420_00);
  expect(await card.listTransactions()).toMatchObject([{ status: 'settled', billedCents: 80_00 }]);
});

test('a reversal releases its hold', async () => {
  const { card } = await createTeamWithCard(server);
  await card.reverseCharge(await card.makeCharge(100_00));
  expect((await card.getCard()).balanceCents).toBe(500_00);
});

test('a hold that was released can still settle later', async () => {
  const { card } = await createTeamWithCard(server);
  const charge = await card.makeCharge(100_00);
  await card.reverseCharge(charge);
  await card.settleCharge(charge, 100_00, { at: new Date() });
  expect((await card.getCard()).balanceCents).toBe(400_00);
});

test('a settlement is recorded on a frozen card', async () => {
  const { employee, card } = await createTeamWithCard(server);
  await card.freezeAs(employee);
  await card.reportEvent('settlement', 'purchase-1', 30_00);
  expect((await card.getCard()).balanceCents).toBe(470_00);
});

test('any order or repetition of one set of events gives the same balance', async () => {
  const { card } = await createTeamWithCard(server);
  const eventArbitrary = fc.record({
    type: fc.constantFrom('authorization', 'decline', 'settlement', 'reversal', 'refund'),
    transactionIndex: fc.nat(1),
    cents: fc.nat(200_00),
    at: fc.nat(2).map((minute) => new Date(Date.UTC(2025, 9, 17, 10, minute))),
  });
  const deliveriesArbitrary = fc
    .array(eventArbitrary, { minLength: 2, maxLength: 6 })
    .chain((events) =>
      fc.tuple(
        fc.constant(events),
        fc.shuffledSubarray([...events, ...events], { minLength: events.length * 2 }),
      ),
    );

  async function measureBalanceChange(events) {
    const idPrefix = randomUUID();
    const { balanceCents } = await card.getCard();
    for (const { type, transactionIndex, cents, at } of events)
      await card.reportEvent(type, `${idPrefix}-${transactionIndex}`, cents, { at });
    return (await card.getCard()).balanceCents - balanceCents;
  }

  await fc.assert(
    fc.asyncProperty(deliveriesArbitrary, async ([events, redeliveredEvents]) => {
      expect(await measureBalanceChange(redeliveredEvents)).toBe(await measureBalanceChange(events));
    }),
    { numRuns: 30 },
  );
});

test('racing charges never overspend', async () => {
  const { card } = await createTeamWithCard(server);
  const charges = await Promise.all(Array.from({ length: 12 }, () => card.makeCharge(120_00)));
  expect(charges.filter(({ declineReason }) => declineReason === 'insufficient_funds')).toHaveLength(8);
  expect((await card.getCard()).balanceCents).toBe(20_00);
});

test('concurrent deliveries of one event write one ledger entry', async () => {
  const { hr, card } = await createTeamWithCard(server);
  await Promise.all(Array.from({ length: 6 }, () => card.reportEvent('settlement', 'purchase-1', 30_00)));
  expect(
    await server.runSql(hr, 'select amount_cents from card_ledger_entries where transaction_id is not null'),
  ).toEqual([{ amountCents: -30_00 }]);
});

test('the ledger is append-only', async () => {
  const { hr } = await createTeamWithCard(server);
  await expect(server.runSql(hr, 'update card_ledger_entries set amount_cents = 1')).rejects.toThrow(
    'append-only',
  );
});

test('an event with a negative amount is rejected', async () => {
  const { card } = await createTeamWithCard(server);
  await expect(card.reportEvent('settlement', 'purchase-1', -1)).rejects.toThrow('amountCents');
});

test('a payment notifies its holder once, with the transaction as target', async () => {
  const { employee, card } = await createTeamWithCard(server);
  const charge = await card.makeCharge(10_00);
  await card.settleCharge(charge, 10_00);
  expect(await listPaymentNotifications(employee)).toMatchObject([{ targetId: charge.id }]);
});

test('a new issuer on the same database still declines on a frozen card', async () => {
  const { companyId, employee, card } = await createTeamWithCard(server);
  await card.freezeAs(employee);
  const cardIssuer = new FakeCardIssuer();
  connectCardIssuer({ ...server.services, providers: { cardIssuer } }, syncLinkedLine);
  const amount = { amountCents: 1_00, currency: 'EUR', billedCents: 1_00 };
  expect(await cardIssuer.authorize({ companyId, cardId: card.id }, amount, 'Kiosk')).toMatchObject({
    approved: false,
    declineReason: 'card_frozen',
  });
});
