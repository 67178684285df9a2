import { createHash } from 'node:crypto';
import type { ImportOptions } from '@parvis/core/api/imports';
import type { Violation } from '@parvis/core/messages/errors';
import { sumCents } from '@parvis/core/rules/money';
import { foldText } from '@parvis/core/rules/text';
import type { Context, UserContext } from '../../platform/context';
import { forEachBatch } from '../../platform/database/batches';
import { createNotFoundError } from '../../platform/errors';
import { checkStatementRowsExist, recordStatementRows, type StatementRow } from '../cards/statements';
import type { StatementRecord } from './parsing/statementFormat';
import { resolveSigns } from './spendingSign';
import type { Findings, ImportPlan, ParsedFile, PlannedRow } from './types';

type SignedRecord = StatementRecord & { amountCents: number; currency: string };

/** Returns the card's id, a violation, or undefined when HR has to choose the card. */
type CardResolver = (record: StatementRecord) => string | Violation | undefined;

async function createCardResolver(
  { db }: Context,
  records: StatementRecord[],
  chosenCardId: string | undefined,
): Promise<CardResolver> {
  const cards = await db.selectFrom('cards').select(['id', 'last4']).execute();
  if (chosenCardId && !cards.some(({ id }) => id === chosenCardId)) throw createNotFoundError();
  const cardIdsByLast4 = new Map<string, string[]>(
    records.flatMap(({ last4 }) => (last4 ? [[last4, []]] : [])),
  );
  for (const { id, last4 } of cards) cardIdsByLast4.get(last4)?.push(id);
  const [onlyLast4] = cardIdsByLast4.size === 1 ? cardIdsByLast4.keys() : [];

  return ({ last4 = onlyLast4 }) => {
    if (!last4) return chosenCardId;
    const cardIds = cardIdsByLast4.get(last4) ?? [];
    if (cardIds.length === 1) return cardIds[0];
    // A file's only number may be that of the account, or of a card that was since replaced.
    const isUnknownOnlyNumber = cardIds.length === 0 && last4 === onlyLast4;
    if (chosenCardId && (isUnknownOnlyNumber || cardIds.includes(chosenCardId))) return chosenCardId;
    return {
      code: cardIds.length === 0 ? 'import_card_unknown' : 'import_card_ambiguous',
      params: { last4 },
    };
  };
}

/** The id follows from the row's content and its occurrence, so identical purchases stay apart and a repeat is recognized. */
function createRowBuilder(): (record: SignedRecord, cardId: string) => StatementRow {
  const occurrenceCountByKey = new Map<string, number>();
  return ({ date, merchant, amountCents, currency, original }, cardId) => {
    const key = [cardId, date, amountCents, foldText(merchant)].join('\n');
    const occurrence = (occurrenceCountByKey.get(key) ?? 0) + 1;
    occurrenceCountByKey.set(key, occurrence);
    const externalId = `statement:${createHash('sha256').update(key).digest('base64url')}:${occurrence}`;
    const foreign = original?.currency === currency ? undefined : original;
    return {
      cardId,
      externalId,
      date,
      merchant,
      amountCents,
      originalAmountCents: foreign?.cents,
      originalCurrency: foreign?.currency,
    };
  };
}

/** Amounts in different currencies are never added: the total is the company's currency's, else the first row's. */
function calculateTotals(records: SignedRecord[], companyCurrency: string): ImportPlan['totals'] {
  const currency =
    (records.find((record) => record.currency === companyCurrency) ?? records[0])?.currency ??
    companyCurrency;
  const amounts = records
    .filter((record) => record.currency === currency)
    .map(({ amountCents }) => amountCents);
  return { rowCount: records.length, totalCents: sumCents(amounts), currency };
}

export async function planStatementImport(
  context: UserContext,
  file: ParsedFile<StatementRecord>,
  options: ImportOptions,
): Promise<ImportPlan> {
  const companyCurrency = context.company.currency;
  const findings: Findings = { rows: [], errors: [], questions: {} };
  const { isCredit, basis: signBasis } = resolveSigns(file.records, options.spendingSign);
  if (signBasis === 'none') findings.questions.spendingSign = { code: 'import_spending_sign_ambiguous' };
  const records = file.records.map((record) => ({
    ...record,
    amountCents: isCredit(record) ? record.cents : -record.cents,
    currency: record.currency ?? companyCurrency,
  }));
  const resolveCard = await createCardResolver(context, records, options.cardId);
  const buildStatementRow = createRowBuilder();

  /** Lists the row, and returns its transaction unless it is skipped, refused or has no card yet. */
  function planRecord(
    record: SignedRecord,
  ): { plannedRow: PlannedRow; statementRow: StatementRow } | undefined {
    const { row, date, merchant, amountCents, currency, last4 } = record;
    const plannedRow: PlannedRow = {
      row,
      date,
      label: merchant,
      amount: { cents: amountCents, currency },
      outcome: 'created',
    };
    findings.rows.push(
      amountCents === 0 ? { ...plannedRow, outcome: 'skipped', skipReason: 'zeroAmount' } : plannedRow,
    );
    if (amountCents === 0) return undefined;
    if (currency !== companyCurrency) {
      findings.errors.push({
        row,
        column: 'currency',
        value: currency,
        violation: { code: 'import_currency_mismatch', params: { currency, companyCurrency } },
      });
    }
    if (signBasis === 'markers' && record.marker && !record.direction) {
      findings.errors.push({
        row,
        column: 'direction',
        value: record.marker,
        violation: { code: 'import_direction_unknown' },
      });
    }
    const card = resolveCard(record);
    if (typeof card === 'string') return { plannedRow, statementRow: buildStatementRow(record, card) };
    if (card) findings.errors.push({ row, column: 'card', value: last4, violation: card });
    else findings.questions.cardId = { code: 'import_card_required' };
    return undefined;
  }

  const statementRows: StatementRow[] = [];
  await forEachBatch(records, async (batch) => {
    const items = batch.flatMap((record) => planRecord(record) ?? []);
    const rowExists = await checkStatementRowsExist(
      context,
      items.map(({ statementRow }) => statementRow),
    );
    for (const [index, { plannedRow, statementRow }] of items.entries()) {
      if (rowExists[index]) plannedRow.outcome = 'unchanged';
      else statementRows.push(statementRow);
    }
  });
  return {
    ...findings,
    totals: calculateTotals(records, companyCurrency),
    apply: () => recordStatementRows(context, statementRows),
  };
}
