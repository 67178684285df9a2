import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { sumCents } from '@parvis/core/rules/money';
import { getDateInDays } from '../../../dev/server/demo/people';
import type { Round, Workload } from '../round';

export async function createPoolWorkload({
  callApi,
  drawInteger,
  addUser,
  hr,
  cluster,
}: Round): Promise<Workload> {
  const contributor = await addUser('contributor');
  const { id } = await callApi(hr, 'POST /pools', {
    body: { id: randomUUID(), title: 'Gift', goalCents: 100_00, deadline: getDateInDays(7) },
  });
  const amounts: number[] = [];
  const pendingContributions = new Set();

  async function sendContribution(body) {
    const { status } = await callApi(contributor, 'POST /pools/:id/contributions', { params: { id }, body });
    if (status === 'pending') pendingContributions.add(body);
    else pendingContributions.delete(body);
  }

  return {
    async runStep() {
      amounts.push(1_00 + drawInteger(50_00));
      await sendContribution({ id: randomUUID(), amountCents: amounts.at(-1) });
    },
    async verify() {
      // Repeating the request resolves a pending payment without waiting for the job.
      await Promise.all([...pendingContributions].map(sendContribution));
      assert.deepEqual(
        cluster.paymentProvider
          .listPaidCharges(id)
          .map(({ amountCents }) => amountCents)
          .sort(),
        amounts.toSorted(),
      );
      assert.equal(
        (await callApi(hr, 'GET /pools/:id', { params: { id } })).collectedCents,
        sumCents(amounts),
      );
    },
  };
}
