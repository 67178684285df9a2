import { recordInstalmentsRecovered } from '@parvis/server/modules/advances/instalments';
import { advanceSubject } from '@parvis/server/modules/advances/subject';
import { markRequestsPaid } from '@parvis/server/modules/approvals/decisions';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  approveAdvance,
  createApprovedAdvance,
  createPaidAdvance,
  deferInstalment,
  getAdvance,
  payAdvance,
  repayInstalment,
  submitAdvance,
} from '../support/advances';
import { startSuiteServer } from '../support/suiteServer';
import { runUseCase } from '../support/useCases';

const server = await startSuiteServer();

// Already 1 January 2027 in the company's time zone.
beforeEach(() => server.clock.setTime('2026-12-31T23:30:00Z'));

function listIds(records) {
  return records.map(({ id }) => id);
}

describe('payment', () => {
  function payBatch(hr, requests) {
    return runUseCase(server, hr, (context) => markRequestsPaid(context, advanceSubject, listIds(requests)));
  }

  test('130.00 over 12 months is eleven of 10.83 and one of 10.87', async () => {
    const { instalments } = await createPaidAdvance(await server.seedTeam());
    expect(instalments.map(({ amountCents }) => amountCents)).toEqual([...Array(11).fill(10_83), 10_87]);
  });

  test('the schedule starts from the payout date in the company’s time zone', async () => {
    const { instalments } = await createPaidAdvance(await server.seedTeam());
    expect(instalments[0].dueMonth).toBe('2027-02');
  });

  test('of two simultaneous payments, one is refused', async () => {
    const team = await server.seedTeam();
    const request = await createApprovedAdvance(team);
    const results = await Promise.allSettled([payAdvance(team.hr, request), payAdvance(team.hr, request)]);
    expect(results.map((result) => result.reason?.code ?? result.value.status).sort()).toEqual([
      'paid',
      'request_not_payable',
    ]);
  });

  test('a batch starts the schedule of each request', async () => {
    const team = await server.seedTeam();
    const { hr, colleague, otherManager } = team;
    const requests = [
      await createApprovedAdvance(team),
      await createApprovedAdvance({ hr, employee: colleague, manager: otherManager }, { amountCents: 60_00 }),
    ];
    await payBatch(hr, requests);
    expect(await Promise.all(requests.map((request) => getAdvance(hr, request)))).toMatchObject([
      { status: 'paid', outstandingCents: 130_00 },
      { status: 'paid', outstandingCents: 60_00 },
    ]);
  });

  test('a batch is refused with the ids of its unapproved requests', async () => {
    const team = await server.seedTeam();
    const submittedRequest = await submitAdvance(team.colleague);
    await expect(
      payBatch(team.hr, [await createApprovedAdvance(team), submittedRequest]),
    ).rejects.toMatchObject({ code: 'request_not_payable', details: { ids: [submittedRequest.id] } });
  });
});

describe('repayment', () => {
  test('a repaid instalment lowers the debt', async () => {
    const team = await server.seedTeam();
    const { instalments } = await createPaidAdvance(team);
    expect(await repayInstalment(team.hr, instalments[0])).toMatchObject({ outstandingCents: 119_17 });
  });

  test.each([
    ['repaid', repayInstalment],
    ['deferred', deferInstalment],
  ])('a repaid instalment cannot be %s', async (_name, changeInstalment) => {
    const team = await server.seedTeam();
    const [instalment] = (await createPaidAdvance(team)).instalments;
    await repayInstalment(team.hr, instalment);
    await expect(changeInstalment(team.hr, instalment)).rejects.toMatchObject({
      code: 'instalment_already_repaid',
    });
  });

  test('two simultaneous batches recover each instalment once', async () => {
    const team = await server.seedTeam();
    const ids = listIds((await createPaidAdvance(team)).instalments);
    const batches = await Promise.all(
      [ids, ids.toReversed()].map((batchIds) =>
        runUseCase(server, team.hr, (context) => recordInstalmentsRecovered(context, batchIds)),
      ),
    );
    expect(listIds(batches.flat()).sort()).toEqual(ids.toSorted());
  });

  test('HR can list only the loans that are still being repaid', async () => {
    const team = await server.seedTeam();
    await repayInstalment(team.hr, (await createPaidAdvance(team, { months: 1 })).instalments[0]);
    const { id } = await createPaidAdvance(team);
    const { items } = await team.hr.call('GET /advance-requests/queue', {
      query: { queue: 'history', outstanding: true },
    });
    expect(listIds(items)).toEqual([id]);
  });
});

describe('deferral', () => {
  test('the debt is unchanged and the schedule grows a month', async () => {
    const team = await server.seedTeam();
    const { instalments } = await createPaidAdvance(team, { months: 2 });
    expect(await deferInstalment(team.hr, instalments[0])).toMatchObject({
      outstandingCents: 130_00,
      instalments: [{ dueMonth: '2027-03' }, { dueMonth: '2027-04', originalDueMonth: '2027-02' }],
    });
  });

  test('a repeated deferral is refused', async () => {
    const team = await server.seedTeam();
    const [instalment] = (await createPaidAdvance(team)).instalments;
    await deferInstalment(team.hr, instalment);
    await expect(deferInstalment(team.hr, instalment)).rejects.toMatchObject({ status: 409 });
  });

  test('simultaneous deferrals get different months', async () => {
    const team = await server.seedTeam();
    const request = await createPaidAdvance(team, { months: 2 });
    await Promise.all(request.instalments.map((instalment) => deferInstalment(team.hr, instalment)));
    expect((await getAdvance(team.hr, request)).instalments).toMatchObject([
      { dueMonth: '2027-04' },
      { dueMonth: '2027-05' },
    ]);
  });
});

describe.each([
  ['instalment_repaid', repayInstalment],
  ['instalment_deferred', deferInstalment],
])('%s on an HR manager’s own loan', (action, changeInstalment) => {
  async function createOwnInstalment({ hr, manager }) {
    await hr.call('PATCH /users/:id', { params: { id: hr.id }, body: { managerId: manager.id } });
    const request = await approveAdvance(manager, await approveAdvance(manager, await submitAdvance(hr)));
    return (await payAdvance(hr, request)).instalments[0];
  }

  test('is refused when another HR manager exists', async () => {
    const team = await server.seedTeam();
    const instalment = await createOwnInstalment(team);
    await team.addUser('Sam Okoro', { role: 'hr' });
    await expect(changeInstalment(team.hr, instalment)).rejects.toMatchObject({
      status: 403,
      code: 'instalment_own',
    });
  });

  test('is allowed and logged for the only HR manager', async () => {
    const team = await server.seedTeam();
    await changeInstalment(team.hr, await createOwnInstalment(team));
    expect(
      await server.runSql(team, 'select actor_id, user_id from audit_entries where action = $1', [action]),
    ).toEqual([{ actorId: team.hr.id, userId: team.hr.id }]);
  });
});
