import { expect, test } from 'vitest';
import { importFile, previewFile } from '../support/imports';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const kind = 'card-transactions';
const header = 'Date;Merchant;Amount';

async function createTeamWithCard() {
  const team = await server.seedTeam();
  const { id: cardId } = await team.hr.call('POST /cards', {
    body: { userId: team.employee.id, last4: '4242' },
  });
  return { ...team, cardId };
}

const previewTeam = await createTeamWithCard();

function previewStatement(lines, query = {}) {
  return previewFile(previewTeam, kind, lines, { cardId: previewTeam.cardId, ...query });
}

function listTransactions(team) {
  return server.runSql(
    team,
    'select card_id, merchant, kind, billed_cents, amount_cents, currency from card_transactions order by merchant',
  );
}

test.each([
  [' -110.7 €', -110_70],
  ['1.000,00', 1000_00],
  ['(12.50)', -12_50],
  ['12,50-', -12_50],
  ['−1 234,5', -1234_50],
  ["EUR -1'200.–", -1200_00],
  ['12.50 DR', -12_50],
  ['-1.25E+1', -12_50],
])('the amount "%s" is %i cents', async (amount, expectedCents) => {
  expect((await previewStatement([header, `2025-12-02;Café Léa;${amount}`])).totalCents).toBe(expectedCents);
});

test.each([
  '2.12.2025',
  '02.12.25',
  '2025/12/02 18:30:00',
  '02-Dec-2025',
  '2 décembre 2025',
  'Dec 2, 2025',
  '20251202',
  '45993',
])('the date "%s" is 2 December', async (date) => {
  expect(await previewStatement([header, `${date};Café Léa;-1`])).toMatchObject({
    rows: [{ date: '2025-12-02' }],
    questions: [],
  });
});

test('one unambiguous date settles the order of the others', async () => {
  const { rows } = await previewStatement([header, '02/03/2025;Bakery;-1', '02/28/2025;Bakery;-1']);
  expect(rows[0].date).toBe('2025-02-03');
});

const ambiguousCases = [
  {
    option: 'dateOrder',
    line: '02/03/2025;Bakery;-1',
    answer: 'month_first',
    expectedRow: { date: '2025-02-03' },
  },
  {
    option: 'decimalSeparator',
    line: '2025-12-02;Bakery;-1.200',
    answer: 'point',
    expectedRow: { amount: { cents: -1_20 } },
  },
  {
    option: 'spendingSign',
    line: '2025-12-02;Bakery;4.20',
    answer: 'positive',
    expectedRow: { amount: { cents: -4_20 } },
  },
];

test.each(ambiguousCases)('an ambiguous file is not applied without $option', async ({ option, line }) => {
  await expect(
    importFile(previewTeam, kind, [header, line], { cardId: previewTeam.cardId }),
  ).rejects.toMatchObject({ status: 422, body: { field: option } });
});

test.each(ambiguousCases)(
  '$option decides how an ambiguous file is read',
  async ({ option, line, answer, expectedRow }) => {
    expect(await previewStatement([header, line], { [option]: answer })).toMatchObject({
      rows: [expectedRow],
      questions: [],
    });
  },
);

test.each([
  [
    'debit and credit columns',
    ['Date;Libellé;Débit;Crédit', '2025-12-02;Hotel;110;', '2025-12-03;Hotel;;100'],
  ],
  ['a direction column', [`${header};D/C`, '2025-12-02;Hotel;110;D', '2025-12-03;Hotel;100;C']],
  ['a CR marker', [header, '2025-12-02;Hotel;110', '2025-12-03;Hotel;100 CR']],
  ['a row that says refund', [header, '2025-12-02;Hotel;110', '2025-12-03;Hotel refund;-100']],
])('%s tells spending from refunds', async (_name, lines) => {
  expect(await previewStatement(lines)).toMatchObject({ totalCents: -10_00, questions: [] });
});

test('an unknown marker among unsigned amounts is a row error', async () => {
  const { errors } = await previewStatement([
    `${header};Type`,
    '2025-12-02;Hotel;110;Purchase',
    '2025-12-02;Taxi;9;Purchase',
    '2025-12-03;Bank;2;Fee',
  ]);
  expect(errors).toMatchObject([{ row: 4, value: 'Fee', code: 'import_direction_unknown' }]);
});

test('a file without a header is mapped by its values', async () => {
  const { mapping } = await previewStatement(['0012345;Bakery;02.12.2025;-4,20;EUR']);
  expect(mapping).toEqual({ merchant: 1, date: 2, amount: 3, currency: 4 });
});

test('pending and declined rows are skipped', async () => {
  const preview = await previewStatement([
    `${header};Status`,
    '2025-12-02;Bakery;-1;Completed',
    '2025-12-02;Hotel;-20;PENDING',
    '2025-12-02;Taxi;-30;Declined',
  ]);
  expect(preview).toMatchObject({ rowCount: 1, totalCents: -1_00 });
});

test('a row billed in another currency is previewed but refused', async () => {
  expect(await previewStatement([`${header};Currency`, '2025-12-02;Bakery;-4.20;GBP'])).toMatchObject({
    totalCents: -4_20,
    currency: 'GBP',
    errors: [{ row: 2, code: 'import_currency_mismatch' }],
  });
});

test('two identical rows, imported twice, are two transactions', async () => {
  const team = await createTeamWithCard();
  const lines = [header, '2025-12-02;Metro;-2.90', '2025-12-02;Metro;-2.90'];
  await importFile(team, kind, lines, { cardId: team.cardId });
  await importFile(team, kind, lines, { cardId: team.cardId });
  expect(await listTransactions(team)).toHaveLength(2);
});

test('an excluded row is not imported', async () => {
  const team = await createTeamWithCard();
  await importFile(team, kind, [header, '2025-12-02;Metro;-2.90', '2025-12-03;Bill payment;500'], {
    cardId: team.cardId,
    excludedRows: '3',
  });
  expect(await listTransactions(team)).toMatchObject([{ merchant: 'Metro', kind: 'purchase' }]);
});

test('a card column selects the card by its last four digits', async () => {
  const team = await createTeamWithCard();
  await importFile(team, kind, [`${header};Card number`, '2025-12-02;Metro;-2.90;5555 4444 3333 4242']);
  expect(await listTransactions(team)).toMatchObject([{ cardId: team.cardId }]);
});

test('a full card number is never returned', async () => {
  const preview = await previewStatement([
    `${header};Card number`,
    '2025-12-02;Metro 5555444433334242;-2.90;5555 4444 3333 4242',
  ]);
  expect(JSON.stringify(preview)).not.toContain('5555');
});

test('a file of several cards is not put on the chosen one', async () => {
  const { errors } = await previewStatement([
    `${header};Card`,
    '2025-12-02;Metro;-2.90;4242',
    '2025-12-02;Taxi;-9;1111',
  ]);
  expect(errors).toMatchObject([{ row: 3, code: 'import_card_unknown' }]);
});

test('a foreign purchase keeps its original amount', async () => {
  const team = await createTeamWithCard();
  await importFile(
    team,
    kind,
    [`${header};Original amount;Original currency`, '2025-12-02;Ramen;-8.03;1500;JPY'],
    { cardId: team.cardId },
  );
  expect(await listTransactions(team)).toMatchObject([
    { billedCents: 8_03, amountCents: 1500, currency: 'JPY' },
  ]);
});
