import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { importFile, previewFile } from '../support/imports';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

async function findPerson({ hr }, q) {
  return (await hr.call('GET /staff', { query: { q } })).items[0];
}

async function listErrors(team, lines) {
  return (await previewFile(team, 'people', lines)).errors;
}

function createRows(
  domain,
  header = 'Full name|E-mail|Department|Manager|Monthly net salary',
  salary = '2345.50',
) {
  return [
    header.split('|'),
    ['Zoé Lefèvre', `zoe@${domain}`, 'Comptabilité', `rene@${domain}`, salary],
    ['René Müller', `rene@${domain}`, 'Direction générale', '', ''],
  ];
}

function toCsv(rows, delimiter, encoding = 'utf8') {
  return iconv.encode(rows.map((cells) => cells.join(delimiter)).join('\r\n'), encoding);
}

test.each([
  ['commas', (domain) => toCsv(createRows(domain), ',')],
  ['semicolons and a decimal comma', (domain) => toCsv(createRows(domain, undefined, '2 345,50 €'), ';')],
  ['tabs in UTF-16', (domain) => toCsv(createRows(domain), '\t', 'utf16')],
  ['Windows-1252', (domain) => toCsv(createRows(domain), ';', 'windows-1252')],
  [
    'French headers',
    (domain) => toCsv(createRows(domain, 'Nom|Courriel|Service|Responsable|Salaire net (€)'), ';'),
  ],
  [
    'German headers',
    (domain) => toCsv(createRows(domain, 'Name|E-Mail-Adresse|Abteilung|Vorgesetzte/r|Nettogehalt'), ';'),
  ],
  [
    'upper-case headers',
    (domain) => toCsv(createRows(domain, 'NAME|EMAIL|DEPARTMENT|MANAGER_EMAIL|NET SALARY'), ','),
  ],
  [
    'a title, empty rows and a total',
    (domain) =>
      toCsv([['Staff, January'], [], ...createRows(domain), ['', ''], ['Total', '', '', '', '2345.50']], ';'),
  ],
  ['XLSX', (domain) => writeExcelFile(createRows(domain, undefined, 2345.5)).toBuffer()],
])('a directory saved with %s gives the same people', async (_name, createFile) => {
  const team = await server.seedTeam();
  await importFile(team, 'people', await createFile(team.domain));
  expect(await findPerson(team, 'zoe')).toMatchObject({
    name: 'Zoé Lefèvre',
    department: 'Comptabilité',
    managerName: 'René Müller',
    monthlyNetSalaryCents: 2345_50,
  });
});

test('Nom beside Prénom is the last name', async () => {
  const team = await server.seedTeam();
  await importFile(team, 'people', ['Nom;Prénom;E-mail', 'Berg;Pia;pia@']);
  expect((await findPerson(team, 'pia')).name).toBe('Pia Berg');
});

test.each(['TOM@', '0042', '42', '"WEBER, Tom"'])('a manager can be named as %s', async (reference) => {
  const team = await server.seedTeam();
  await importFile(team, 'people', [
    'Employee number,Name,Email,Manager',
    `0041,Pia Berg,pia@,${reference}`,
    '0042,Tom Weber,tom@,',
  ]);
  expect((await findPerson(team, 'pia')).managerName).toBe('Tom Weber');
});

test('a manager’s name that two people share is a row error', async () => {
  const errors = await listErrors(await server.seedTeam(), [
    'Name,Email,Manager',
    'Max Keller,max2@,',
    'Pia Berg,pia@,Max Keller',
  ]);
  expect(errors).toMatchObject([{ row: 3, column: 'Manager', code: 'import_person_ambiguous' }]);
});

const managedPeople = [
  'Name,Email,Role,Manager,Department',
  'Pia Berg,pia@,Employee,tom@,Legal',
  'Tom Weber,tom@,Employee,,Legal',
];

test('an imported employee who has a report becomes a manager', async () => {
  const team = await server.seedTeam();
  await importFile(team, 'people', managedPeople);
  expect((await findPerson(team, 'tom')).role).toBe('manager');
});

test('importing a file again changes nothing', async () => {
  const team = await server.seedTeam();
  await importFile(team, 'people', managedPeople);
  expect((await importFile(team, 'people', managedPeople)).counts).toMatchObject({
    created: 0,
    changed: 0,
    unchanged: 2,
  });
});

test('a preview changes nothing', async () => {
  const team = await server.seedTeam();
  await previewFile(team, 'people', managedPeople);
  expect(await findPerson(team, 'pia')).toBeUndefined();
});

test('people who are left out stay active', async () => {
  const team = await server.seedTeam();
  await importFile(team, 'people', managedPeople);
  expect((await findPerson(team, 'emma')).active).toBe(true);
});

test('departments become org units', async () => {
  const team = await server.seedTeam();
  await importFile(team, 'people', managedPeople);
  expect(await server.runSql(team, 'select name from org_units')).toContainEqual({ name: 'Legal' });
});

test('an empty cell keeps the stored value', async () => {
  const team = await server.seedTeam();
  const { rows } = await importFile(team, 'people', [
    'Email,First name,Last name,Department,Manager,Net salary',
    `${team.employee.email},Emma,,,,2100`,
  ]);
  expect(rows[0].changes).toEqual([{ field: 'salary', from: null, to: 2100_00 }]);
});

test('a person is matched on the employee number before the address', async () => {
  const team = await server.seedTeam();
  const { id } = await team.addUser('Pia Berg', { employeeNumber: 'A7' });
  await importFile(team, 'people', ['Employee number,Name,Email', 'A7,Pia Weber,pia.weber@']);
  expect(await findPerson(team, 'pia')).toMatchObject({ id, email: `pia.weber@${team.domain}` });
});

test('an employee number cannot hand an account to another person', async () => {
  const team = await server.seedTeam();
  await team.addUser('Pia Berg', { employeeNumber: '1' });
  expect(await listErrors(team, ['ID,Name,Email', '1,Tom Weber,tom@'])).toMatchObject([
    { code: 'import_number_of_other_person' },
  ]);
});

test('one refused row applies nothing', async () => {
  const team = await server.seedTeam();
  await expect(
    importFile(team, 'people', ['Name,Email', 'Pia Berg,pia@', 'Tom Weber,tom@other.example']),
  ).rejects.toThrow(`Row 3, Email “tom@other.example”: The address must end in @${team.domain}`);
  expect(await findPerson(team, 'pia')).toBeUndefined();
});

test('a manager cycle is a row error that names it', async () => {
  const [error] = await listErrors(await server.seedTeam(), [
    'Name,Email,Manager',
    'Pia Berg,pia@,tom@',
    'Tom Weber,tom@,pia@',
  ]);
  expect(error).toMatchObject({
    row: 2,
    column: 'Manager',
    message: expect.stringContaining('Pia Berg → Tom Weber → Pia Berg'),
  });
});

test('an import cannot demote the last HR manager', async () => {
  const team = await server.seedTeam();
  expect(await listErrors(team, ['Email,Role', `${team.hr.email},employee`])).toMatchObject([
    { row: 2, code: 'last_hr_manager' },
  ]);
});

test.each([
  ['import_duplicate_row', ['Name,Email', 'Pia Berg,pia@', 'Pia Berg,PIA@']],
  ['import_email_column_missing', ['Employee number,Name', '12,Pia Berg']],
  ['import_extra_cells', ['Name,Email,Net salary', 'Pia Berg,pia@,2100,50']],
  ['import_currency_mismatch', ['Name,Email,Net salary', 'Pia Berg,pia@,2100 CHF']],
  ['import_amount_negative', ['Name,Email,Net salary', 'Pia Berg,pia@,-2100']],
  ['import_formula_error', ['Name,Email,Department', 'Pia Berg,pia@,#REF!']],
])('an invalid row is refused with %s', async (code, lines) => {
  expect(await listErrors(await server.seedTeam(), lines)).toMatchObject([{ code }]);
});

test('job titles and gross salaries are not mapped', async () => {
  const { mapping } = await previewFile(await server.seedTeam(), 'people', [
    'Name,Email,Role,Gross salary',
    'Pia Berg,pia@,Welder,3000',
  ]);
  expect(mapping).toEqual({ name: 0, email: 1 });
});

test('an imported change to one’s own salary is audited', async () => {
  const team = await server.seedTeam();
  await importFile(team, 'people', ['Email,Net salary', `${team.hr.email},9000`]);
  expect(await server.runSql(team, 'select action from audit_entries where actor_id = user_id')).toEqual([
    { action: 'salary_changed' },
  ]);
});

test('a chain of managers that spans several batches imports whole', async () => {
  const team = await server.seedTeam();
  const lines = Array.from({ length: 2500 }, (_item, index) => `Person ${index},p${index}@,p${index + 1}@`);
  const { counts } = await importFile(team, 'people', ['Name,Email,Manager', ...lines, 'Chief,p2500@,']);
  expect(counts.created).toBe(2501);
});
