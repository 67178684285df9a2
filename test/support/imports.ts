import type { ImportQuery } from '@parvis/core/api/imports';
import type { ImportKind } from '@parvis/core/rules/imports';
import type { Team } from './testServer';

/** In `file`, an `@` that ends a cell is completed with the team's domain. */
export function importFile(
  { hr, domain }: Team,
  kind: ImportKind,
  file: string[] | Buffer,
  query: ImportQuery = {},
) {
  const body = Buffer.isBuffer(file)
    ? file
    : Buffer.from(file.join('\n').replace(/@(?![\w])/g, `@${domain}`));
  return hr.call('POST /imports/:kind', { params: { kind }, query, body });
}

export function previewFile(team: Team, kind: ImportKind, file: string[] | Buffer, query: ImportQuery = {}) {
  return importFile(team, kind, file, { ...query, preview: 'true' });
}
