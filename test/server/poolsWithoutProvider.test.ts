import { expect, test } from 'vitest';
import { createContribution, createPool, getPool } from '../support/pools';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer({ providers: { paymentProvider: undefined } });
const { employee: owner, colleague } = await server.seedTeam();

async function createPendingContribution() {
  const pool = await createPool(owner);
  return { pool, params: { id: (await createContribution(colleague, pool)).id } };
}

test('a pool needs payment instructions', async () => {
  await expect(createPool(owner, { paymentInstructions: ' ' })).rejects.toMatchObject({
    code: 'pool_instructions_required',
  });
});

test('a contribution is not collected before the organiser confirms it', async () => {
  const { pool } = await createPendingContribution();
  await server.runJobs(owner);
  expect(await getPool(owner, pool)).toMatchObject({ collectedCents: 0, toConfirmCount: 1 });
});

test('confirming twice at once collects the amount once', async () => {
  const { pool, params } = await createPendingContribution();
  await Promise.allSettled([1, 2].map(() => owner.call('POST /contributions/:id/confirm', { params })));
  expect(await getPool(owner, pool)).toMatchObject({ collectedCents: 20_00, toConfirmCount: 0 });
});

test('a contributor cannot confirm their own contribution', async () => {
  const { params } = await createPendingContribution();
  await expect(colleague.call('POST /contributions/:id/confirm', { params })).rejects.toMatchObject({
    status: 403,
  });
});

test('the contributor is notified when the organiser did not receive the money', async () => {
  const { pool, params } = await createPendingContribution();
  await owner.call('POST /contributions/:id/cancel', { params });
  expect((await colleague.call('GET /notifications')).items[0]).toMatchObject({
    kind: 'pool_contribution_failed',
    targetId: pool.id,
  });
});
