import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  approveAdvance,
  createApprovedAdvance,
  createPaidAdvance,
  getAdvance,
  getAdvanceFields,
  repayInstalment,
  setSalary,
  submitAdvance,
} from '../support/advances';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

function withdrawAdvance(owner, { id }) {
  return owner.call('POST /advance-requests/:id/withdraw', { params: { id } });
}

function rejectAdvance(reviewer, { id, version }) {
  return reviewer.call('POST /advance-requests/:id/reject', {
    params: { id },
    body: { version, reason: 'Too soon' },
  });
}

async function getAdvanceLimit(owner) {
  return (await owner.call('GET /advance-requests/eligibility')).advanceLimitCents;
}

async function createTeamWithSalary(salaryCents) {
  const team = await server.seedTeam();
  await setSalary(team.hr, team.employee, salaryCents);
  return team;
}

describe('limits', () => {
  test('an advance of half the salary, rounded down, is accepted', async () => {
    const { employee } = await createTeamWithSalary(2000_01);
    expect(await submitAdvance(employee, getAdvanceFields(1000_00))).toMatchObject({ status: 'submitted' });
  });

  test('one cent more is refused with the limit', async () => {
    const { employee } = await createTeamWithSalary(2000_01);
    await expect(submitAdvance(employee, getAdvanceFields(1000_01))).rejects.toMatchObject({
      status: 422,
      message: 'Your advance can be €1,000.00 at most',
    });
  });

  test.each([
    [{ type: 'advance', months: 1 }, 'advance_salary_not_set'],
    [{ type: 'advance', months: 2 }, 'advance_months_invalid'],
    [{ months: 0 }, 'loan_months_invalid'],
    [{ months: 25 }, 'loan_months_invalid'],
    [{ amountCents: 0 }, 'amount_not_positive'],
    [{ amountCents: 11 }, 'loan_amount_too_small'],
    [{ amountCents: 10_000_01 }, 'loan_over_limit'],
    [{ reason: ' ' }, 'value_required'],
  ])('%j is refused with %s', async (overrides, code) => {
    const { employee } = await server.seedTeam();
    await expect(submitAdvance(employee, overrides)).rejects.toMatchObject({ status: 422, code });
  });

  test('a paid advance lowers the limit until it is recovered', async () => {
    const team = await createTeamWithSalary(2000_00);
    const { instalments } = await createPaidAdvance(team, getAdvanceFields(300_00));
    expect(await getAdvanceLimit(team.employee)).toBe(700_00);
    await repayInstalment(team.hr, instalments[0]);
    expect(await getAdvanceLimit(team.employee)).toBe(1000_00);
  });

  test('a paid loan does not lower the advance limit', async () => {
    const team = await createTeamWithSalary(2000_00);
    await createPaidAdvance(team);
    expect(await getAdvanceLimit(team.employee)).toBe(1000_00);
  });

  test('the loan ceiling is checked again at final approval', async () => {
    const { employee, manager, hr } = await server.seedTeam();
    const request = await approveAdvance(manager, await submitAdvance(employee));
    await hr.call('PATCH /company', { body: { loanCeilingCents: 100_00 } });
    await expect(approveAdvance(hr, request)).rejects.toMatchObject({ code: 'advance_no_longer_eligible' });
  });
});

describe('privacy', () => {
  test.each([1500_00, null])(
    'a manager’s final approval is refused without a figure after the salary becomes %s',
    async (salaryCents) => {
      const { hr, manager } = await server.seedTeam();
      await hr.call('PATCH /users/:id', {
        params: { id: hr.id },
        body: { managerId: manager.id, monthlyNetSalaryCents: 2000_00 },
      });
      const request = await approveAdvance(manager, await submitAdvance(hr, getAdvanceFields(1000_00)));
      await setSalary(hr, hr, salaryCents);
      const { body } = await approveAdvance(manager, request).catch((error) => error);
      expect(body).toEqual({
        code: 'advance_no_longer_eligible',
        message: expect.not.stringMatching(/\d|salary/),
      });
    },
  );

  test('a reviewer reads neither the salary nor the limit', async () => {
    const { employee, manager } = await createTeamWithSalary(2468_00);
    const request = await submitAdvance(employee, getAdvanceFields(100_00));
    const responses = [await getAdvance(manager, request), await manager.call('GET /advance-requests/queue')];
    expect(JSON.stringify(responses)).not.toMatch(/:246800|:123400/);
  });

  test('the reviewer’s notification holds neither the amount nor the reason', async () => {
    const { employee, manager } = await server.seedTeam();
    await submitAdvance(employee);
    expect(await server.runSql(manager, 'select user_id, params from notifications')).toEqual([
      { userId: manager.id, params: { ownerName: 'Emma Laurent', actorName: 'Emma Laurent' } },
    ]);
  });

  test('a manager does not see how a loan is being repaid', async () => {
    const team = await server.seedTeam();
    expect(await getAdvance(team.manager, await createPaidAdvance(team))).toMatchObject({
      outstandingCents: null,
      instalments: [],
    });
  });

  test('a manager cannot filter by what is still owed', async () => {
    const { manager } = await server.seedTeam();
    await expect(
      manager.call('GET /advance-requests/queue', { query: { queue: 'history', outstanding: true } }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('a withdrawn request is hidden from HR', async () => {
    const { employee, hr } = await server.seedTeam();
    const request = await withdrawAdvance(employee, await submitAdvance(employee));
    await expect(getAdvance(hr, request)).rejects.toMatchObject({ status: 404 });
  });
});

describe('one open request', () => {
  test('two simultaneous requests leave one open', async () => {
    const { employee } = await server.seedTeam();
    const results = await Promise.allSettled([submitAdvance(employee), submitAdvance(employee)]);
    expect(results.map((result) => result.reason?.code ?? result.value.status).sort()).toEqual([
      'advance_already_open',
      'submitted',
    ]);
    expect((await employee.call('GET /advance-requests')).items).toHaveLength(1);
  });

  test('a repeated create returns the same request', async () => {
    const { employee } = await server.seedTeam();
    const id = randomUUID();
    expect(await submitAdvance(employee, { id })).toEqual(await submitAdvance(employee, { id }));
  });

  test('an approved request is still open', async () => {
    const team = await server.seedTeam();
    await createApprovedAdvance(team);
    await expect(submitAdvance(team.employee)).rejects.toMatchObject({ code: 'advance_already_open' });
  });

  describe.each([
    ['withdrawn', async ({ employee }) => withdrawAdvance(employee, await submitAdvance(employee))],
    ['rejected', async ({ employee, manager }) => rejectAdvance(manager, await submitAdvance(employee))],
    ['paid', createPaidAdvance],
  ])('a %s request', (status, createClosedAdvance) => {
    test('is final', async () => {
      const team = await server.seedTeam();
      expect(await getAdvance(team.employee, await createClosedAdvance(team))).toMatchObject({
        status,
        actions: [],
      });
    });

    test('allows a new one', async () => {
      const team = await server.seedTeam();
      await createClosedAdvance(team);
      expect(await submitAdvance(team.employee)).toMatchObject({ status: 'submitted' });
    });
  });
});

describe('approval', () => {
  test('each step is in the history', async () => {
    const { history } = await createPaidAdvance(await server.seedTeam());
    expect(history.map(({ kind }) => kind)).toEqual(['submitted', 'manager_approved', 'approved', 'paid']);
  });

  test('a request cannot be withdrawn after a decision', async () => {
    const { employee, manager } = await server.seedTeam();
    const request = await approveAdvance(manager, await submitAdvance(employee));
    await expect(withdrawAdvance(employee, request)).rejects.toMatchObject({
      code: 'request_not_withdrawable',
    });
  });

  test('HR cannot decide their own request', async () => {
    const { hr } = await server.seedTeam();
    await expect(approveAdvance(hr, await submitAdvance(hr))).rejects.toMatchObject({ code: 'own_request' });
  });

  test('a change to one’s own salary is flagged on the next request', async () => {
    const { hr } = await server.seedTeam();
    await setSalary(hr, hr, 9000_00);
    expect(await submitAdvance(hr, getAdvanceFields(4000_00))).toMatchObject({
      flags: ['own_salary_changed'],
    });
  });

  test('a request cannot be approved as an expense report', async () => {
    const { employee, manager } = await server.seedTeam();
    const { id, version } = await submitAdvance(employee);
    await expect(
      manager.call('POST /expense-reports/:id/approve', { params: { id }, body: { version } }),
    ).rejects.toMatchObject({ status: 404 });
  });
});
