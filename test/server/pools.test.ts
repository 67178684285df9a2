import { randomUUID } from 'node:crypto';
import { addDays, millisecondsPerMinute } from '@parvis/core/rules/dates';
import { afterEach, describe, expect, test } from 'vitest';
import { createContribution, createPool, getPool, poolFields } from '../support/pools';
import { createRide } from '../support/rides';
import { startSuiteServer } from '../support/suiteServer';
import { openTestSocket } from '../support/testServer';

const server = await startSuiteServer();
const provider = server.fakes.paymentProvider;
const team = await server.seedTeam({ timeZone: 'Asia/Tokyo' });
const { employee: owner, colleague, manager, hr } = team;

afterEach(() => {
  provider.behavior = 'pay';
});

async function listContributions(user, { id }) {
  return (await user.call('GET /pools/:id/contributions', { params: { id } })).items;
}

async function listPoolIds(user, status) {
  return (await user.call('GET /pools', { query: { status, limit: 100 } })).items.map(({ id }) => id);
}

describe('contributing', () => {
  test.each([1_00, 500_00])('%i cents are collected, whatever the goal', async (amountCents) => {
    const pool = await createPool(owner);
    await createContribution(colleague, pool, { amountCents });
    expect(await getPool(owner, pool)).toMatchObject({ collectedCents: amountCents, status: 'open' });
  });

  test.each([0, 99, 500_01])('%i cents are rejected', async (amountCents) => {
    await expect(
      createContribution(colleague, await createPool(owner), { amountCents }),
    ).rejects.toMatchObject({ status: 422, code: 'pool_amount_out_of_range' });
  });

  test('a failed payment is not collected', async () => {
    const pool = await createPool(owner);
    provider.behavior = 'fail';
    expect((await createContribution(colleague, pool)).status).toBe('failed');
    expect(await getPool(owner, pool)).toMatchObject({ collectedCents: 0, contributorCount: 0 });
  });

  test('concurrent contributions are all collected, and each person counts once', async () => {
    const pool = await createPool(owner);
    await Promise.all(
      [colleague, colleague, colleague, manager, hr].map((user) => createContribution(user, pool)),
    );
    expect(await getPool(owner, pool)).toMatchObject({ collectedCents: 100_00, contributorCount: 3 });
  });

  test('only the contributor and the owner see the amount', async () => {
    const pool = await createPool(owner);
    await createContribution(colleague, pool);
    expect(await listContributions(owner, pool)).toMatchObject([{ amountCents: 20_00 }]);
    expect(await listContributions(colleague, pool)).toMatchObject([{ amountCents: 20_00 }]);
    expect(await listContributions(hr, pool)).toMatchObject([
      { userId: colleague.id, amountCents: null, paymentRef: null },
    ]);
  });
});

describe('retries', () => {
  test('a contribution sent five times at once is charged once', async () => {
    const pool = await createPool(owner);
    const id = randomUUID();
    await Promise.all(Array.from({ length: 5 }, () => createContribution(colleague, pool, { id })));
    expect(provider.listPaidCharges(pool.id)).toMatchObject([{ idempotencyKey: id }]);
    expect((await getPool(owner, pool)).collectedCents).toBe(20_00);
  });

  test('a payment that times out stays pending', { timeout: 30_000 }, async () => {
    const pool = await createPool(owner);
    provider.behavior = 'hang';
    expect((await createContribution(colleague, pool)).status).toBe('pending');
    expect((await getPool(owner, pool)).collectedCents).toBe(0);
  });

  async function createPendingContribution() {
    const pool = await createPool(owner);
    provider.behavior = 'disconnect';
    const { id } = await createContribution(colleague, pool);
    provider.behavior = 'pay';
    return { pool, id };
  }

  test('retrying a pending payment charges its original amount once', async () => {
    const { pool, id } = await createPendingContribution();
    expect(await createContribution(colleague, pool, { id, amountCents: 50_00 })).toMatchObject({
      status: 'paid',
      amountCents: 20_00,
    });
    expect(provider.listPaidCharges(pool.id)).toHaveLength(1);
  });

  test('the job collects a pending payment, even after the pool has closed', async () => {
    const { pool } = await createPendingContribution();
    await owner.call('POST /pools/:id/close', { params: pool });
    server.clock.advanceTime(millisecondsPerMinute);
    await Promise.all([server.runJobs(team), server.runJobs(team)]);
    expect((await getPool(owner, pool)).collectedCents).toBe(20_00);
    expect(provider.listPaidCharges(pool.id)).toHaveLength(1);
  });

  test('the owner cannot confirm a payment that is pending at the provider', async () => {
    const { id } = await createPendingContribution();
    await expect(owner.call('POST /contributions/:id/confirm', { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('closing', () => {
  test('the deadline includes its day in the company’s time zone', async () => {
    const pool = await createPool(owner);
    server.clock.setTime(`${pool.deadline}T23:58+09:00`);
    expect(await listPoolIds(colleague, 'open')).toContain(pool.id);
    server.clock.advanceTime(2 * millisecondsPerMinute);
    expect(await listPoolIds(colleague, 'closed')).toContain(pool.id);
  });

  test('a pool that its owner closed rejects contributions', async () => {
    const pool = await createPool(owner);
    await owner.call('POST /pools/:id/close', { params: pool });
    await expect(createContribution(colleague, pool)).rejects.toMatchObject({ code: 'pool_closed' });
  });

  test('a deadline in the past is rejected', async () => {
    await expect(createPool(owner, { deadline: addDays(poolFields.deadline, -9) })).rejects.toMatchObject({
      code: 'pool_deadline_in_past',
    });
  });
});

describe('a hidden pool', () => {
  const hiddenFields = { recipientId: hr.id, hidden: true };

  test('does not exist for its recipient', async () => {
    const pool = await createPool(owner, hiddenFields);
    expect(await listPoolIds(hr, 'open')).not.toContain(pool.id);
    for (const callEndpoint of [getPool, listContributions, createContribution])
      await expect(callEndpoint(hr, pool)).rejects.toMatchObject({ status: 404 });
  });

  test('sends no socket event to its recipient', async () => {
    const socket = await openTestSocket(hr);
    await createContribution(colleague, await createPool(owner, hiddenFields));
    // Events arrive in order, so this one follows any that the pool caused.
    await createRide(owner);
    await expect.poll(() => socket.events).toEqual([['data:changed', ['rides'], expect.any(Number)]]);
    socket.close();
  });

  test('is visible to its recipient once revealed', async () => {
    const pool = await createPool(owner, hiddenFields);
    await owner.call('POST /pools/:id/reveal', { params: pool });
    expect((await getPool(hr, pool)).hidden).toBe(false);
  });

  test('cannot be hidden from its owner', async () => {
    await expect(createPool(hr, hiddenFields)).rejects.toMatchObject({ code: 'pool_recipient_required' });
  });
});
