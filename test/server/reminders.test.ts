import { millisecondsPerDay } from '@parvis/core/rules/dates';
import { describe, expect, test } from 'vitest';
import { submitAdvance } from '../support/advances';
import { createTeamWithCard } from '../support/cards';
import { approveReport, createLine, createSubmittedReport, lineFields } from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
await server.services.jobQueue.stop();

/** Runs the jobs twice at once, as two nodes would. */
async function runJobsAfterDays(team, dayCount: number) {
  server.clock.advanceTime(dayCount * millisecondsPerDay);
  await Promise.all([server.runJobs(team), server.runJobs(team)]);
}

async function listReminders(user) {
  return (await user.call('GET /notifications')).items.filter(({ kind }) => kind.endsWith('_overdue'));
}

async function deliverReminderMail(user) {
  await server.runJobs(user);
  return server.inbox.messages.filter(({ to, text }) => to === user.email && text.includes('Reminder:'));
}

describe('a reviewer', () => {
  async function createTeamWithReport() {
    const team = await server.seedTeam();
    return { ...team, report: await createSubmittedReport(team.employee) };
  }

  test('is not reminded before three days', async () => {
    const team = await createTeamWithReport();
    await runJobsAfterDays(team, 2.9);
    expect(await listReminders(team.manager)).toEqual([]);
  });

  test('is reminded of a report once', async () => {
    const team = await createTeamWithReport();
    await runJobsAfterDays(team, 3);
    await runJobsAfterDays(team, 4);
    expect(await listReminders(team.manager)).toMatchObject([
      { targetType: 'expense_report', targetId: team.report.id },
    ]);
  });

  test('gets the reminder by mail', async () => {
    const team = await createTeamWithReport();
    await runJobsAfterDays(team, 3);
    expect(await deliverReminderMail(team.manager)).toHaveLength(1);
  });

  test('is reminded of a loan', async () => {
    const team = await server.seedTeam();
    const { id } = await submitAdvance(team.employee);
    await runJobsAfterDays(team, 3);
    expect(await listReminders(team.manager)).toMatchObject([
      { targetType: 'advance_request', targetId: id },
    ]);
  });

  test('has three days from the start of their own step', async () => {
    const team = await createTeamWithReport();
    await runJobsAfterDays(team, 3);
    await approveReport(team.manager, team.report);
    await runJobsAfterDays(team, 2);
    expect(await listReminders(team.hr)).toHaveLength(0);
    await runJobsAfterDays(team, 1);
    expect(await listReminders(team.hr)).toHaveLength(1);
  });

  test('who inherits an overdue report is reminded too', async () => {
    const team = await createTeamWithReport();
    await runJobsAfterDays(team, 3);
    await team.hr.call('PATCH /users/:id', {
      params: { id: team.employee.id },
      body: { managerId: team.otherManager.id },
    });
    await server.runJobs(team);
    expect(await listReminders(team.otherManager)).toHaveLength(1);
  });

  test('has no unread reminder once HR has taken the step', async () => {
    const team = await createTeamWithReport();
    await runJobsAfterDays(team, 3);
    await approveReport(team.hr, team.report);
    await server.runJobs(team);
    expect(await listReminders(team.manager)).toMatchObject([{ read: true }]);
  });
});

describe('a cardholder', () => {
  function createTeamOnPurchaseDay() {
    server.clock.setTime(`${lineFields.date}T12:00:00Z`);
    return createTeamWithCard(server);
  }

  test('is not reminded before three days', async () => {
    const team = await createTeamOnPurchaseDay();
    await team.card.makeCharge(10_00);
    await runJobsAfterDays(team, 2);
    expect(await listReminders(team.employee)).toEqual([]);
  });

  test('is reminded of a charge once', async () => {
    const team = await createTeamOnPurchaseDay();
    const { id } = await team.card.makeCharge(10_00);
    await runJobsAfterDays(team, 3);
    await runJobsAfterDays(team, 4);
    expect(await listReminders(team.employee)).toMatchObject([
      { targetType: 'card_transaction', targetId: id },
    ]);
  });

  test('gets one mail for several charges', async () => {
    const team = await createTeamOnPurchaseDay();
    await team.card.makeCharge(10_00);
    await team.card.makeCharge(12_00);
    await runJobsAfterDays(team, 3);
    expect(await deliverReminderMail(team.employee)).toMatchObject([
      { subject: 'Reminder: 2 card payments still need an expense' },
    ]);
  });

  test('is not reminded of a linked, reversed or declined charge', async () => {
    const team = await createTeamOnPurchaseDay();
    const { employee, card } = team;
    await createLine(employee, { cardTransactionId: (await card.makeCharge(10_00)).id });
    await card.reverseCharge(await card.makeCharge(12_00));
    await card.makeCharge(9_000_00);
    await runJobsAfterDays(team, 3);
    expect(await listReminders(employee)).toEqual([]);
  });

  test('has three days from the import of a statement', async () => {
    const team = await createTeamOnPurchaseDay();
    await team.card.importStatement([{ date: '2025-10-01' }]);
    await runJobsAfterDays(team, 2);
    expect(await listReminders(team.employee)).toHaveLength(0);
    await runJobsAfterDays(team, 1);
    expect(await listReminders(team.employee)).toHaveLength(1);
  });
});
