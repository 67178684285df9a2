import { validateIban } from '@parvis/core/rules/bankDetails';
import readExcelFile from 'read-excel-file/node';
import { beforeAll, describe, expect, test } from 'vitest';
import { createApprovedAdvance } from '../support/advances';
import { createApprovedReport } from '../support/expenses';
import { downloadRunFile, listElements, readBankFile, readSheet } from '../support/payoutFiles';
import { confirmRun, createPayoutTeam, createRun, ibans, setBankDetails } from '../support/payouts';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

async function createRunOfLine(lineOverrides = {}) {
  const team = await createPayoutTeam(server);
  await createApprovedReport(team, [lineOverrides]);
  return { ...team, run: await createRun(team.hr) };
}

describe('bank file', () => {
  test('19.99 is the amount and the control sum', async () => {
    const { hr, run } = await createRunOfLine({ amountCents: 19_99 });
    const { xml } = await readBankFile(hr, run);
    expect([...listElements(xml, 'InstdAmt'), ...listElements(xml, 'CtrlSum')]).toEqual([
      '19.99',
      '19.99',
      '19.99',
    ]);
  });

  test.each([
    ['Zoé & Co', 'Zoe + Co'],
    ['Иван Петров', 'Ivan Petrov'],
    ['//Łukasz <Groß>/', 'Lukasz Gross'],
    ['***', 'Emma Laurent'],
  ])('holder %s is written %s, in the file only', async (holderName, expectedName) => {
    const team = await createPayoutTeam(server);
    const bankDetails = await setBankDetails(server, team.employee, { holderName });
    await createApprovedReport(team);
    const { transfers } = await readBankFile(team.hr, await createRun(team.hr));
    expect([bankDetails.holderName, transfers[0].name]).toEqual([holderName, expectedName]);
  });

  test('a run without transfers has none', async () => {
    const { hr, run } = await createRunOfLine({ paidWith: 'card' });
    await expect(downloadRunFile(hr, run, 'sepa')).rejects.toMatchObject({
      status: 422,
      code: 'payout_no_transfers',
    });
  });

  describe('of a run with long names, several payees and a card-only report', () => {
    let run, xml, transfers;

    beforeAll(async () => {
      const team = await createPayoutTeam(server, { name: 'Éclairage_Щ & Fils '.repeat(6) });
      await setBankDetails(server, team.colleague, { iban: ibans.german, holderName: 'Щ'.repeat(120) });
      const cardholder = await team.addUser('Carla Holt', { managerId: team.manager.id });
      await setBankDetails(server, cardholder);
      await createApprovedReport({ ...team, employee: cardholder }, [{ paidWith: 'card' }]);
      await createApprovedReport(team.colleagueTeam, [{ amountCents: 20 }]);
      await createApprovedReport(team, [{ amountCents: 10 }]);
      await createApprovedAdvance(team);
      run = await createRun(team.hr);
      ({ xml, transfers } = await readBankFile(team.hr, run));
    });

    test('has one transfer for each person who is owed money', () => {
      expect(transfers).toMatchObject([
        { iban: ibans.german, amount: '0.20' },
        { iban: ibans.french, amount: '130.10' },
      ]);
    });

    test('has the exact control sum and count, in both headers', () => {
      expect([listElements(xml, 'CtrlSum'), listElements(xml, 'NbOfTxs')]).toEqual([
        ['130.30', '130.30'],
        ['2', '2'],
      ]);
    });

    test('has the run’s execution date', () => {
      expect(listElements(xml, 'Dt')).toEqual([run.executionDate]);
    });

    test('has only valid IBANs', () => {
      expect(listElements(xml, 'IBAN').map(validateIban)).toEqual([null, null, null]);
    });

    test('has only SEPA characters', () => {
      expect(xml.replace(/<[^>]*>|\n/g, '')).toMatch(/^[a-zA-Z0-9/?:().,'+ -]+$/);
    });

    test.each([
      ['Nm', 70],
      ['Ustrd', 140],
      ['MsgId', 35],
      ['PmtInfId', 35],
      ['InstrId', 35],
      ['EndToEndId', 35],
    ])('has %s of 1 to %i characters', (tagName, maxLength) => {
      const lengths = listElements(xml, tagName).map(({ length }) => length);
      expect(new Set(lengths.map((length) => length >= 1 && length <= maxLength))).toEqual(new Set([true]));
    });

    test('has no BIC and no address', () => {
      expect(xml).not.toMatch(/<BIC|<PstlAdr/);
    });
  });
});

describe('sheets', () => {
  const formula = '=SUM(A1:A9)';

  test('the payroll sheet adds only what the bank file does not pay', async () => {
    const team = await createPayoutTeam(server);
    await createApprovedReport(team);
    await createApprovedReport(team.colleagueTeam, [{ amountCents: 7_50 }, { paidWith: 'card' }]);
    expect(await readSheet(team.hr, await createRun(team.hr), 'payroll')).toMatchObject([
      { Name: 'Colin Baker', 'Expenses to add': '7.50' },
    ]);
  });

  test('a CSV cell that starts like a formula stays text', async () => {
    const { hr, run } = await createRunOfLine({ merchant: formula });
    expect((await readSheet(hr, run, 'journal'))[0].Description).toBe(`'${formula}`);
  });

  test('an XLSX cell that starts like a formula stays text', async () => {
    const { hr, run } = await createRunOfLine({ merchant: formula });
    const [{ data }] = await readExcelFile(await downloadRunFile(hr, run, 'journal', 'xlsx'));
    expect(data[1]).toContain(formula);
  });
});

describe('a run never changes', () => {
  test.each([
    ['sepa', 'xml'],
    ['payroll', 'csv'],
    ['payroll', 'xlsx'],
    ['journal', 'csv'],
    ['journal', 'xlsx'],
  ])('%s %s has the same bytes after the confirmation', async (kind, format) => {
    const { hr, run } = await createRunOfLine();
    const firstBytes = await downloadRunFile(hr, run, kind, format);
    await confirmRun(hr, run);
    expect(await downloadRunFile(hr, run, kind, format)).toEqual(firstBytes);
  });

  test('a first download ignores the names and accounts that changed after the creation', async () => {
    const { hr, employee, run } = await createRunOfLine();
    await hr.call('PATCH /users/:id', { params: { id: employee.id }, body: { name: 'Emma Moreau' } });
    await hr.call('PATCH /payout-settings', { body: { accounts: { meal: '4650' } } });
    expect((await readSheet(hr, run, 'journal'))[0]).toMatchObject({
      Name: 'Emma Laurent',
      Account: '625700',
    });
  });

  test('a sheet is in the language of the creation, whoever downloads it', async () => {
    const { hr, run } = await createRunOfLine();
    const response = await hr.fetchPath(`/payout-runs/${run.id}/journal`, {
      headers: { 'accept-language': 'fr' },
    });
    expect(await response.text()).toContain('Account name,Debit,Credit');
  });
});
