import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

function updateUser(hr, { id }, body) {
  return hr.call('PATCH /users/:id', { params: { id }, body });
}

test('an employee who is given a direct report becomes a manager', async () => {
  const { hr, employee, colleague } = await server.seedTeam();
  await updateUser(hr, colleague, { managerId: employee.id });
  expect((await employee.call('GET /me')).role).toBe('manager');
});

test('an HR manager who is given a direct report stays HR', async () => {
  const { hr, employee } = await server.seedTeam();
  await updateUser(hr, employee, { managerId: hr.id });
  expect((await hr.call('GET /me')).role).toBe('hr');
});

test('a manager cycle is rejected with its names', async () => {
  const { hr, employee, manager } = await server.seedTeam();
  await expect(updateUser(hr, manager, { managerId: employee.id })).rejects.toThrow(
    'Max Keller → Emma Laurent → Max Keller',
  );
});

test('concurrent changes cannot form a manager cycle', async () => {
  const { hr, manager, otherManager } = await server.seedTeam();
  const results = await Promise.allSettled([
    updateUser(hr, manager, { managerId: otherManager.id }),
    updateUser(hr, otherManager, { managerId: manager.id }),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('the last HR manager cannot be demoted', async () => {
  const { hr } = await server.seedTeam();
  await expect(updateUser(hr, hr, { role: 'manager' })).rejects.toMatchObject({ code: 'last_hr_manager' });
});

test('the last HR manager cannot be deactivated', async () => {
  const { hr } = await server.seedTeam();
  await expect(hr.call('POST /users/:id/deactivate', { params: { id: hr.id } })).rejects.toMatchObject({
    code: 'last_hr_manager',
  });
});

test('an address outside the company’s domain is rejected', async () => {
  const { addUser } = await server.seedTeam();
  await expect(addUser('Pia Berg', { email: 'pia@other.example' })).rejects.toMatchObject({
    code: 'email_outside_domain',
  });
});

test('a salary is visible only to its owner and HR', async () => {
  const { hr, employee, manager, colleague } = await server.seedTeam();
  await updateUser(hr, employee, { monthlyNetSalaryCents: 2500_00 });
  const views = await Promise.all(
    [employee, hr, manager, colleague].map((viewer) =>
      viewer.call('GET /users/:id', { params: { id: employee.id } }),
    ),
  );
  expect(views.map((view) => view.monthlyNetSalaryCents)).toEqual([2500_00, 2500_00, undefined, undefined]);
});

test('the directory search ignores case and accents', async () => {
  const { employee, addUser } = await server.seedTeam();
  await addUser('Zoé Łukasiewicz');
  const { items } = await employee.call('GET /users', { query: { q: 'lukas ZOE' } });
  expect(items.map(({ name }) => name)).toEqual(['Zoé Łukasiewicz']);
});

test('the directory search treats wildcards as text', async () => {
  const { employee } = await server.seedTeam();
  expect((await employee.call('GET /users', { query: { q: '%' } })).items).toEqual([]);
});

test('a manager with direct reports cannot become an employee', async () => {
  const { hr, manager } = await server.seedTeam();
  await expect(updateUser(hr, manager, { role: 'employee' })).rejects.toMatchObject({
    code: 'manager_has_reports',
  });
});

test('a person cannot be their own manager', async () => {
  const { hr, employee } = await server.seedTeam();
  await expect(updateUser(hr, employee, { managerId: employee.id })).rejects.toMatchObject({
    code: 'manager_cycle',
  });
});

test('an unknown manager is a 404', async () => {
  const { hr, employee } = await server.seedTeam();
  await expect(updateUser(hr, employee, { managerId: crypto.randomUUID() })).rejects.toMatchObject({
    status: 404,
  });
});

test('two people cannot share an employee number', async () => {
  const { hr, employee, colleague } = await server.seedTeam();
  await updateUser(hr, employee, { employeeNumber: 'A12' });
  await expect(updateUser(hr, colleague, { employeeNumber: 'A12' })).rejects.toMatchObject({
    code: 'employee_number_taken',
  });
});

test('HR finds a person by employee number', async () => {
  const { hr, employee } = await server.seedTeam();
  await updateUser(hr, employee, { employeeNumber: 'X12' });
  expect((await hr.call('GET /staff', { query: { q: 'X12' } })).items).toMatchObject([{ id: employee.id }]);
});

test('the filter for people who left lists only them', async () => {
  const { hr, employee } = await server.seedTeam();
  await hr.call('POST /users/:id/deactivate', { params: { id: employee.id } });
  expect((await hr.call('GET /staff', { query: { filter: 'left' } })).items).toMatchObject([
    { id: employee.id },
  ]);
});
