import type { NotificationKind } from '@parvis/core/messages/notifications';
import type { ApprovalSubjectType } from '@parvis/core/rules/approvals';
import { getPlainDate } from '@parvis/core/rules/dates';
import { getReminderCutoff } from '@parvis/core/rules/reminders';
import { sql } from 'kysely';
import type { Context, Scope } from '../../platform/context';
import { isOneOfLiterals } from '../../platform/database/expressions';
import { acquireLock } from '../../platform/database/locks';
import type { Job } from '../../platform/jobs';
import { createNotifications, dismissNotifications } from '../notifications/delivery';
import { listHrUserIds } from '../people/directory';
import { selectApprovals } from './records';
import { listPendingReviewerIds } from './transitions';

const batchSize = 200;

const reminderKindBySubjectType: Record<ApprovalSubjectType, NotificationKind> = {
  expense_report: 'expense_report_overdue',
  advance_request: 'advance_request_overdue',
};

/** Dismisses the reminders of steps that ended or passed to another reviewer, and returns their count. */
async function dismissObsoleteReminders(context: Context): Promise<number> {
  const { rows } = await sql<{ approvalId: string }>`
    delete from approval_reminders where approval_id = any(array(
      select approval_id from approval_reminders as reminder
      join approvals on approvals.id = reminder.approval_id
      join users as owner on owner.id = approvals.user_id
      left join users as manager on manager.id = owner.manager_id and manager.active
      where approvals.version <> reminder.version
        or (approvals.status = 'submitted' and manager.id is distinct from reminder.manager_id)
      limit ${sql.lit(batchSize)}))
    returning approval_id`.execute(context.db);
  for (const { approvalId } of rows)
    await dismissNotifications(context, approvalId, Object.values(reminderKindBySubjectType));
  return rows.length;
}

/** Reminds the reviewers of overdue steps that have no reminder yet, and returns the count of those steps. */
async function createReminders(context: Context, subjectType: ApprovalSubjectType): Promise<number> {
  const rows = await selectApprovals(context, subjectType)
    .where(isOneOfLiterals('approvals.status', ['submitted', 'manager_approved']))
    .where('approvals.updatedAt', '<=', getReminderCutoff(context.now))
    .where(sql<boolean>`not exists (select from approval_reminders where approval_id = approvals.id)`)
    .limit(sql.lit(batchSize))
    .forKeyShare('approvals')
    .execute();
  if (rows.length === 0) return 0;

  await context.db
    .insertInto('approvalReminders')
    .values(
      rows.map(({ id, version, activeManagerId }) => ({
        approvalId: id,
        version,
        managerId: activeManagerId,
      })),
    )
    .execute();
  const hrUserIds = await listHrUserIds(context);
  const notifications = rows.flatMap((row) => {
    const date = getPlainDate(new Date(row.updatedAt), context.company.timeZone);
    return listPendingReviewerIds(row, hrUserIds).map((userId) => ({
      userId,
      kind: reminderKindBySubjectType[subjectType],
      params: { ownerName: row.ownerName, date: { date } },
      targetType: subjectType,
      targetId: row.id,
    }));
  });
  await createNotifications(context, notifications);
  return rows.length;
}

/** Repeats `processBatch` until it returns a row count below `batchSize`. The lock serializes the nodes. */
async function runBatches(scope: Scope, processBatch: (context: Context) => Promise<number>): Promise<void> {
  let rowCount = batchSize;
  while (rowCount === batchSize) {
    rowCount = await scope.transact(async (context) => {
      await acquireLock(context, 'approval-reminders');
      return processBatch(context);
    });
  }
}

async function remindReviewers(scope: Scope): Promise<void> {
  await runBatches(scope, dismissObsoleteReminders);
  await runBatches(scope, (context) => createReminders(context, 'expense_report'));
  await runBatches(scope, (context) => createReminders(context, 'advance_request'));
}

export const reviewerReminderJob: Job = { name: 'remind_reviewers', run: remindReviewers };
