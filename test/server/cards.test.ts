import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createTeamWithCard } from '../support/cards';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const { cardIssuer } = server.fakes;

afterEach(() => vi.restoreAllMocks());

describe('administration', () => {
  test('a full card number is refused', async () => {
    const { hr, employee } = await server.seedTeam();
    await expect(
      hr.call('POST /cards', { body: { userId: employee.id, last4: '4242424242424242' } }),
    ).rejects.toMatchObject({ code: 'card_last4_invalid' });
  });

  test('a person has one card', async () => {
    const { hr, employee } = await createTeamWithCard(server);
    await expect(
      hr.call('POST /cards', { body: { userId: employee.id, last4: '1111' } }),
    ).rejects.toMatchObject({ code: 'card_already_issued' });
  });

  test('a top-up sent twice counts once', async () => {
    const { hr, card } = await createTeamWithCard(server);
    const request = { params: { id: card.id }, body: { id: randomUUID(), amountCents: 50_00 } };
    await Promise.all([
      hr.call('POST /cards/:id/top-up', request),
      hr.call('POST /cards/:id/top-up', request),
    ]);
    expect((await card.getCard()).balanceCents).toBe(550_00);
  });

  test('the holder’s manager cannot see the card', async () => {
    const { manager, card } = await createTeamWithCard(server);
    await expect(manager.call('GET /cards/:id', { params: { id: card.id } })).rejects.toMatchObject({
      status: 404,
    });
  });

  test.each([
    ['laurent', 1],
    ['4821', 1],
    ['baker', 0],
  ])('a search for %s finds %i cards', async (q, cardCount) => {
    const { hr } = await createTeamWithCard(server);
    expect((await hr.call('GET /cards', { query: { q } })).items).toHaveLength(cardCount);
  });

  test('each change is audited', async () => {
    const { hr, card } = await createTeamWithCard(server);
    await hr.call('PATCH /cards/:id', { params: { id: card.id }, body: { last4: '1111' } });
    await card.freezeAs(hr);
    await card.unfreezeAs(hr);
    const entries = await server.runSql(
      hr,
      `select action from audit_entries where action like 'card%' order by sequence`,
    );
    expect(entries.map(({ action }) => action)).toEqual([
      'card_issued',
      'card_topped_up',
      'card_changed',
      'card_frozen',
      'card_unfrozen',
    ]);
  });
});

describe('freezing', () => {
  test('a frozen card declines a charge and keeps its balance', async () => {
    const { employee, card } = await createTeamWithCard(server);
    await card.freezeAs(employee);
    expect(await card.makeCharge(10_00)).toMatchObject({
      status: 'declined',
      declineReason: 'card_frozen',
      needsExpense: false,
    });
    expect(await card.getCard()).toMatchObject({ status: 'frozen', balanceCents: 500_00 });
  });

  test('an unfrozen card pays again', async () => {
    const { employee, card } = await createTeamWithCard(server);
    await card.freezeAs(employee);
    await card.unfreezeAs(employee);
    expect((await card.makeCharge(10_00)).status).toBe('pending');
  });

  test('a card is not shown frozen until the issuer confirms', async () => {
    const { employee, card } = await createTeamWithCard(server);
    vi.spyOn(cardIssuer, 'freeze').mockRejectedValue(new Error('issuer unavailable'));
    await expect(card.freezeAs(employee)).rejects.toMatchObject({ code: 'card_issuer_unavailable' });
    expect(await card.getCard()).toMatchObject({ status: 'active', pendingStatus: 'frozen' });
  });

  test('a freeze that the issuer failed is retried by the job', async () => {
    const { employee, card } = await createTeamWithCard(server);
    vi.spyOn(cardIssuer, 'freeze').mockRejectedValueOnce(new Error('issuer unavailable'));
    await expect(card.freezeAs(employee)).rejects.toThrow();
    await server.runJobs(employee);
    await expect.poll(card.getCard).toMatchObject({ status: 'frozen', pendingStatus: null });
  });

  test('HR’s freeze outlasts an unfreeze that was in flight', async () => {
    const { employee, hr, card } = await createTeamWithCard(server);
    await card.freezeAs(employee);
    const freezeSpy = vi.spyOn(cardIssuer, 'freeze');
    vi.spyOn(cardIssuer, 'unfreeze').mockImplementationOnce(async () => {
      await card.freezeAs(hr);
      freezeSpy.mockClear();
    });
    await card.unfreezeAs(employee);
    await server.runJobs(hr);
    await expect.poll(card.getCard).toMatchObject({ status: 'frozen', frozenBy: 'hr', pendingStatus: null });
    expect(freezeSpy).toHaveBeenCalledWith({ companyId: hr.companyId, cardId: card.id });
  });

  test.each(['unfreezeAs', 'freezeAs'])(
    'the holder cannot replace HR’s freeze through %s',
    async (method) => {
      const { employee, hr, card } = await createTeamWithCard(server);
      await card.freezeAs(hr);
      await expect(card[method](employee)).rejects.toMatchObject({ status: 403, code: 'card_frozen_by_hr' });
      expect(await card.getCard()).toMatchObject({ status: 'frozen', frozenBy: 'hr', actions: [] });
    },
  );
});
