import { beforeEach, describe, expect, test } from 'vitest';
import { createPaidAdvance, submitAdvance } from '../support/advances';
import { createApprovedReport, createDraftReport, createSubmittedReport } from '../support/expenses';
import {
  cancelRun,
  createConfirmedRun,
  createPayoutTeam,
  createRun,
  ibans,
  putBankDetails,
  requestBankCode,
  setBankDetails,
  setCompanyIban,
} from '../support/payouts';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

beforeEach(() => server.clock.setTime('2027-03-10T10:00:00Z'));

describe('bank details', () => {
  test('an IBAN typed with spaces and in lower case is returned masked', async () => {
    const { employee } = await server.seedTeam();
    await setBankDetails(server, employee, { iban: 'fr76 3000 6000 0112 3456 7890 189' });
    expect((await employee.call('GET /me/money')).bankDetails).toEqual({
      maskedIban: 'FR76 •••• 0189',
      holderName: 'Emma Laurent',
      isInEea: true,
      changedAt: expect.any(String),
    });
  });

  test('wrong check digits are refused without using up the code', async () => {
    const { employee } = await server.seedTeam();
    const code = await requestBankCode(server, employee);
    await expect(
      putBankDetails(employee, code, { iban: 'FR7730006000011234567890189' }),
    ).rejects.toMatchObject({ status: 422, body: { field: 'iban' } });
    await expect(putBankDetails(employee, code)).resolves.toBeDefined();
  });

  test('a wrong code is a 422 on the code field', async () => {
    const { employee } = await server.seedTeam();
    await expect(putBankDetails(employee, '000000')).rejects.toMatchObject({
      status: 422,
      body: { field: 'code' },
    });
  });

  test('five wrong tries invalidate the code', async () => {
    const { employee } = await server.seedTeam();
    const code = await requestBankCode(server, employee);
    await Promise.allSettled(Array.from({ length: 5 }, () => putBankDetails(employee, 'wrong')));
    await expect(putBankDetails(employee, code)).rejects.toMatchObject({ code: 'bank_code_invalid' });
  });

  test('a code works once', async () => {
    const { employee } = await server.seedTeam();
    const code = await requestBankCode(server, employee);
    await putBankDetails(employee, code);
    await expect(putBankDetails(employee, code, { iban: ibans.german })).rejects.toMatchObject({
      code: 'bank_code_invalid',
    });
  });

  test('a sign-in code works too', async () => {
    const { employee } = await server.seedTeam();
    const [code] = await Promise.all([
      server.inbox.waitForCode(employee.email),
      server.anonymous.call('POST /auth/code', { body: { email: employee.email } }),
    ]);
    await expect(putBankDetails(employee, code)).resolves.toBeDefined();
  });

  test('the mail with the code says what it is for', async () => {
    const { employee } = await server.seedTeam();
    await requestBankCode(server, employee);
    expect(server.inbox.messages.findLast(({ to }) => to === employee.email).text).toContain(
      'to change your bank details',
    );
  });

  test('a change is mailed without the IBAN, even with e-mail turned off', async () => {
    const { employee } = await server.seedTeam();
    await employee.call('PATCH /me', { body: { emailEnabled: false } });
    await setBankDetails(server, employee);
    const findNotice = () =>
      server.inbox.messages.find(
        ({ to, subject }) => to === employee.email && subject.includes('were changed'),
      );
    await expect.poll(findNotice).toBeDefined();
    expect(findNotice().text).not.toContain(ibans.french.slice(-4));
  });
});

describe('the company’s IBAN', () => {
  test('is checked', async () => {
    const { hr } = await server.seedTeam();
    await expect(setCompanyIban(hr, 'FR00 1234')).rejects.toMatchObject({
      status: 422,
      body: { field: 'iban' },
    });
  });

  test('is not in the profile that employees cache', async () => {
    const { employee } = await createPayoutTeam(server);
    expect(JSON.stringify(await employee.call('GET /me'))).not.toContain(ibans.company);
  });

  test('is masked in the audit log', async () => {
    const { hr } = await createPayoutTeam(server);
    const entries = await server.runSql(
      hr,
      `select details from audit_entries where action = 'settings_changed'`,
    );
    expect(entries).toEqual([{ details: { field: 'iban', from: null, to: 'FR14 •••• 2606' } }]);
  });
});

describe('my money', () => {
  test('what is owed leaves out card lines', async () => {
    const team = await server.seedTeam();
    await createApprovedReport(team, [{ amountCents: 12_00 }, { paidWith: 'card' }]);
    expect((await team.employee.call('GET /me/money')).owed.totalCents).toBe(12_00);
  });

  test('what is under review sums submitted reports and requests, but no draft', async () => {
    const { employee } = await server.seedTeam();
    await createDraftReport(employee);
    await createSubmittedReport(employee);
    await submitAdvance(employee);
    expect((await employee.call('GET /me/money')).underReview.totalCents).toBe(140_00);
  });

  describe('with a loan whose first instalment is due in April', () => {
    async function createBorrowerTeam() {
      const team = await createPayoutTeam(server);
      await createPaidAdvance(team);
      server.clock.setTime('2027-04-20T10:00:00Z');
      return team;
    }

    test('April’s pay deducts it', async () => {
      const { employee } = await createBorrowerTeam();
      expect(await employee.call('GET /me/money')).toMatchObject({
        nextDeduction: { payMonth: '2027-04', totalCents: 10_83 },
        outstandingCents: 130_00,
      });
    });

    test('the deduction stays in April while the closing run is open', async () => {
      const { employee, hr } = await createBorrowerTeam();
      await createRun(hr, { payMonth: '2027-04' });
      expect((await employee.call('GET /me/money')).nextDeduction).toMatchObject({
        payMonth: '2027-04',
        totalCents: 10_83,
      });
    });

    test('May is next once that run is confirmed', async () => {
      const { employee, hr } = await createBorrowerTeam();
      await createConfirmedRun(hr, { payMonth: '2027-04' });
      expect(await employee.call('GET /me/money')).toMatchObject({
        nextDeduction: { payMonth: '2027-05', totalCents: 10_83 },
        outstandingCents: 119_17,
      });
    });
  });

  test('the list of payments leaves out cancelled runs', async () => {
    const team = await createPayoutTeam(server);
    await createApprovedReport(team);
    await cancelRun(team.hr, await createRun(team.hr));
    await createConfirmedRun(team.hr);
    expect((await team.employee.call('GET /me/payouts')).items).toMatchObject([
      { status: 'confirmed', transferCents: 10_00, maskedIban: 'FR76 •••• 0189' },
    ]);
  });
});
