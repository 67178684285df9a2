import { hasPayrollAmounts } from '@parvis/core/rules/payouts';
import { createChildWorker } from '../../platform/childWorker';
import type { Context, UserContext, UserScope } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { Download } from '../../platform/http/fileTransfer';
import { auditRun, publishPayoutChange } from './changes';
import type * as payoutFileTasks from './payoutFiles.worker';
import { lockRun, type RunRow } from './runQueries';
import type { RunFileKey } from './snapshot';

const renderTimeoutMs = 120_000;
const runFileTask = createChildWorker<typeof payoutFileTasks>(
  import.meta.url,
  'payoutFiles',
  renderTimeoutMs,
);

/** Returns the run's snapshot as JSON text, or null when the file is already stored. */
async function findSnapshotToRender(
  context: Context,
  runId: string,
  key: RunFileKey,
): Promise<string | null> {
  const { db } = context;
  const run = await lockRun(context, runId, 'download');
  if (key.kind === 'sepa' && run.transferCents === 0) throw new ApiError('payout_no_transfers');
  const storedFile = await db
    .selectFrom('payoutFiles')
    .select('runId')
    .where((eb) => eb.and({ runId, ...key }))
    .executeTakeFirst();
  if (storedFile) return null;
  const { content } = await db
    .selectFrom('payoutSnapshots')
    .select('content')
    .where('runId', '=', runId)
    .executeTakeFirstOrThrow();
  return content;
}

async function recordFirstDownload(
  context: Context,
  run: RunRow,
  column: 'bankFileDownloadedAt' | 'payrollSheetDownloadedAt',
): Promise<void> {
  if (run[column] !== null) return;
  await context.db.updateTable('payoutRuns').set(column, context.now).where('id', '=', run.id).execute();
  await publishPayoutChange(context);
}

/** Holds the run's lock, so a cancellation either prevents the download or sees that it happened. */
async function readStoredFile(context: UserContext, runId: string, key: RunFileKey): Promise<Download> {
  const run = await lockRun(context, runId, 'download');
  if (key.kind === 'sepa') {
    await auditRun(context, 'bank_file_downloaded', run);
    await recordFirstDownload(context, run, 'bankFileDownloadedAt');
  }
  if (key.kind === 'payroll' && hasPayrollAmounts(run))
    await recordFirstDownload(context, run, 'payrollSheetDownloadedAt');
  return context.db
    .selectFrom('payoutFiles')
    .select(['fileName', 'contentType', 'bytes'])
    .where((eb) => eb.and({ runId, ...key }))
    .executeTakeFirstOrThrow();
}

/** Always serves the stored bytes. When two first downloads race, both get those that were stored first. */
export async function downloadRunFile(scope: UserScope, runId: string, key: RunFileKey): Promise<Download> {
  const snapshotJson = await scope.transact((context) => findSnapshotToRender(context, runId, key));
  if (snapshotJson !== null) {
    const file = await runFileTask('renderRunFile', { snapshotJson, key });
    await scope.transact(({ db }) =>
      db
        .insertInto('payoutFiles')
        .values({ runId, ...key, ...file })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
  }
  return scope.transact((context) => readStoredFile(context, runId, key));
}
