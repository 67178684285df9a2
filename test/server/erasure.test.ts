import { millisecondsPerDay } from '@parvis/core/rules/dates';
import { expect, test } from 'vitest';
import { createPaidAdvance } from '../support/advances';
import { createGroup, getGroup, listMessages, reportMessage, sendMessage } from '../support/chat';
import { createDeal } from '../support/deals';
import { createApprovedReport, createSubmittedReport, getReport, uploadPhoto } from '../support/expenses';
import {
  deactivateAndErase,
  eraseUser,
  getStaffMember,
  listAuditEntries,
  listNotifications,
  updateUser,
} from '../support/leavers';
import { createComment, createPost, getPost, setOpinion } from '../support/news';
import { createPayoutTeam, ibans } from '../support/payouts';
import { createContribution, createPool, getPool } from '../support/pools';
import { acceptRequest, createRide, requestSeat } from '../support/rides';
import { startSuiteServer } from '../support/suiteServer';
import { createOpenSurvey, getResults, questionByKind, submitAnswers } from '../support/surveys';
import type { Team } from '../support/testServer';

const server = await startSuiteServer();

/** Returns the names of the tables in which some row of the company contains `text`. */
async function listTablesContaining(team: Team, text: string) {
  const tables = await server.runSql(
    team,
    `select tablename from pg_tables where rowsecurity and schemaname = current_schema`,
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const rows = await server.runSql(team, `select 1 from ${tablename} as item where item::text ilike $1`, [
      `%${text}%`,
    ]);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

test('an active person cannot be erased', async () => {
  const { hr, employee } = await server.seedTeam();
  await expect(eraseUser(hr, employee)).rejects.toMatchObject({ code: 'privacy_person_active' });
});

test.each([
  ['an unpaid report', createApprovedReport],
  ['an unrecovered loan', createPaidAdvance],
])('a leaver with %s cannot be erased', async (_label, createDebt) => {
  const team = await server.seedTeam();
  await createDebt(team);
  await expect(deactivateAndErase(team.hr, team.employee)).rejects.toMatchObject({
    code: 'privacy_money_owed',
  });
});

test('the profile is emptied', async () => {
  const { hr, employee } = await server.seedTeam();
  await updateUser(hr, employee, {
    phone: '+33612345678',
    monthlyNetSalaryCents: 2000_00,
    employeeNumber: 'E7',
  });
  await employee.call('PATCH /me', { body: { photoId: await uploadPhoto(employee) } });
  await deactivateAndErase(hr, employee);
  expect(await getStaffMember(hr, employee)).toMatchObject({
    name: 'Former employee',
    phone: null,
    photoUrl: null,
    monthlyNetSalaryCents: null,
    employeeNumber: null,
    department: '',
  });
});

test('an erased profile cannot be edited', async () => {
  const { hr, employee } = await server.seedTeam();
  await deactivateAndErase(hr, employee);
  await expect(updateUser(hr, employee, { email: employee.email })).rejects.toMatchObject({
    code: 'privacy_person_erased',
  });
});

test('no table keeps the person’s name, address or words', async () => {
  const team = await server.seedTeam();
  const { hr, colleague, domain } = team;
  const marker = 'zebulon';
  const leaver = await team.addUser('Zebulon Roy', { email: `${marker}@${domain}` });
  await server.anonymous.call('POST /auth/code', { body: { email: leaver.email } });
  const post = await createPost(hr, { type: 'product' });
  await createComment(leaver, post, { text: marker });
  await setOpinion(leaver, post, 4, marker);
  await submitAnswers(
    leaver,
    await createOpenSurvey(hr, { anonymous: false, questions: [questionByKind.text] }),
    [marker],
  );
  const group = await createGroup(leaver, [colleague]);
  await sendMessage(leaver, group, { body: marker });
  await reportMessage(leaver, await sendMessage(colleague, group), marker);
  await createDeal(leaver, { title: marker });
  await requestSeat(colleague, await createRide(leaver, { destLabel: marker }));
  await requestSeat(leaver, await createRide(colleague));
  await createPool(leaver, { description: marker, paymentInstructions: marker });
  await createContribution(leaver, await createPool(colleague), { message: marker });
  expect(await listTablesContaining(team, marker)).toEqual(
    expect.arrayContaining(['messages', 'notifications', 'sign_in_codes']),
  );

  await deactivateAndErase(hr, leaver);
  expect(await listTablesContaining(team, marker)).toEqual([]);
});

test('the bank details are deleted', async () => {
  const team = await createPayoutTeam(server);
  await deactivateAndErase(team.hr, team.employee);
  expect(await listTablesContaining(team, ibans.french)).toEqual([]);
});

test('photos and chat media are deleted at once', async () => {
  const team = await server.seedTeam();
  const { hr, employee, colleague } = team;
  await employee.call('PATCH /me', { body: { photoId: await uploadPhoto(employee) } });
  await createDeal(employee, { photoId: await uploadPhoto(employee) });
  await sendMessage(employee, await createGroup(employee, [colleague]), {
    kind: 'image',
    mediaId: await uploadPhoto(employee),
  });
  await deactivateAndErase(hr, employee);
  expect(await server.runSql(team, 'select id from files')).toEqual([]);
});

test('every table that attaches files is either detached or kept by the erasure', async () => {
  const rows = await server.runSql(
    await server.seedTeam(),
    `select conrelid::regclass::text as name from pg_constraint where confrelid = 'files'::regclass and confdeltype <> 'c' order by 1`,
  );
  expect(rows.map(({ name }) => name)).toEqual([
    'deals',
    'expense_lines',
    'messages',
    'posts',
    'unfiled_receipts',
    'users',
  ]);
});

test('a reimbursed report stays, with its receipt', async () => {
  const team = await server.seedTeam();
  const { hr, employee } = team;
  const { id } = await createApprovedReport(team, [
    { amountCents: 40_00, receiptId: await uploadPhoto(employee) },
  ]);
  await hr.call('POST /expense-reports/:id/reimburse', { params: { id } });
  await deactivateAndErase(hr, employee);
  const report = await getReport(hr, { id });
  expect(report).toMatchObject({ totalCents: 40_00, owner: { name: 'Former employee' } });
  expect((await hr.fetchPath(report.lines[0].receiptUrl)).status).toBe(200);
});

test('a post’s counts return to what they were without the person', async () => {
  const { hr, employee, colleague } = await server.seedTeam();
  const post = await createPost(hr, { type: 'product' });
  await createComment(colleague, post);
  await setOpinion(colleague, post, 5);
  const expectedPost = await getPost(hr, post);
  await createComment(employee, post);
  await createComment(employee, post);
  await setOpinion(employee, post, 1);
  await employee.call('PUT /posts/:id/reaction', { params: post, body: { kind: 'love' } });
  await deactivateAndErase(hr, employee);
  expect(await getPost(hr, post)).toEqual(expectedPost);
});

test('a named survey’s results return to what they were without the person', async () => {
  const { hr, employee, colleague } = await server.seedTeam();
  const survey = await createOpenSurvey(hr, { anonymous: false, questions: Object.values(questionByKind) });
  await submitAnswers(colleague, survey, ['Home', ['Bike'], 5, 'Nothing']);
  const expectedResults = await getResults(hr, survey);
  await submitAnswers(employee, survey, ['Office', ['Bike', 'Car'], 1, 'The coffee']);
  await deactivateAndErase(hr, employee);
  expect(await getResults(hr, survey)).toEqual(expectedResults);
});

test('an anonymous survey’s results do not move', async () => {
  const { hr, manager, otherManager, employee, colleague } = await server.seedTeam();
  const survey = await createOpenSurvey(hr);
  for (const user of [hr, manager, otherManager, employee, colleague]) await submitAnswers(user, survey, [3]);
  const expectedResults = await getResults(hr, survey);
  await deactivateAndErase(hr, employee);
  expect(await getResults(hr, survey)).toEqual(expectedResults);
});

test('erased messages keep their sequence and take new revisions', async () => {
  const { hr, employee, colleague } = await server.seedTeam();
  const group = await createGroup(colleague, [employee]);
  for (const sender of [employee, colleague, employee]) await sendMessage(sender, group);
  await deactivateAndErase(hr, employee);
  await sendMessage(colleague, group);
  expect(await listMessages(colleague, group)).toMatchObject([
    { sequence: 4, revision: 6, body: 'Hello' },
    { sequence: 3, revision: 5, body: '' },
    { sequence: 2, revision: 2, body: 'Hello' },
    { sequence: 1, revision: 4, body: '' },
  ]);
});

test('the person no longer counts as a group member', async () => {
  const { hr, employee, colleague } = await server.seedTeam();
  const group = await createGroup(employee, [colleague]);
  await deactivateAndErase(hr, employee);
  expect((await getGroup(colleague, group)).memberCount).toBe(1);
});

test('the reports on an erased message are closed', async () => {
  const team = await server.seedTeam();
  const { hr, employee, colleague } = team;
  await reportMessage(colleague, await sendMessage(employee, await createGroup(employee, [colleague])));
  await deactivateAndErase(hr, employee);
  expect(await server.runSql(team, 'select status from message_reports')).toEqual([{ status: 'removed' }]);
});

test('a past ride no longer counts the person’s seat', async () => {
  const team = await server.seedTeam();
  const { hr, employee, colleague } = team;
  const ride = await createRide(colleague);
  await requestSeat(employee, ride);
  await acceptRequest(colleague, ride, employee);
  server.clock.advanceTime(2 * millisecondsPerDay);
  await deactivateAndErase(hr, employee);
  expect(await server.runSql(team, 'select accepted_count from rides')).toEqual([{ acceptedCount: 0 }]);
});

test('a pool keeps the amount that the person gave', async () => {
  const { hr, employee, colleague } = await server.seedTeam();
  const pool = await createPool(colleague);
  await createContribution(employee, pool, { amountCents: 15_00 });
  await deactivateAndErase(hr, employee);
  expect((await getPool(colleague, pool)).collectedCents).toBe(15_00);
});

test('a colleague with the same name keeps it in notifications', async () => {
  const team = await server.seedTeam();
  const { hr, manager, employee } = team;
  const { id } = await createApprovedReport(team);
  await hr.call('POST /expense-reports/:id/reimburse', { params: { id } });
  await createSubmittedReport(await team.addUser(employee.name, { managerId: manager.id }));
  await deactivateAndErase(hr, employee);
  const notifications = await listNotifications(manager, 'expense_report_to_review');
  expect(notifications.map((item) => JSON.stringify(item).includes(employee.name))).toEqual([true, false]);
});

test('the audit log stops showing the person’s contact details and salary', async () => {
  const { hr, employee, domain } = await server.seedTeam();
  await updateUser(hr, employee, {
    email: `emma@${domain}`,
    phone: '+33612345678',
    monthlyNetSalaryCents: 2345_67,
  });
  await deactivateAndErase(hr, employee);
  expect(JSON.stringify(await listAuditEntries(hr))).not.toMatch(/emma|@|\+336|:234567/i);
});
