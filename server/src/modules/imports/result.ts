import type { ImportResult, ImportRow } from '@parvis/core/api/imports';
import { formatViolation } from '@parvis/core/messages/errors';
import { formatMessage } from '@parvis/core/messages/format';
import { importCellError, importSkipReasons } from '@parvis/core/messages/imports';
import { importLimits, importQuestions } from '@parvis/core/rules/imports';
import type { Language } from '@parvis/core/rules/language';
import { ApiError, assertValid } from '../../platform/errors';
import type { Findings, ImportPlan, ParsedFile, RowError } from './types';

type Layout = ParsedFile<unknown>['layout'];

function compareRows(first: Pick<RowError, 'row'>, second: Pick<RowError, 'row'>): number {
  return (first.row ?? 0) - (second.row ?? 0);
}

export function mergeFindings(
  findings: Findings,
  { rows = [], errors = [], questions }: ImportPlan,
): Findings {
  return {
    rows: [...findings.rows, ...rows].sort(compareRows),
    errors: [...findings.errors, ...errors].sort(compareRows),
    questions: { ...findings.questions, ...questions },
  };
}

function formatError(
  { row, column, value = '', violation }: RowError,
  layout: Layout,
  language: Language,
): ImportResult['errors'][number] {
  const columnIndex = typeof column === 'string' ? layout.mapping[column] : column;
  const columnName = layout.columns[columnIndex ?? -1]?.name ?? null;
  return {
    row,
    column: columnName,
    value,
    code: violation.code,
    message: formatViolation(violation, language),
  };
}

export function buildResult(layout: Layout, findings: Findings, language: Language): ImportResult {
  const refusedRows = new Set(findings.errors.map(({ row }) => row));
  const counts = { refused: 0, created: 0, changed: 0, skipped: 0, unchanged: 0 };
  const rows: ImportRow[] = [];
  for (const plannedRow of findings.rows) {
    const outcome = refusedRows.has(plannedRow.row) ? 'refused' : plannedRow.outcome;
    counts[outcome] += 1;
    if (counts[outcome] > importLimits.listedRows) continue;
    const { skipReason, listChanges, ...row } = plannedRow;
    const detail = skipReason ? importSkipReasons[skipReason][language] : row.detail;
    rows.push({ ...row, outcome, detail, changes: outcome === 'refused' ? undefined : listChanges?.() });
  }

  const listedRows = new Set(rows.map(({ row }) => row));
  return {
    ...layout,
    rows,
    counts,
    rowCount: findings.rows.length - counts.skipped,
    errors: findings.errors
      .filter(({ row }) => row === null || listedRows.has(row))
      .map((error) => formatError(error, layout, language)),
    questions: importQuestions.flatMap((option) => {
      const violation = findings.questions[option];
      return violation ? { option, message: formatViolation(violation, language) } : [];
    }),
  };
}

/** Throws a 422 that names the first error or open question. */
export function assertApplicable(
  findings: Findings,
  { errors, counts }: ImportResult,
  language: Language,
): void {
  assertValid(findings.errors.find(({ row }) => row === null)?.violation ?? null);
  const [error] = errors;
  if (error) {
    const { row, column, value, message } = error;
    const cause = column ? formatMessage(importCellError, language, { column, value, message }) : message;
    throw new ApiError('import_row_refused', { row: String(row), cause, rowCount: counts.refused });
  }
  for (const option of importQuestions) assertValid(findings.questions[option] ?? null, { field: option });
}
