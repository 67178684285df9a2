import type { ImportOptions, ImportResult } from '@parvis/core/api/imports';
import { importTemplateHeaders } from '@parvis/core/messages/imports';
import type { ImportKind, SpreadsheetFormat } from '@parvis/core/rules/imports';
import { createChildWorker } from '../../platform/childWorker';
import { getCompanyToday, type UserContext, type UserScope } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { Download } from '../../platform/http/fileTransfer';
import { getRoomName } from '../../platform/realtime/rooms';
import { writeSpreadsheet } from '../../platform/spreadsheets/writer';
import { recordAuditEntries } from '../audit/entries';
import { planBenefitImport } from './benefitImport';
import { planPeopleImport } from './peopleImport';
import { planRateImport } from './rateImport';
import { assertApplicable, buildResult, mergeFindings } from './result';
import type * as spreadsheetWorker from './spreadsheet.worker';
import { planStatementImport } from './statementImport';
import type { ImportPlan, ParsedFile } from './types';

type FileOf<Kind extends ImportKind> = ParsedFile<spreadsheetWorker.RecordByKind[Kind]>;
type Planner<Kind extends ImportKind> = (
  context: UserContext,
  file: FileOf<Kind>,
  options: ImportOptions,
) => Promise<ImportPlan>;

const parseTimeoutMs = 60_000;
const progressWhenParsed = 0.2;
const progressWhenPlanned = 0.3;

const runSpreadsheetTask = createChildWorker<typeof spreadsheetWorker>(
  import.meta.url,
  'spreadsheet',
  parseTimeoutMs,
);

const plannerByKind: { [Kind in ImportKind]: Planner<Kind> } = {
  people: planPeopleImport,
  benefits: planBenefitImport,
  'card-transactions': planStatementImport,
  rates: planRateImport,
};

async function parseUpload<Kind extends ImportKind>(
  scope: UserScope,
  kind: Kind,
  bytes: Buffer,
  options: ImportOptions,
): Promise<FileOf<Kind>> {
  const companyOptions = await scope.transact((context) =>
    Promise.resolve({ currency: context.company.currency, today: getCompanyToday(context) }),
  );
  const output = await runSpreadsheetTask('parseImportFile', {
    kind,
    bytes,
    options: { ...options, ...companyOptions },
  }).catch((error: unknown) => {
    scope.services.logger.warn({ err: error, kind }, 'spreadsheet worker crashed or timed out');
    throw new ApiError('spreadsheet_unreadable');
  });
  if ('code' in output) throw new ApiError(output.code, output.params);
  return output as FileOf<Kind>;
}

/** Unlike other events, this one is sent before the commit: it carries no data. */
function emitProgress(context: UserContext, importId: string | undefined, fraction: number): void {
  if (!importId) return;
  context.services.sockets
    .to(getRoomName(context, 'user', context.actor.id))
    .emit('import:progress', { importId, fraction });
}

export async function importFile<Kind extends ImportKind>(
  scope: UserScope,
  kind: Kind,
  bytes: Buffer,
  options: ImportOptions,
): Promise<ImportResult> {
  const file = await parseUpload(scope, kind, bytes, options);
  return scope.transact(async (context) => {
    emitProgress(context, options.importId, progressWhenParsed);
    const plan = await plannerByKind[kind](context, file, options);
    const findings = mergeFindings(file.findings, plan);
    const result = { ...buildResult(file.layout, findings, context.language), ...plan.totals };
    if (options.preview) return result;

    assertApplicable(findings, result, context.language);
    const { created, changed } = result.counts;
    if (created + changed > 0) {
      emitProgress(context, options.importId, progressWhenPlanned);
      await plan.apply((fraction) =>
        emitProgress(context, options.importId, progressWhenPlanned + fraction * (1 - progressWhenPlanned)),
      );
      await recordAuditEntries(context, [{ action: 'import_applied', details: { kind, created, changed } }]);
    }
    context.afterCommit(() => emitProgress(context, options.importId, 1));
    return result;
  });
}

export function createTemplate(
  { language }: UserContext,
  kind: ImportKind,
  format: SpreadsheetFormat,
): Promise<Download> {
  return writeSpreadsheet(
    { name: kind, header: importTemplateHeaders[kind][language].split(','), rows: [] },
    format,
    language,
  );
}
