import type { Approval, ApprovalStep } from '@parvis/core/api/approvals';
import {
  type ApprovalSubjectType,
  getPendingParty,
  isInReview,
  listApprovalActions,
} from '@parvis/core/rules/approvals';
import { type Nullable, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Actor, Context, UserContext } from '../../platform/context';
import { createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { toPerson } from '../people/directory';

export type ApprovalRow = Selectable<Tables['approvals']> & {
  ownerName: string;
  ownerPhotoId: string | null;
  activeManagerId: string | null;
  managerName: string | null;
  hasOtherHr: boolean;
};

export type ApprovalQuery<SubjectTable extends keyof Tables = never, Row = ApprovalRow> = SelectQueryBuilder<
  Tables & { owner: Tables['users']; manager: Nullable<Tables['users']> },
  'approvals' | 'owner' | 'manager' | SubjectTable,
  Row
>;

// A company always has an HR manager, so only an HR manager can lack another one.
export const hasOtherHr = sql<boolean>`(owner.role <> 'hr' or exists (
  select from users as hr where hr.role = 'hr' and hr.active and hr.id <> owner.id))`;

/** Join the subject's table on `approvals.id`. The reviewer is derived here, so it follows a change of manager. */
export function selectApprovals({ db }: Context, subjectType: ApprovalSubjectType): ApprovalQuery {
  return db
    .selectFrom('approvals')
    .innerJoin('users as owner', 'owner.id', 'approvals.userId')
    .leftJoin('users as manager', (join) =>
      join.onRef('manager.id', '=', 'owner.managerId').on('manager.active', 'is', true),
    )
    .selectAll('approvals')
    .select(['owner.name as ownerName', 'owner.photoId as ownerPhotoId'])
    .select(['manager.id as activeManagerId', 'manager.name as managerName', hasOtherHr.as('hasOtherHr')])
    .where('approvals.subjectType', '=', sql.lit(subjectType));
}

function canViewApproval(actor: Actor, row: ApprovalRow): boolean {
  if (row.userId === actor.id) return true;
  if (row.status === 'draft' || row.status === 'withdrawn') return false;
  const isCurrentReviewer = isInReview(row.status) && row.activeManagerId === actor.id;
  return actor.role === 'hr' || isCurrentReviewer || row.reviewerId === actor.id;
}

export function assertApprovalVisible<Row extends ApprovalRow>(
  actor: Actor,
  row: Row | undefined,
): asserts row is Row {
  if (!row || !canViewApproval(actor, row)) throw createNotFoundError();
}

export async function getApprovalRow(
  context: UserContext,
  subjectType: ApprovalSubjectType,
  id: string,
): Promise<ApprovalRow> {
  const row = await selectApprovals(context, subjectType).where('approvals.id', '=', id).executeTakeFirst();
  assertApprovalVisible(context.actor, row);
  return row;
}

export function toApproval(actor: Actor, row: ApprovalRow): Approval {
  const { id, userId, status, version, submittedAt, decidedBy, rejectReason, managerName, flags } = row;
  return {
    id,
    userId,
    status,
    version,
    submittedAt,
    decidedBy,
    rejectReason,
    managerName,
    flags,
    owner: toPerson(userId, row.ownerName, row.ownerPhotoId),
    pendingParty: getPendingParty(row),
    actions: listApprovalActions(row, actor),
  };
}

/** In a query on `approvals`: the request's steps, oldest first. */
export const historyColumn = sql<ApprovalStep[]>`(
  select coalesce(json_agg(step), '[]') from (
    select kind, reason, created_at, (select name from users where id = actor_id) as actor_name
    from approval_steps where approval_id = approvals.id order by sequence) as step)`.as('history');
