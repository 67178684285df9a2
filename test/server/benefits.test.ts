import { randomUUID } from 'node:crypto';
import { getBenefitValidity } from '@parvis/core/rules/benefits';
import { previewBalances, upsertBalances } from '@parvis/server/modules/benefits/balances';
import { describe, expect, test } from 'vitest';
import { createBenefit, grantBenefit, listOwnBenefits } from '../support/benefits';
import { startSuiteServer } from '../support/suiteServer';
import { runUseCase } from '../support/useCases';

const server = await startSuiteServer();

function withdrawGrant(hr, { id }) {
  return hr.call('POST /benefit-grants/:id/withdraw', { params: { id } });
}

test.each([
  [null, 'valid'],
  ['2027-04-01', 'valid'],
  ['2027-03-31', 'expiring'],
  ['2027-03-01', 'expiring'],
  ['2027-02-28', 'expired'],
])('on 1 March 2027, a benefit valid until %s is %s', (validUntil, expected) => {
  expect(getBenefitValidity(validUntil, '2027-03-01')).toBe(expected);
});

describe('grants', () => {
  test('a department grant reaches only that department', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    await grantBenefit(hr, { audience: 'department', department: 'Sales' });
    expect(await listOwnBenefits(employee)).toMatchObject([{ title: 'Lunch card', balanceCents: 120_00 }]);
    expect(await listOwnBenefits(colleague)).toEqual([]);
  });

  test('a grant to everyone skips deactivated users', async () => {
    const { hr, colleague } = await server.seedTeam();
    await hr.call('POST /users/:id/deactivate', { params: { id: colleague.id } });
    expect(await grantBenefit(hr)).toMatchObject({ recipientCount: 4 });
  });

  test('a repeated grant gives one benefit', async () => {
    const { hr, employee } = await server.seedTeam();
    const id = randomUUID();
    await Promise.all([grantBenefit(hr, { id }), grantBenefit(hr, { id })]);
    expect(await listOwnBenefits(employee)).toHaveLength(1);
  });

  test.each([
    [{ audience: 'department', department: 'Unknown' }, 'benefit_no_recipient'],
    [{ audience: 'person', userId: randomUUID() }, 'not_found'],
    [{ audience: 'person' }, 'invalid_input'],
    [{ balanceCents: null }, 'benefit_balance_required'],
    [{ validUntil: '2020-01-01' }, 'benefit_already_expired'],
  ])('%j is refused with %s', async (overrides, code) => {
    const { hr } = await server.seedTeam();
    await expect(grantBenefit(hr, overrides)).rejects.toMatchObject({ code });
  });

  test('the notification of a grant opens the recipient’s own benefit', async () => {
    const { hr, employee } = await server.seedTeam();
    await grantBenefit(hr);
    await server.runJobs(hr);
    const [{ targetId }] = (await employee.call('GET /notifications')).items;
    expect(await employee.call('GET /benefits/:id', { params: { id: targetId } })).toMatchObject({
      userId: employee.id,
    });
  });

  test('withdrawing a grant removes its benefits and no others', async () => {
    const { hr, employee } = await server.seedTeam();
    const keptBenefit = await createBenefit(hr, employee);
    await withdrawGrant(hr, await grantBenefit(hr));
    expect((await hr.call('GET /benefits/all')).items).toEqual([keptBenefit]);
  });

  test('a grant and its repeated withdrawal are each logged once', async () => {
    const { hr } = await server.seedTeam();
    await withdrawGrant(hr, await withdrawGrant(hr, await grantBenefit(hr)));
    expect(
      await server.runSql(
        hr,
        `select action, details from audit_entries where action like 'benefit%' order by sequence`,
      ),
    ).toMatchObject([
      { action: 'benefit_granted', details: { recipientCount: 5 } },
      { action: 'benefit_withdrawn', details: { recipientCount: 5 } },
    ]);
  });
});

describe('one benefit', () => {
  test('the holder’s manager cannot read it', async () => {
    const { hr, employee, manager } = await server.seedTeam();
    const { id } = await createBenefit(hr, employee);
    await expect(manager.call('GET /benefits/:id', { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a change of balance is logged with both values', async () => {
    const { hr, employee } = await server.seedTeam();
    const { id } = await createBenefit(hr, employee);
    await hr.call('PATCH /benefits/:id', { params: { id }, body: { balanceCents: 80_00 } });
    expect(
      await server.runSql(hr, `select user_id, details from audit_entries where action = 'benefit_changed'`),
    ).toMatchObject([{ userId: employee.id, details: { field: 'balanceCents', from: 120_00, to: 80_00 } }]);
  });

  test('HR finds it by the holder’s name and its kind', async () => {
    const { hr, employee } = await server.seedTeam();
    await grantBenefit(hr);
    await grantBenefit(hr, { kind: 'bonus' });
    const { items } = await hr.call('GET /benefits/all', { query: { q: 'ÉMMA', kind: 'bonus' } });
    expect(items).toMatchObject([{ userId: employee.id, kind: 'bonus' }]);
  });
});

describe('imported balances', () => {
  function createRow(holder, overrides = {}) {
    return { userId: holder.id, kind: 'meal_voucher', balanceCents: 50_00, ...overrides };
  }

  function importRows(hr, rows) {
    return runUseCase(server, hr, (context) => upsertBalances(context, rows));
  }

  test('a preview gives each row’s outcome and writes nothing', async () => {
    const { hr, employee, colleague, manager } = await server.seedTeam();
    await createBenefit(hr, employee);
    await createBenefit(hr, colleague, { balanceCents: 50_00 });
    const rows = [createRow(employee), createRow(colleague), createRow(manager)];
    expect(await runUseCase(server, hr, (context) => previewBalances(context, rows))).toEqual([
      'changed',
      'unchanged',
      'created',
    ]);
    expect(await listOwnBenefits(manager)).toEqual([]);
  });

  test.each([undefined, 'LUNCH CARD'])(
    'a row titled %s changes only the balance of the existing benefit',
    async (title) => {
      const { hr, employee } = await server.seedTeam();
      const { id } = await createBenefit(hr, employee, { validUntil: '2099-01-31' });
      await importRows(hr, [createRow(employee, { title })]);
      expect(await listOwnBenefits(employee)).toMatchObject([
        { id, title: 'Lunch card', balanceCents: 50_00, validUntil: '2099-01-31' },
      ]);
    },
  );

  test('a second import of the same rows changes nothing', async () => {
    const { hr, employee } = await server.seedTeam();
    await createBenefit(hr, employee);
    const rows = [
      createRow(employee, { title: 'Canteen', balanceCents: 1_00 }),
      createRow(employee, { title: 'Canteen', balanceCents: 2_00 }),
      createRow(employee),
    ];
    await importRows(hr, rows);
    expect(await importRows(hr, rows)).toEqual(['unchanged', 'unchanged', 'unchanged']);
  });

  test('two simultaneous imports create one benefit', async () => {
    const { hr, employee } = await server.seedTeam();
    await Promise.all([importRows(hr, [createRow(employee)]), importRows(hr, [createRow(employee)])]);
    expect(await listOwnBenefits(employee)).toMatchObject([{ title: 'Meal vouchers' }]);
  });
});
