import { titleByExportSection } from '@parvis/core/messages/dataExport';
import { fieldCatalog } from '@parvis/core/messages/fieldLabels';
import { sqlBySection } from '@parvis/server/modules/privacy/exportSections';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createPaidAdvance, setSalary, submitAdvance, approveAdvance } from '../support/advances';
import { createGroup, sendMessage } from '../support/chat';
import { createApprovedReport, createLine, uploadPhoto } from '../support/expenses';
import { downloadExport } from '../support/leavers';
import { createConfirmedRun, createPayoutTeam, ibans } from '../support/payouts';
import { createContribution, createPool } from '../support/pools';
import { startSuiteServer } from '../support/suiteServer';
import { createOpenSurvey, questionByKind, submitAnswers } from '../support/surveys';

const server = await startSuiteServer();

const sectionByTable = {
  approval_steps: 'approvalSteps',
  approvals: 'expenseReports',
  audit_entries: 'auditEntries',
  bank_details: 'bankDetails',
  benefits: 'benefits',
  card_ledger_entries: 'cardTopUps',
  cards: 'cards',
  contributions: 'contributions',
  deal_reports: 'dealReports',
  deals: 'deals',
  event_registrations: 'eventRegistrations',
  expense_lines: 'expenseLines',
  files: 'files',
  group_members: 'groups',
  groups: 'groups',
  message_reports: 'messageReports',
  messages: 'messages',
  notifications: 'notifications',
  org_units: 'headedUnits',
  payout_payees: 'payouts',
  pools: 'pools',
  post_comments: 'comments',
  post_opinions: 'opinions',
  post_reactions: 'reactions',
  posts: 'posts',
  receipt_readings: 'receiptReadings',
  ride_requests: 'rideRequests',
  rides: 'rides',
  sessions: 'sessions',
  survey_answers: 'surveyAnswers',
  survey_participants: 'surveys',
  unfiled_receipts: 'unfiledReceipts',
  users: 'profile',
};

const reasonByOmittedTable = {
  benefit_grants: 'Each recipient’s share is a row of benefits',
  company_pages: 'Company content that names only the HR manager who created it',
  events: 'Company content that names only the HR manager who created it',
  payout_runs: 'Totals over many people; each person’s share is a row of payout_payees',
  surveys: 'Company content that names only the HR manager who created it',
};

test('every table that references users is exported or deliberately left out', async () => {
  const rows = await server.runSql(
    await server.seedTeam(),
    `select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`,
  );
  expect(rows.map(({ name }) => name).sort()).toEqual(
    Object.keys({ ...sectionByTable, ...reasonByOmittedTable }).sort(),
  );
});

test('the section declared for a table reads that table', () => {
  const unreadTables = Object.entries(sectionByTable).filter(
    ([table, section]) => !(sqlBySection[section]?.includes(table) ?? section in titleByExportSection),
  );
  expect(unreadTables).toEqual([]);
});

test('the export holds every section', async () => {
  const { employee } = await server.seedTeam();
  expect(Object.keys((await downloadExport(employee)).data)).toEqual(
    expect.arrayContaining(Object.keys(titleByExportSection)),
  );
});

test('every exported column has a label', async () => {
  const team = await server.seedTeam();
  const fields = [];
  for (const sqlText of Object.values(sqlBySection)) {
    // The outer join yields one row even when the section is empty.
    const [row] = await server.runSql(
      team,
      `select section.* from (select) as one left join (${sqlText}) as section on true`,
      [team.employee.id],
    );
    fields.push(...Object.keys(row));
  }
  expect(fields.filter((field) => !(field in fieldCatalog))).toEqual([]);
});

test('the export holds the person’s salary, loan and instalments', async () => {
  const team = await server.seedTeam();
  await setSalary(team.hr, team.employee, 2000_00);
  await createPaidAdvance(team, { amountCents: 100_00, months: 2 });
  expect((await downloadExport(team.employee)).data).toMatchObject({
    profile: [{ name: 'Emma Laurent', monthlyNetSalaryCents: 2000_00 }],
    advanceRequests: [{ kind: 'loan', status: 'paid', reason: 'Rental deposit' }],
    instalments: [{ amountCents: 50_00 }, { amountCents: 50_00 }],
  });
});

test('the export holds the person’s bank details and only their share of a payout run', async () => {
  const team = await createPayoutTeam(server);
  await createApprovedReport(team, [{ amountCents: 12_00 }]);
  await createApprovedReport(team.colleagueTeam, [{ amountCents: 20_00 }]);
  await createConfirmedRun(team.hr);
  expect((await downloadExport(team.employee)).data).toMatchObject({
    bankDetails: [{ iban: ibans.french }],
    payouts: [{ transferCents: 12_00, payrollCents: 0, status: 'confirmed' }],
  });
});

test('the export holds each mileage trip', async () => {
  const { hr, employee } = await server.seedTeam();
  await hr.call('PATCH /company', { body: { mileageRate: '0.5' } });
  await createLine(employee, { trip: { origin: 'Lyon', destination: 'Grenoble', distanceKm: '112.5' } });
  expect((await downloadExport(employee)).data.trips).toMatchObject([
    { destLabel: 'Grenoble', distanceKm: '112.5' },
  ]);
});

test('an expense links to its receipt inside the archive', async () => {
  const { employee } = await server.seedTeam();
  await createLine(employee, { receiptId: await uploadPhoto(employee) });
  const { data, entries } = await downloadExport(employee);
  expect(entries[data.expenseLines[0].file].length).toBeGreaterThan(0);
});

test('the page words labels, amounts and enums in the caller’s language', async () => {
  const { employee } = await server.seedTeam();
  await createLine(employee, { amountCents: 1250, currency: 'JPY' });
  const { html } = await downloadExport(employee, 'fr');
  expect(html).toContain('<th>Catégorie</th><td>Repas</td>');
  expect(html).toMatch(/<th>Montant<\/th><td>1\s250\sJPY<\/td>/);
});

test('the page escapes what was typed', async () => {
  const { employee } = await server.seedTeam();
  await createLine(employee, { merchant: '<b>Bar</b>' });
  expect((await downloadExport(employee)).html).toContain('&#60;b&#62;Bar');
});

test('a conversation is exported without the other members’ messages or names', async () => {
  const { employee, colleague } = await server.seedTeam();
  const group = await createGroup(colleague, [employee]);
  await sendMessage(colleague, group, { body: 'Question' });
  await sendMessage(employee, group, { body: 'Reply' });
  const { data, json } = await downloadExport(employee);
  expect(data.messages).toMatchObject([{ text: 'Reply' }]);
  expect(json).not.toContain(colleague.name);
});

test('a reviewer’s export holds nothing about the people they decided on', async () => {
  const { hr, manager, employee } = await server.seedTeam();
  await setSalary(hr, employee, 2345_67);
  await approveAdvance(hr, await approveAdvance(manager, await submitAdvance(employee)));
  expect((await downloadExport(hr)).json).not.toMatch(/Emma|Rental deposit|234567|2,345/);
});

test('a pool that is hidden from the person stays hidden', async () => {
  const { employee, colleague, manager } = await server.seedTeam();
  await createContribution(
    manager,
    await createPool(colleague, { title: 'Surprise', recipientId: employee.id, hidden: true }),
  );
  expect((await downloadExport(employee)).json).not.toContain('Surprise');
});

test('named answers are exported, and anonymous ones are not', async () => {
  const { hr, employee } = await server.seedTeam();
  const questions = [questionByKind.text];
  await submitAnswers(employee, await createOpenSurvey(hr, { anonymous: false, questions }), ['Named']);
  await submitAnswers(employee, await createOpenSurvey(hr, { anonymous: true, questions }), ['Secret']);
  expect((await downloadExport(employee)).data.surveyAnswers).toMatchObject([{ answer: 'Named' }]);
});

test('files past 25 MB go to a second archive', async () => {
  const team = await server.seedTeam();
  const { employee } = team;
  await server.runSql(
    team,
    `insert into files (user_id, kind, content_type, page_count, bytes, created_at)
    select $1, 'image', 'image/jpeg', 1, repeat('x', 14000000)::bytea, now() from generate_series(1, 3)`,
    [employee.id],
  );
  expect(await employee.call('GET /me/export/parts')).toEqual({ partCount: 2 });
  expect(Object.keys(unzipSync(await employee.call('GET /me/export', { query: { part: 2 } })))).toHaveLength(
    1,
  );
});

test('a part past the last one is a 404', async () => {
  const { employee } = await server.seedTeam();
  await expect(employee.call('GET /me/export', { query: { part: 2 } })).rejects.toMatchObject({
    status: 404,
  });
});
