import { setTimeout } from 'node:timers/promises';
import { importKinds } from '@parvis/core/rules/imports';
import { bytesPerMegabyte } from '@parvis/core/rules/limits';
import { readSpreadsheet } from '@parvis/server/platform/spreadsheets/reader';
import { writeSpreadsheet } from '@parvis/server/platform/spreadsheets/writer';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { importFile, previewFile } from '../support/imports';
import { startSuiteServer } from '../support/suiteServer';
import { openTestSocket } from '../support/testServer';

const server = await startSuiteServer();
const sharedTeam = await server.seedTeam();

describe('rates', () => {
  const dailyFile = ['Date, USD, CZK, CYP, ', '13 April 2026, 1.1680, 24.378, N/A, '];

  test('a file with a column for each currency loads', async () => {
    const team = await server.seedTeam();
    await importFile(team, 'rates', dailyFile);
    expect((await team.hr.call('GET /rates')).items).toEqual([
      { date: '2026-04-13', currency: 'CZK', rate: '24.378' },
      { date: '2026-04-13', currency: 'USD', rate: '1.168' },
    ]);
  });

  test('a workbook with a row for each rate loads', async () => {
    const team = await server.seedTeam();
    const dateCell = { type: Date, value: new Date('2026-04-03'), format: 'mm/dd/yyyy' };
    await importFile(
      team,
      'rates',
      await writeExcelFile([
        ['Date', 'Devise', 'Taux'],
        [dateCell, 'czk', 24.378],
      ]).toBuffer(),
    );
    expect((await team.hr.call('GET /rates')).items).toEqual([
      { date: '2026-04-03', currency: 'CZK', rate: '24.378' },
    ]);
  });

  test('importing rates again changes nothing', async () => {
    const team = await server.seedTeam();
    await importFile(team, 'rates', dailyFile);
    expect((await importFile(team, 'rates', dailyFile)).rows).toMatchObject([{ outcome: 'unchanged' }]);
  });
});

describe('benefit balances', () => {
  test('a later file replaces the balance', async () => {
    const team = await server.seedTeam();
    await importFile(team, 'benefits', ['email,kind,balance', `${team.employee.email},meal_voucher,80`]);
    await importFile(team, 'benefits', ['E-mail;Solde titres-restaurant', `${team.employee.email};152,50`]);
    expect(await server.runSql(team, 'select kind, balance_cents from benefits')).toEqual([
      { kind: 'meal_voucher', balanceCents: 152_50 },
    ]);
  });

  test('a file that names no kind asks for it', async () => {
    const { questions } = await previewFile(sharedTeam, 'benefits', [
      'Email,Balance',
      `${sharedTeam.employee.email},80`,
    ]);
    expect(questions).toMatchObject([{ option: 'benefitKind' }]);
  });

  test('an unknown person is a row error', async () => {
    const { errors } = await previewFile(sharedTeam, 'benefits', ['Email,Kind,Balance', 'nobody@,Bonus,80']);
    expect(errors).toMatchObject([{ row: 2, column: 'Email', code: 'import_person_unknown' }]);
  });
});

describe('files', () => {
  test('HR can map a column that was not recognized', async () => {
    const { rows } = await previewFile(sharedTeam, 'people', ['Kto,Adres', 'Pia Berg,pia@'], {
      mapping: 'name:0',
    });
    expect(rows).toMatchObject([{ label: 'Pia Berg', outcome: 'created' }]);
  });

  test('a workbook with two usable sheets asks which to import', async () => {
    const data = [
      ['Name', 'Email'],
      ['Pia Berg', `pia@${sharedTeam.domain}`],
    ];
    const file = await writeExcelFile([
      { sheet: 'Lyon', data },
      { sheet: 'Paris', data },
    ]).toBuffer();
    expect((await previewFile(sharedTeam, 'people', file)).questions).toMatchObject([{ option: 'sheet' }]);
  });

  test('progress reaches the importer’s socket', async () => {
    const team = await server.seedTeam();
    const socket = await openTestSocket(team.hr);
    const importId = crypto.randomUUID();
    await importFile(team, 'people', ['Name,Email', 'Pia Berg,pia@'], { importId });
    await expect.poll(() => socket.events).toContainEqual(['import:progress', { importId, fraction: 1 }]);
    socket.close();
  });

  test.each([
    ['10 MB', Buffer.alloc(11 * 1024 * 1024, 'a')],
    ['50,000 rows', Buffer.from(`Name,Email${'\nPia,pia@a.example'.repeat(50_001)}`)],
    ['200 columns', Buffer.from('a,'.repeat(300))],
    ['no rows', Buffer.alloc(0)],
    ['Row 2 has a quotation mark', Buffer.from('Name,Email\n"Pia,pia@a.example\nTom,tom@a.example')],
    ['CSV or XLSX', Buffer.from('%PDF-1.7\n1 0 obj')],
  ])('a file is refused with a message that names "%s"', async (expectedMessage, file) => {
    await expect(importFile(sharedTeam, 'people', file)).rejects.toThrow(expectedMessage);
  });

  test('a file over 10 MB is refused when a chunk ends exactly at the limit', async () => {
    async function* generateChunks() {
      yield Buffer.from('--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n');
      yield Buffer.alloc(10 * bytesPerMegabyte, 'a');
      // Lets the server consume the preceding chunk.
      await setTimeout(500);
      yield Buffer.from('a\r\n--x--\r\n');
    }
    const response = await fetch(`${server.url}/imports/people`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${sharedTeam.hr.token}`,
        'content-type': 'multipart/form-data; boundary=x',
      },
      body: generateChunks(),
      duplex: 'half',
    });
    expect(await response.json()).toMatchObject({ code: 'file_too_large' });
  });

  test('a workbook that unpacks to more than 100 MB is refused', async () => {
    const file = await writeExcelFile([['Name', 'Email']]).toBuffer();
    const uncompressedSizeOffset = file.lastIndexOf('PK\x01\x02') + 24;
    file.writeUInt32LE(101 * 1024 * 1024, uncompressedSizeOffset);
    await expect(importFile(sharedTeam, 'people', file)).rejects.toThrow('100 MB');
  });

  test('a workbook with a cell beyond the column limit is refused', async () => {
    const file = await writeExcelFile([[...Array(300).fill(null), 'Name']]).toBuffer();
    await expect(importFile(sharedTeam, 'people', file)).rejects.toThrow('200 columns');
  });

  test.each(
    importKinds.flatMap((kind) => [
      [kind, 'en'],
      [kind, 'fr'],
    ]),
  )('every column of the %s template in %s is recognized', async (kind, language) => {
    const response = await sharedTeam.hr.fetchPath(`/imports/${kind}/template`, {
      headers: { 'accept-language': language },
    });
    const line = {
      people: '1,Pia,pia@,HR,Legal,2,0612345678,10',
      benefits: 'pia@,Bonus,Summer,10,2025-12-31',
      'card-transactions': '2025-12-31,Taxi,10,,4242',
      rates: '2025-12-31,USD,2',
    }[kind];
    const { columns } = await previewFile(sharedTeam, kind, [
      await response.text(),
      language === 'fr' ? line.replaceAll(',', ';') : line,
    ]);
    expect(columns.filter(({ used }) => !used)).toEqual([]);
  });
});

describe('writing', () => {
  const table = {
    name: 'payroll',
    header: ['Name', 'Amount'],
    rows: [['=1+1', { cents: -12_50, currency: 'EUR' }]],
  };

  test('a CSV file escapes a formula but not a negative amount', async () => {
    expect((await writeSpreadsheet(table, 'csv', 'en')).bytes.toString()).toContain("'=1+1,-12.50");
  });

  test('a workbook keeps a formula as text', async () => {
    const [sheet] = await readSpreadsheet((await writeSpreadsheet(table, 'xlsx', 'en')).bytes);
    expect(sheet.rows[1].cells).toEqual(['=1+1', '-12.5']);
  });
});
