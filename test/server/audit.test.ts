import { randomUUID } from 'node:crypto';
import { formatAuditDetails } from '@parvis/core/messages/auditLog';
import { expect, test } from 'vitest';
import { setSalary } from '../support/advances';
import { approveReport, createSubmittedReport } from '../support/expenses';
import { listAuditEntries, updateUser } from '../support/leavers';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

async function formatLatestEntry(hr, language = 'en') {
  const [entry] = await listAuditEntries(hr);
  return formatAuditDetails(entry.details, { language, currency: 'EUR', timeZone: 'Europe/Paris' });
}

test('an entry names its actor and the person concerned', async () => {
  const { hr, employee } = await server.seedTeam();
  await setSalary(hr, employee, 2000_00);
  expect((await listAuditEntries(hr))[0]).toMatchObject({
    action: 'salary_changed',
    actorName: hr.name,
    userName: employee.name,
  });
});

test('a change of salary reads as two amounts', async () => {
  const { hr, employee } = await server.seedTeam();
  await setSalary(hr, employee, 2000_00);
  await setSalary(hr, employee, 2150_50);
  expect(await formatLatestEntry(hr)).toEqual(['Monthly net salary: €2,000.00 → €2,150.50']);
});

test('a change of manager reads as two names', async () => {
  const { hr, employee, otherManager } = await server.seedTeam();
  await updateUser(hr, employee, { managerId: otherManager.id });
  expect(await formatLatestEntry(hr)).toEqual(['Manager: Max Keller → Olga Novak']);
});

test('a change of role reads in French', async () => {
  const { hr, employee } = await server.seedTeam();
  await updateUser(hr, employee, { role: 'hr' });
  expect(await formatLatestEntry(hr, 'fr')).toEqual(['Rôle\u00a0: Salarié → Responsable RH']);
});

test('a decision shows no id', async () => {
  const { hr, manager, employee } = await server.seedTeam();
  await approveReport(manager, await createSubmittedReport(employee));
  expect(await formatLatestEntry(hr)).toEqual(['Subject: Expense report']);
});

test('the kind filter keeps only that kind’s actions', async () => {
  const { hr, employee } = await server.seedTeam();
  await setSalary(hr, employee, 2000_00);
  expect(await listAuditEntries(hr, { kind: 'salaries' })).toMatchObject([{ action: 'salary_changed' }]);
});

test('the person filter matches the actor and the person concerned', async () => {
  const { hr, manager, employee } = await server.seedTeam();
  await approveReport(manager, await createSubmittedReport(employee));
  expect(await listAuditEntries(hr, { userId: manager.id })).toMatchObject([
    { action: 'request_approved' },
    { action: 'role_changed' },
  ]);
});

test('a change to one’s own record is listed once', async () => {
  const { hr } = await server.seedTeam();
  await setSalary(hr, hr, 2000_00);
  expect(await listAuditEntries(hr, { kind: 'salaries', userId: hr.id })).toHaveLength(1);
});

test('the date filters include whole days in the company’s time zone', async () => {
  const { hr, employee } = await server.seedTeam();
  const times = [
    '2026-03-09T22:59:00Z',
    '2026-03-09T23:00:00Z',
    '2026-03-10T22:59:00Z',
    '2026-03-10T23:00:00Z',
  ];
  for (const [index, time] of times.entries()) {
    server.clock.setTime(time);
    await setSalary(hr, employee, index);
  }
  const entries = await listAuditEntries(hr, { from: '2026-03-10', to: '2026-03-10' });
  expect(entries.map(({ details }) => details.to)).toEqual([2, 1]);
});

test('pages neither skip nor repeat entries that share a time', async () => {
  const { hr } = await server.seedTeam();
  const entries = [];
  let cursor;
  do {
    const page = await hr.call('GET /audit-entries', { query: { limit: 1, cursor } });
    entries.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(entries).toEqual(await listAuditEntries(hr));
});

test.each(['abcd', randomUUID()])('an unknown cursor is refused (%#)', async (cursor) => {
  const { hr } = await server.seedTeam();
  await expect(listAuditEntries(hr, { cursor })).rejects.toMatchObject({ code: 'cursor_invalid' });
});
