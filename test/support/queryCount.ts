import pg from 'pg';
import { vi } from 'vitest';

/**
 * Returns the number of SQL statements that this process sends while `action` runs.
 * Stop the server's job queue first, since its statements would be counted too.
 */
export async function countQueries(action: () => Promise<unknown>) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await action();
    // The socket adapter, whose statements follow a timer, sets no `rowMode`.
    const statements = querySpy.mock.calls.filter(([statement]) => statement.rowMode);
    if (statements.length === 0) throw new Error('action sent no SQL statement');
    return statements.length;
  } finally {
    querySpy.mockRestore();
  }
}
