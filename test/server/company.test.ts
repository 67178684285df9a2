import { syncDepartmentUnits } from '@parvis/server/modules/company/departments';
import { createCompanyScope } from '@parvis/server/platform/scopes';
import { describe, expect, test } from 'vitest';
import { createCompanyPage, createUnit, pageFields } from '../support/company';
import { countQueries } from '../support/queryCount';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
// Its statements would be included in the query counts.
await server.services.jobQueue.stop();

async function listUnits(viewer, query = {}) {
  return (await viewer.call('GET /org-units', { query })).items;
}

function updateUnit(hr, { id }, body) {
  return hr.call('PATCH /org-units/:id', { params: { id }, body });
}

function deleteUnit(hr, { id }) {
  return hr.call('DELETE /org-units/:id', { params: { id } });
}

async function listMemberNames(viewer, { id }) {
  return (await viewer.call('GET /org-units/:id/members', { params: { id } })).items.map(({ name }) => name);
}

function deactivateUser(hr, { id }) {
  return hr.call('POST /users/:id/deactivate', { params: { id } });
}

function syncUnits({ companyId }) {
  return createCompanyScope(server.services, companyId).transact(syncDepartmentUnits);
}

describe('reporting lines', () => {
  test('start from the top for someone with no reports', async () => {
    const { employee } = await server.seedTeam();
    expect((await employee.call('GET /reporting-lines')).items).toMatchObject([
      { name: 'Hanna Reyes', reportCount: 0 },
      { name: 'Max Keller', reportCount: 1 },
      { name: 'Olga Novak', reportCount: 1 },
    ]);
  });

  test('put the report of a deactivated manager at the top', async () => {
    const { hr, manager } = await server.seedTeam();
    await deactivateUser(hr, manager);
    expect((await hr.call('GET /reporting-lines')).items.map(({ name }) => name)).toEqual([
      'Emma Laurent',
      'Hanna Reyes',
      'Olga Novak',
    ]);
  });
});

describe('a unit', () => {
  test('keeps its members when it is renamed', async () => {
    const { hr } = await server.seedTeam();
    const unit = await updateUnit(hr, await createUnit(hr, 'Sales'), { name: 'Revenue' });
    expect(await listMemberNames(hr, unit)).toEqual(['Emma Laurent']);
  });

  test('omits a deactivated user as member and as head', async () => {
    const { hr, employee } = await server.seedTeam();
    await createUnit(hr, 'Sales', { headUserId: employee.id });
    await deactivateUser(hr, employee);
    expect(await listUnits(hr)).toMatchObject([{ memberCount: 0, head: null }]);
  });

  test('cannot move under its own descendant', async () => {
    const { hr } = await server.seedTeam();
    const root = await createUnit(hr, 'Sales');
    const child = await createUnit(hr, 'Export', { parentId: root.id });
    const grandchild = await createUnit(hr, 'Asia', { parentId: child.id });
    await expect(updateUnit(hr, root, { parentId: grandchild.id })).rejects.toMatchObject({
      code: 'unit_cycle',
    });
  });

  test('forms no cycle when two moves run concurrently', async () => {
    const { hr } = await server.seedTeam();
    const sales = await createUnit(hr, 'Sales');
    const design = await createUnit(hr, 'Design');
    await Promise.allSettled([
      updateUnit(hr, sales, { parentId: design.id }),
      updateUnit(hr, design, { parentId: sales.id }),
    ]);
    expect(await listUnits(hr, { topLevel: 'true' })).toHaveLength(1);
  });

  test('cannot take another unit’s name', async () => {
    const { hr } = await server.seedTeam();
    await createUnit(hr, 'Qualité');
    await expect(createUnit(hr, 'QUALITE')).rejects.toMatchObject({ code: 'unit_name_taken' });
  });

  test('passes its children to its parent when it is deleted', async () => {
    const { hr } = await server.seedTeam();
    const root = await createUnit(hr, 'Sales');
    const child = await createUnit(hr, 'Export', { parentId: root.id });
    await createUnit(hr, 'Asia', { parentId: child.id });
    await deleteUnit(hr, child);
    expect(await listUnits(hr, { parentId: root.id })).toMatchObject([{ name: 'Asia' }]);
  });

  test('regains its members when it is deleted and added again', async () => {
    const { hr } = await server.seedTeam();
    await deleteUnit(hr, await createUnit(hr, 'Sales'));
    expect(await listMemberNames(hr, await createUnit(hr, 'Sales'))).toEqual(['Emma Laurent']);
  });
});

describe('syncDepartmentUnits', () => {
  test('derives each head and parent from the reporting lines', async () => {
    const team = await server.seedTeam();
    const director = await team.addUser('Zoe Adler', { department: 'Board' });
    const lead = await team.addUser('Yann Roy', { department: 'Workshop', managerId: director.id });
    await team.addUser('Abel Fox', { department: 'Workshop', managerId: lead.id });
    await team.addUser('Aaron Unassigned', { department: 'Workshop' });
    await syncUnits(team);
    expect(await listUnits(team.hr, { q: 'Workshop' })).toMatchObject([
      { headUserId: lead.id, parentName: 'Board', memberCount: 3 },
    ]);
  });

  test('forms no cycle when two departments manage each other’s members', async () => {
    const team = await server.seedTeam();
    const designer = await team.addUser('Dana Ito', { department: 'Design', managerId: team.employee.id });
    await team.addUser('Sam Cole', { department: 'Sales', managerId: designer.id });
    await syncUnits(team);
    expect(await listUnits(team.hr)).toMatchObject([
      { name: 'Design', parentName: 'Sales' },
      { name: 'Sales', parentId: null },
    ]);
  });

  test('gives spellings of one department one unit', async () => {
    const team = await server.seedTeam();
    await team.addUser('Sam Cole', { department: 'SALES' });
    await syncUnits(team);
    expect(await listUnits(team.hr, { q: 'sales' })).toMatchObject([{ memberCount: 2 }]);
  });

  test('does not undo HR’s edits or deletions', async () => {
    const team = await server.seedTeam();
    await syncUnits(team);
    const [design, sales] = await listUnits(team.hr);
    await deleteUnit(team.hr, design);
    const editedUnit = await updateUnit(team.hr, sales, { name: 'Revenue', headUserId: team.manager.id });
    await syncUnits(team);
    expect(await listUnits(team.hr)).toEqual([editedUnit]);
  });

  test('sends as many queries for 200 departments as for two', async () => {
    const team = await server.seedTeam();
    const expectedCount = await countQueries(() => syncUnits(team));
    await server.runSql(
      team,
      `insert into users (name, email, search_text, department) select n, n, n, 'Unit ' || n from generate_series(1, 200) as n`,
    );
    expect(await countQueries(() => syncUnits(team))).toBe(expectedCount);
  });
});

describe('pages', () => {
  test('are listed by title, ignoring accents', async () => {
    const { hr, employee } = await server.seedTeam();
    for (const title of ['Values', 'Équipe', 'Budget']) await createCompanyPage(hr, { title });
    expect((await employee.call('GET /pages')).items.map(({ title }) => title)).toEqual([
      'Budget',
      'Équipe',
      'Values',
    ]);
  });

  test('keep the fields that an edit omits', async () => {
    const { hr } = await server.seedTeam();
    const { id } = await createCompanyPage(hr);
    expect(await hr.call('PATCH /pages/:id', { params: { id }, body: { body: 'Edited' } })).toMatchObject({
      ...pageFields,
      body: 'Edited',
    });
  });
});
