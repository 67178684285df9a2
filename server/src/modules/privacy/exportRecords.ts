import { formatAuditDetails, titleByAuditAction } from '@parvis/core/messages/auditLog';
import { dataExportTexts, type ExportSectionName } from '@parvis/core/messages/dataExport';
import type { FieldValue } from '@parvis/core/messages/fieldLabels';
import { formatNotification } from '@parvis/core/messages/notifications';
import { CompiledQuery } from 'kysely';
import type { UserContext } from '../../platform/context';
import { readableDetails } from '../audit/log';
import { nameParams } from '../notifications/erasure';
import { sqlBySection } from './exportSections';

export type ExportRecord = Record<string, FieldValue | null>;
export type ExportSection = { name: ExportSectionName; records: ExportRecord[] };

/** `path` is the file's location inside the archive numbered `part`. */
export type ExportFile = { id: string; path: string; part: number; createdAt: string };

async function listNotifications({ db, actor, language }: UserContext): Promise<ExportRecord[]> {
  const maskedNames = Object.fromEntries(nameParams.map((key) => [key, dataExportTexts.colleague[language]]));
  const rows = await db
    .selectFrom('notifications')
    .select(['createdAt', 'kind', 'params', 'read'])
    .where('userId', '=', actor.id)
    .orderBy('sequence')
    .execute();
  return rows.map(({ createdAt, kind, params, read }) => ({
    createdAt,
    text: formatNotification(kind, language, { ...params, ...maskedNames }),
    read,
  }));
}

/** Leaves out what the actor did to other people's records. */
async function listOwnAuditEntries({ db, actor, company, language }: UserContext): Promise<ExportRecord[]> {
  const rows = await db
    .selectFrom('auditEntries')
    .select(['createdAt', 'action', readableDetails.as('details')])
    .where('userId', '=', actor.id)
    .orderBy('createdAt')
    .orderBy('sequence')
    .execute();
  return rows.map(({ createdAt, action, details }) => ({
    createdAt,
    title: titleByAuditAction[action][language],
    details: formatAuditDetails(details, { ...company, language }),
  }));
}

export async function listExportSections(
  context: UserContext,
  files: ExportFile[],
): Promise<ExportSection[]> {
  const pathByFileId = new Map(files.map(({ id, path }) => [id, path]));

  function resolveFilePath(record: ExportRecord): ExportRecord {
    return typeof record.file === 'string'
      ? { ...record, file: pathByFileId.get(record.file) ?? null }
      : record;
  }

  const sections: ExportSection[] = [];
  for (const [name, sqlText] of Object.entries(sqlBySection) as [ExportSectionName, string][]) {
    const { rows } = await context.db.executeQuery<ExportRecord>(
      CompiledQuery.raw(sqlText, [context.actor.id]),
    );
    sections.push({ name, records: rows.map(resolveFilePath) });
  }
  return [
    ...sections,
    { name: 'notifications', records: await listNotifications(context) },
    { name: 'auditEntries', records: await listOwnAuditEntries(context) },
    { name: 'files', records: files.map(({ createdAt, path, part }) => ({ createdAt, file: path, part })) },
  ];
}
