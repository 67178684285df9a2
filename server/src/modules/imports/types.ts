import type { ImportOptions, ImportResult, ImportRow } from '@parvis/core/api/imports';
import type { Violation } from '@parvis/core/messages/errors';
import type { ImportSkipReason } from '@parvis/core/messages/imports';
import type { ImportField, ImportQuestion } from '@parvis/core/rules/imports';
import type { ProgressListener } from '../../platform/database/batches';

export type ColumnMapping = ImportResult['mapping'];

/** `currency` and `today` are the company's. */
export type ParseOptions = ImportOptions & { currency: string; today: string };

/** `row` is null for an error of the whole file. A number in `column` is its index. */
export type RowError = {
  row: number | null;
  column?: ImportField | number;
  value?: string;
  violation: Violation;
};

export type PlannedRow = Omit<ImportRow, 'changes'> & {
  skipReason?: ImportSkipReason;
  /** Called only for the rows that the result lists. */
  listChanges?: () => ImportRow['changes'];
};

type Questions = Partial<Record<ImportQuestion, Violation>>;

/** What a stage reports besides its output. A row that has an error is refused, whatever its `outcome`. */
export type Findings = { rows: PlannedRow[]; errors: RowError[]; questions: Questions };

/** What the worker returns: a record for each row that it could read, and the other rows in `findings`. */
export type ParsedFile<Item> = {
  layout: Pick<ImportResult, 'sheets' | 'sheet' | 'columns' | 'mapping'>;
  records: Item[];
  findings: Findings;
};

/** The records compared with the database. */
export type ImportPlan = Partial<Findings> & {
  totals?: Pick<ImportResult, 'rowCount' | 'totalCents' | 'currency'>;
  apply: (onProgress: ProgressListener) => Promise<unknown>;
};
