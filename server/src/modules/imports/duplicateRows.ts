import type { Violation } from '@parvis/core/messages/errors';

/** Returns a rule that remembers each `key`, and names the first row that had it. */
export function createDuplicateValidator(): (key: string, row: number) => Violation | null {
  const firstRowByKey = new Map<string, number>();
  return (key, row) => {
    const firstRow = firstRowByKey.get(key);
    if (firstRow !== undefined) return { code: 'import_duplicate_row', params: { row: String(firstRow) } };
    firstRowByKey.set(key, row);
    return null;
  };
}
