import type { QueueName } from '@parvis/core/rules/approvals';
import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { hasOtherHr } from './records';

type QueueOrder = {
  columns: ('approvals.submittedAt' | 'approvals.updatedAt' | 'approvals.id')[];
  direction: 'asc' | 'desc';
};

// These are the SQL form of `getPendingParty`; a test checks that both agree.
const isInReview = sql<boolean>`approvals.status in ('submitted', 'manager_approved')`;
const awaitsManager = sql<boolean>`(manager.id is not null and (approvals.status = 'submitted' or not ${hasOtherHr}))`;
const isDecided = sql<boolean>`approvals.decided_by is not null and approvals.status <> 'draft'`;

function getManagerCondition(actor: Actor, queue: QueueName): RawBuilder<boolean> {
  if (queue === 'to_review')
    return sql`${isInReview} and owner.manager_id = ${actor.id} and ${awaitsManager}`;
  if (queue === 'history') return sql`approvals.reviewer_id = ${actor.id} and ${isDecided}`;
  throw new ApiError('forbidden');
}

function getHrCondition(actor: Actor, queue: QueueName): RawBuilder<boolean> {
  const isDecidable = sql`${isInReview} and approvals.user_id <> ${actor.id}`;
  const awaitsOtherManager = sql`(${awaitsManager} and manager.id <> ${actor.id})`;
  switch (queue) {
    case 'to_review':
      return sql`${isDecidable} and not ${awaitsOtherManager}`;
    case 'with_managers':
      return sql`${isDecidable} and ${awaitsOtherManager}`;
    case 'to_pay':
      return sql`approvals.status = 'approved' and approvals.payout_run_id is null`;
    case 'history':
      return isDecided;
  }
}

/** Returns the `where` condition that restricts `selectApprovals` to one of the actor's queues. */
export function getQueueCondition(actor: Actor, queue: QueueName): RawBuilder<boolean> {
  return actor.role === 'hr' ? getHrCondition(actor, queue) : getManagerCondition(actor, queue);
}

export const lastChangedFirst: QueueOrder = {
  columns: ['approvals.updatedAt', 'approvals.id'],
  direction: 'desc',
};

export function getQueueOrder(queue: QueueName): QueueOrder {
  return queue === 'history'
    ? lastChangedFirst
    : { columns: ['approvals.submittedAt', 'approvals.id'], direction: 'asc' };
}
