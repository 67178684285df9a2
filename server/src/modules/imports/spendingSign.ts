import type { ImportOptions } from '@parvis/core/api/imports';
import type { StatementRecord } from './parsing/statementFormat';

type SpendingSign = NonNullable<ImportOptions['spendingSign']>;

/** When the `basis` is `none`, `isCredit` reads the amounts as they are written. */
type SignReading = { isCredit: (record: StatementRecord) => boolean; basis: 'markers' | 'signs' | 'none' };

function isNegative({ sign }: StatementRecord): boolean {
  return sign === '-';
}

/** Returns the sign of spending that every row with a known direction implies, if they agree. */
function findImpliedSign(
  records: StatementRecord[],
  getDirection: (record: StatementRecord) => StatementRecord['direction'],
): SpendingSign | undefined {
  const signs = new Set<SpendingSign>();
  for (const record of records) {
    const direction = getDirection(record);
    if (direction) signs.add((direction === 'debit') === isNegative(record) ? 'negative' : 'positive');
  }
  return signs.size === 1 ? [...signs][0] : undefined;
}

/** Mostly negative amounts are spending. Mostly positive ones may also be an account's income, so they need proof. */
function inferSpendingSign(records: StatementRecord[]): SpendingSign | undefined {
  const markedSign = findImpliedSign(records, ({ direction }) => direction);
  if (markedSign) return markedSign;
  const wordedSign = findImpliedSign(records, ({ mentionsCredit }) =>
    mentionsCredit ? 'credit' : undefined,
  );
  const isMostlyNegative = records.filter(isNegative).length * 2 > records.length;
  if (isMostlyNegative) return wordedSign === 'positive' ? undefined : 'negative';
  // A refund that has the sign of every other row proves nothing.
  const hasOneSign = !records.some(isNegative) && !records.every(({ mentionsCredit }) => mentionsCredit);
  return hasOneSign ? undefined : wordedSign;
}

/** Reads a file without minus signs whose rows are marked `CR`, `Debit` or `+`. Unmarked rows go the other way. */
function findMarkerReading(records: StatementRecord[]): SignReading['isCredit'] | undefined {
  if (records.some(isNegative)) return undefined;
  if (records.some(({ direction }) => direction)) {
    const hasCreditMarker = records.some(({ direction }) => direction === 'credit');
    return ({ direction }) => (direction ? direction === 'credit' : !hasCreditMarker);
  }
  const hasPlusMarker = new Set(records.map(({ sign }) => sign)).size > 1;
  return hasPlusMarker ? ({ sign }) => sign === '+' : undefined;
}

export function resolveSigns(
  allRecords: StatementRecord[],
  chosenSign: SpendingSign | undefined,
): SignReading {
  const records = allRecords.filter(({ cents }) => cents > 0);
  const isMarkedCredit = findMarkerReading(records);
  if (isMarkedCredit) return { isCredit: isMarkedCredit, basis: 'markers' };
  const sign = chosenSign ?? inferSpendingSign(records);
  return {
    isCredit: (record) => isNegative(record) === (sign === 'positive'),
    basis: sign || records.length === 0 ? 'signs' : 'none',
  };
}
