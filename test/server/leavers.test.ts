import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { createApprovedAdvance, createPaidAdvance, repayInstalment } from '../support/advances';
import { createTeamWithCard } from '../support/cards';
import { createEvent } from '../support/events';
import {
  approveReport,
  createApprovedReport,
  createDraftReport,
  createSubmittedReport,
  listQueueIds,
} from '../support/expenses';
import {
  deactivateAndErase,
  deactivateUser,
  getDeparture,
  getStaffMember,
  listAuditEntries,
  listNotifications,
  reactivateUser,
  updateUser,
} from '../support/leavers';
import { createPayoutTeam, createRun } from '../support/payouts';
import { createContribution, createPool, getPool } from '../support/pools';
import { acceptRequest, createRide, getRide, requestSeat } from '../support/rides';
import { startSuiteServer } from '../support/suiteServer';
import { openTestSocket } from '../support/testServer';

const server = await startSuiteServer();
await server.services.jobQueue.stop();

describe('what is open', () => {
  test('lists direct reports, waiting reviews, rides, pools and event seats', async () => {
    const { hr, manager, employee } = await server.seedTeam();
    await createSubmittedReport(employee);
    const ride = await createRide(manager);
    const pool = await createPool(manager);
    const event = await createEvent(hr, {}, [manager]);
    expect(await getDeparture(hr, manager)).toMatchObject({
      directReportCount: 1,
      waitingReviewCount: 1,
      rides: [{ id: ride.id, isDriver: true }],
      pools: [{ id: pool.id, isOpen: true }],
      events: [{ id: event.id }],
      actions: ['deactivate'],
    });
  });

  test('leaves out drafts', async () => {
    const { hr, employee } = await server.seedTeam();
    await createDraftReport(employee);
    expect(await getDeparture(hr, employee)).toMatchObject({ reports: [], owedToPersonCents: 0 });
  });

  test('leaves out a pool that is hidden from the HR manager who looks', async () => {
    const { hr, employee } = await server.seedTeam();
    await createPool(employee, { recipientId: hr.id, hidden: true });
    expect((await getDeparture(hr, employee)).pools).toEqual([]);
  });

  test('totals the card purchases that no report covers', async () => {
    const { hr, employee, card } = await createTeamWithCard(server);
    await card.makeCharge(42_00);
    await card.makeCharge(9000_00);
    expect((await getDeparture(hr, employee)).card).toMatchObject({
      state: 'active',
      unreportedCents: 42_00,
    });
  });
});

describe('deactivation', () => {
  test('ends the session and closes the socket', async () => {
    const { hr, employee } = await server.seedTeam();
    const socket = await openTestSocket(employee);
    await deactivateUser(hr, employee);
    await expect(employee.call('GET /me')).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('is logged once when it is repeated', async () => {
    const { hr, employee } = await server.seedTeam();
    await Promise.all([deactivateUser(hr, employee), deactivateUser(hr, employee)]);
    expect(await listAuditEntries(hr, { kind: 'leavers' })).toHaveLength(1);
  });

  test('freezes the card before it answers', async () => {
    const { hr, employee } = await createTeamWithCard(server);
    await deactivateUser(hr, employee);
    expect((await getDeparture(hr, employee)).card.state).toBe('frozen');
  });

  test('freezes the card of an HR manager who deactivates themselves', async () => {
    const { hr, employee } = await createTeamWithCard(server);
    await updateUser(hr, employee, { role: 'hr' });
    await deactivateUser(employee, employee);
    expect((await getDeparture(hr, employee)).card.state).toBe('frozen');
  });

  test('keeps the freeze pending until an unreachable issuer confirms it', async () => {
    const { hr, employee } = await createTeamWithCard(server);
    vi.spyOn(server.fakes.cardIssuer, 'freeze').mockRejectedValueOnce(new Error('connection refused'));
    await deactivateUser(hr, employee);
    expect((await getDeparture(hr, employee)).card.state).toBe('freeze_pending');
    await server.runJobs(hr);
    expect((await getDeparture(hr, employee)).card.state).toBe('frozen');
  });

  test('keeps the money owed either way visible', async () => {
    const team = await server.seedTeam();
    await createApprovedReport(team, [{ amountCents: 12_50 }]);
    const loan = await createPaidAdvance(team, { amountCents: 120_00 });
    await deactivateUser(team.hr, team.employee);
    await repayInstalment(team.hr, loan.instalments[0]);
    expect(await getDeparture(team.hr, team.employee)).toMatchObject({
      owedToPersonCents: 12_50,
      owedByPersonCents: 110_00,
      reports: [{ status: 'approved' }],
      advances: [{ outstandingCents: 110_00 }],
      actions: ['reactivate'],
    });
  });

  test('withdraws a loan that is not paid out yet', async () => {
    const team = await server.seedTeam();
    await createApprovedAdvance(team);
    await deactivateUser(team.hr, team.employee);
    expect((await getDeparture(team.hr, team.employee)).advances).toEqual([]);
  });

  test('keeps a loan that a payout run already holds', async () => {
    const team = await createPayoutTeam(server);
    await createApprovedAdvance(team);
    const run = await createRun(team.hr);
    await deactivateUser(team.hr, team.employee);
    expect((await getDeparture(team.hr, team.employee)).advances).toMatchObject([{ payoutRunId: run.id }]);
  });

  test('gives an event seat to the first person on the waitlist', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    await createEvent(hr, { capacity: 1 }, [employee, colleague]);
    await deactivateUser(hr, employee);
    expect(await listNotifications(colleague, 'event_promoted')).toHaveLength(1);
  });

  test('reopens a ride that the leaver filled', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    const ride = await createRide(colleague, { seats: 1 });
    await requestSeat(employee, ride);
    await acceptRequest(colleague, ride, employee);
    await deactivateUser(hr, employee);
    expect((await getRide(colleague, ride)).status).toBe('open');
  });

  test('tells the passengers that an offered ride is cancelled', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    await requestSeat(colleague, await createRide(employee));
    await deactivateUser(hr, employee);
    expect(await listNotifications(colleague, 'ride_cancelled')).toHaveLength(1);
  });

  test('closes the leaver’s pool and tells its contributors', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    const pool = await createPool(employee);
    await createContribution(colleague, pool);
    await deactivateUser(hr, employee);
    expect((await getPool(colleague, pool)).status).toBe('closed');
    expect(await listNotifications(colleague, 'leaver_pool_closed')).toHaveLength(1);
  });

  test('leaves open a pool that is for the leaver', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    const pool = await createPool(colleague, { recipientId: employee.id, hidden: true });
    await deactivateUser(hr, employee);
    expect((await getPool(colleague, pool)).status).toBe('open');
  });
});

describe('a manager’s waiting reviews', () => {
  test('go to HR, who is told', async () => {
    const { hr, manager, employee } = await server.seedTeam();
    const report = await createSubmittedReport(employee);
    await deactivateUser(hr, manager);
    expect(await listQueueIds(hr)).toEqual([report.id]);
    expect(await listNotifications(hr, 'expense_report_to_review')).toMatchObject([{ targetId: report.id }]);
  });

  test('go to the new manager, who is told', async () => {
    const { hr, manager, employee, colleague } = await server.seedTeam();
    const report = await createSubmittedReport(employee);
    await deactivateUser(hr, manager, colleague);
    expect(await listQueueIds(colleague)).toEqual([report.id]);
    expect(await listNotifications(colleague, 'expense_report_to_review')).toHaveLength(1);
  });

  test('are not announced again to a reviewer who already had them', async () => {
    const { hr, manager, employee } = await server.seedTeam();
    await approveReport(manager, await createSubmittedReport(employee));
    await deactivateUser(hr, manager);
    expect(await listNotifications(hr, 'expense_report_to_review')).toHaveLength(1);
  });
});

describe('the new manager', () => {
  test('takes the leaver’s own manager when chosen from the team', async () => {
    const { hr, manager, otherManager, employee } = await server.seedTeam();
    await updateUser(hr, manager, { managerId: otherManager.id });
    await deactivateUser(hr, manager, employee);
    expect((await getStaffMember(hr, employee)).managerId).toBe(otherManager.id);
  });

  test('can be named after the departure', async () => {
    const { hr, manager, otherManager, employee } = await server.seedTeam();
    await deactivateUser(hr, manager);
    await deactivateUser(hr, manager, otherManager);
    expect((await getStaffMember(hr, employee)).managerId).toBe(otherManager.id);
  });

  test('cannot form a loop, and the refusal changes nothing', async () => {
    const { hr, manager, employee, addUser } = await server.seedTeam();
    const intern = await addUser('Ivo Marin', { managerId: employee.id });
    await expect(deactivateUser(hr, manager, intern)).rejects.toMatchObject({
      body: { code: 'manager_cycle', field: 'newManagerId' },
    });
    expect((await getDeparture(hr, manager)).active).toBe(true);
  });

  test('cannot be the leaver', async () => {
    const { hr, manager } = await server.seedTeam();
    await expect(deactivateUser(hr, manager, manager)).rejects.toMatchObject({ code: 'manager_inactive' });
  });

  test('must exist', async () => {
    const { hr, manager } = await server.seedTeam();
    await expect(deactivateUser(hr, manager, { id: randomUUID() })).rejects.toMatchObject({ status: 404 });
  });
});

describe('reactivation', () => {
  test('lets the person sign in again', async () => {
    const { hr, employee } = await server.seedTeam();
    const { email } = employee;
    await deactivateUser(hr, employee);
    await reactivateUser(hr, employee);
    const code = server.inbox.waitForCode(email);
    await server.anonymous.call('POST /auth/code', { body: { email } });
    const { user } = await server.anonymous.call('POST /auth/verify', { body: { email, code: await code } });
    expect(user.id).toBe(employee.id);
  });

  test('does not revive an earlier token', async () => {
    const { hr, employee } = await server.seedTeam();
    await deactivateUser(hr, employee);
    await reactivateUser(hr, employee);
    await expect(employee.call('GET /me')).rejects.toMatchObject({ status: 401 });
  });

  test('is refused once the person is erased', async () => {
    const { hr, employee } = await server.seedTeam();
    await deactivateAndErase(hr, employee);
    await expect(reactivateUser(hr, employee)).rejects.toMatchObject({ code: 'privacy_person_erased' });
  });
});
