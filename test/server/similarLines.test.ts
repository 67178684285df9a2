import { describe, expect, test } from 'vitest';
import { createTeamWithCard } from '../support/cards';
import { createLine, createSubmittedReport, getReport, rejectReport, uploadPhoto } from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

describe('duplicate flags', () => {
  test('the same file uploaded twice is flagged on the draft', async () => {
    const { employee } = await server.seedTeam();
    await createLine(employee, { receiptId: await uploadPhoto(employee) });
    const line = await createLine(employee, { merchant: 'Kiosk', receiptId: await uploadPhoto(employee) });
    expect(line.flags).toEqual(['duplicate_receipt']);
  });

  test.each([
    [{ merchant: 'CAFE  central' }, ['duplicate_expense']],
    [{ merchant: 'Kiosk' }, []],
    [{ date: '2025-10-18' }, []],
    [{ amountCents: 10_01 }, []],
    [{ currency: 'GBP' }, []],
  ])('a second line with %j has the flags %j', async (overrides, expectedFlags) => {
    const { employee } = await server.seedTeam();
    await createLine(employee);
    expect((await createLine(employee, overrides)).flags).toEqual(expectedFlags);
  });

  test('a submitted line becomes flagged when a colleague claims the same file', async () => {
    const { employee, colleague, manager } = await server.seedTeam();
    const report = await createSubmittedReport(employee, [{ receiptId: await uploadPhoto(employee) }]);
    await createSubmittedReport(colleague, [{ receiptId: await uploadPhoto(colleague) }]);
    expect((await getReport(manager, report)).lines).toEqual([
      { ...report.lines[0], flags: ['duplicate_receipt'] },
    ]);
  });

  test('a colleague’s draft raises no flag', async () => {
    const { employee, colleague } = await server.seedTeam();
    await createLine(colleague, { receiptId: await uploadPhoto(colleague) });
    expect((await createLine(employee, { receiptId: await uploadPhoto(employee) })).flags).toEqual([]);
  });

  test('the owner’s draft raises no flag for a reviewer', async () => {
    const { employee, manager } = await server.seedTeam();
    const report = await createSubmittedReport(employee);
    await createLine(employee);
    expect((await getReport(manager, report)).lines).toMatchObject([{ flags: [] }]);
  });

  test('a flag clears when the other claim is rejected', async () => {
    const { employee, colleague, otherManager } = await server.seedTeam();
    const otherReport = await createSubmittedReport(colleague);
    const report = await createSubmittedReport(employee);
    expect(report.lines).toMatchObject([{ flags: ['duplicate_expense'] }]);
    await rejectReport(otherManager, otherReport);
    expect((await getReport(employee, report)).lines).toMatchObject([{ flags: [] }]);
  });

  test('two card charges are two purchases', async () => {
    const { employee, card } = await createTeamWithCard(server);
    await createLine(employee, { cardTransactionId: (await card.makeCharge(10_00)).id });
    expect(
      (await createLine(employee, { cardTransactionId: (await card.makeCharge(10_00)).id })).flags,
    ).toEqual([]);
  });
});

describe('a merchant’s category', () => {
  async function getCategory(user) {
    return (await user.call('GET /expense-lines/category', { query: { merchant: 'cafe CENTRAL' } })).category;
  }

  test('is the one that the company last chose', async () => {
    const { employee, colleague } = await server.seedTeam();
    await createSubmittedReport(employee, [{ category: 'meal' }]);
    await createSubmittedReport(colleague, [{ category: 'lodging' }]);
    expect(await getCategory(employee)).toBe('lodging');
  });

  test('ignores a colleague’s draft', async () => {
    const { employee, colleague } = await server.seedTeam();
    await createLine(colleague);
    expect(await getCategory(employee)).toBeNull();
  });

  test('ignores an own draft that kept the default', async () => {
    const { employee } = await server.seedTeam();
    await createLine(employee, { category: 'fuel' });
    await createLine(employee, { category: 'other' });
    expect(await getCategory(employee)).toBe('fuel');
  });
});
