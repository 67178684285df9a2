import type { Rate } from '@parvis/core/api/rates';
import type { UserContext } from '../../platform/context';
import { forEachBatch } from '../../platform/database/batches';
import { getRateKey, listStoredRates, saveRates } from '../rates/rates';
import type { RateRecord } from './parsing/rateFormat';
import type { ImportPlan, ParsedFile, PlannedRow, RowError } from './types';

const maxRatesInLabel = 3;
// A row holds a rate for each of about 30 currencies.
const recordsPerBatch = 100;

function listRates({ date, rateByCurrency }: RateRecord): Rate[] {
  return Object.entries(rateByCurrency)
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([currency, rate]) => ({ date, currency, rate }));
}

function formatLabel(rates: Rate[]): string {
  const label = rates
    .slice(0, maxRatesInLabel)
    .map(({ currency, rate }) => `${currency} ${rate}`)
    .join(' · ');
  return rates.length > maxRatesInLabel ? `${label} (+${rates.length - maxRatesInLabel})` : label;
}

/** Finds the rows that give a currency a second rate for one date. */
function checkDuplicates(records: RateRecord[]): RowError[] {
  const recordsByDate = new Map<string, RateRecord[]>();
  return records.flatMap((record): RowError | [] => {
    const earlierRecords = recordsByDate.get(record.date) ?? [];
    const currencies = Object.keys(record.rateByCurrency);
    const duplicate = earlierRecords.find(({ rateByCurrency }) =>
      currencies.some((currency) => currency in rateByCurrency),
    );
    if (duplicate)
      return {
        row: record.row,
        violation: { code: 'import_duplicate_row', params: { row: String(duplicate.row) } },
      };
    recordsByDate.set(record.date, [...earlierRecords, record]);
    return [];
  });
}

export async function planRateImport(
  context: UserContext,
  { records }: ParsedFile<RateRecord>,
): Promise<ImportPlan> {
  const rows: PlannedRow[] = [];
  const ratesToSave: Rate[] = [];

  async function planBatch(batch: RateRecord[]): Promise<void> {
    const storedRates = await listStoredRates(context, batch.flatMap(listRates));
    const storedRateByKey = new Map(storedRates.map((rate) => [getRateKey(rate), Number(rate.rate)]));
    for (const record of batch) {
      const rates = listRates(record);
      const differingRates = rates.filter(
        (rate) => storedRateByKey.get(getRateKey(rate)) !== Number(rate.rate),
      );
      const outcome = differingRates.some((rate) => storedRateByKey.has(getRateKey(rate)))
        ? 'changed'
        : 'created';
      const { row, date } = record;
      ratesToSave.push(...differingRates);
      if (differingRates.length > 0) rows.push({ row, date, outcome, label: formatLabel(differingRates) });
      else rows.push({ row, date, outcome: 'unchanged', label: formatLabel(rates) });
    }
  }

  await forEachBatch(records, planBatch, undefined, recordsPerBatch);
  return {
    rows,
    errors: checkDuplicates(records),
    apply: (onProgress) => saveRates(context, ratesToSave, onProgress),
  };
}
