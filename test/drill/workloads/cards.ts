import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Round, Workload } from '../round';

export async function createCardWorkload(round: Round): Promise<Workload> {
  const { callApi, drawInteger, hr, companyId } = round;
  const holder = await round.addUser('holder');
  const { id: cardId } = await callApi(hr, 'POST /cards', {
    body: { id: randomUUID(), userId: holder.id, last4: '4242' },
  });
  let expectedBalanceCents = 0;
  let chargeCount = 0;

  function deliverEvent(type: string, externalId: string, cents: number) {
    const event = {
      type,
      externalId,
      merchant: 'Shop',
      currency: 'EUR',
      amountCents: cents,
      billedCents: cents,
      at: new Date(),
    };
    const body = JSON.stringify({ card: { companyId, cardId }, event });
    return round.sendReliably((node) =>
      fetch(node.webhookUrl, { method: 'POST', headers: { 'content-type': 'application/json' }, body }),
    );
  }

  return {
    async runStep() {
      const [topUpCents, heldCents, settledCents] = Array.from({ length: 3 }, () => 1 + drawInteger(100_00));
      const externalId = randomUUID();
      await Promise.all([
        callApi(hr, 'POST /cards/:id/top-up', {
          params: { id: cardId },
          body: { id: randomUUID(), amountCents: topUpCents },
        }),
        deliverEvent('authorization', externalId, heldCents),
        deliverEvent('settlement', externalId, settledCents),
      ]);
      expectedBalanceCents += topUpCents - settledCents;
      chargeCount += 1;
    },
    async verify() {
      const totals = await round.runSql(`
        select balance_cents, (select sum(amount_cents)::bigint from card_ledger_entries) as ledger_cents,
          (select count(*) from card_transactions) as charge_count
        from cards`);
      assert.deepEqual(totals, [
        { balanceCents: expectedBalanceCents, ledgerCents: expectedBalanceCents, chargeCount },
      ]);
    },
  };
}
