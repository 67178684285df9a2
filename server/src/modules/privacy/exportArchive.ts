import { bytesPerMegabyte } from '@parvis/core/rules/limits';
import { type Zippable, zipSync } from 'fflate';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { UserContext, UserScope } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { createNotFoundError } from '../../platform/errors';
import type { Download } from '../../platform/http/fileTransfer';
import { renderExportPage } from './exportPage';
import { type ExportFile, listExportSections } from './exportRecords';

// An archive is built in memory, so its size and the number built at once are bounded.
const partBytes = 25 * bytesPerMegabyte;
const limitConcurrency = pLimit(2);

function getExtension(contentType: string): string {
  return contentType === 'audio/mp4' ? 'm4a' : contentType.slice(contentType.indexOf('/') + 1);
}

/** Oldest first, so a new upload moves no other file to another part. */
async function listExportFiles({ db, actor }: UserContext): Promise<ExportFile[]> {
  const offsetBytes = sql<number>`sum(octet_length(bytes)) over (order by created_at, id) - octet_length(bytes)`;
  const rows = await db
    .selectFrom('files')
    .select(['id', 'contentType', 'createdAt', offsetBytes.as('offsetBytes')])
    .where('userId', '=', actor.id)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    createdAt: row.createdAt,
    part: Math.floor(row.offsetBytes / partBytes) + 1,
    path: `files/${row.createdAt.slice(0, 10)}-${row.id.slice(0, 8)}.${getExtension(row.contentType)}`,
  }));
}

export async function countExportParts(context: UserContext): Promise<number> {
  return (await listExportFiles(context)).at(-1)?.part ?? 1;
}

async function createRecordEntries(context: UserContext, files: ExportFile[]): Promise<Zippable> {
  const { company, now } = context;
  const sections = await listExportSections(context, files);
  const data = {
    exportedAt: now,
    companyName: company.name,
    currency: company.currency,
    ...Object.fromEntries(sections.map(({ name, records }) => [name, records])),
  };
  return {
    'index.html': Buffer.from(renderExportPage(context, sections)),
    'data.json': Buffer.from(JSON.stringify(data, null, 2)),
  };
}

async function createPartEntries(context: UserContext, part: number): Promise<Zippable> {
  const files = await listExportFiles(context);
  const partFiles = files.filter((file) => file.part === part);
  if (part > 1 && partFiles.length === 0) throw createNotFoundError();

  const entries = part === 1 ? await createRecordEntries(context, files) : {};
  const fileIds = partFiles.map(({ id }) => id);
  const rows = await context.db
    .selectFrom('files')
    .select(['id', 'bytes'])
    .where(isAnyOf('id', fileIds))
    .execute();
  const bytesByFileId = new Map(rows.map(({ id, bytes }) => [id, bytes]));
  for (const { id, path } of partFiles) {
    const bytes = bytesByFileId.get(id);
    // Media is already compressed.
    if (bytes) entries[path] = [bytes, { level: 0 }];
  }
  return entries;
}

export function createExportArchive(scope: UserScope, part: number): Promise<Download> {
  return limitConcurrency(async () => {
    const entries = await scope.transact((context) => createPartEntries(context, part));
    return {
      contentType: 'application/zip',
      fileName: `parvis-data-${part}.zip`,
      bytes: Buffer.from(zipSync(entries)),
    };
  });
}
