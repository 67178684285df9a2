import type { Home } from '@parvis/core/api/overview';
import { type RawBuilder, sql } from 'kysely';
import type { UserContext } from '../../platform/context';
import { countBounded } from '../../platform/database/expressions';
import { getQueueCondition } from '../approvals/queues';
import { selectApprovals } from '../approvals/records';
import { findOwnCard } from '../cards/cardQueries';
import { listUpcomingEvents } from '../events/queries';
import { getOwnStageCondition } from '../expenses/reportQueries';
import { listPosts } from '../news/postQueries';
import { listOpenSurveys } from '../surveys/queries';

const firstFeedPageSize = 10;

function countWaitingItems(context: UserContext): Promise<Home['counts']> {
  const { db, actor } = context;
  const reports = selectApprovals(context, 'expense_report').clearSelect().select('approvals.id');
  const unreportedLines = db
    .selectFrom('expenseLines')
    .select('id')
    .where('userId', '=', actor.id)
    .where('reportId', 'is', null);
  const drafts = reports.where(getOwnStageCondition(actor, 'drafts')).unionAll(unreportedLines);
  const advances = selectApprovals(context, 'advance_request').clearSelect().select('approvals.id');
  const isReviewer = actor.role !== 'employee';
  const isToReview = isReviewer ? getQueueCondition(actor, 'to_review') : null;
  const isToPay = actor.role === 'hr' ? getQueueCondition(actor, 'to_pay') : null;

  function countQueue(requests: typeof reports, condition: RawBuilder<boolean> | null): RawBuilder<number> {
    return condition ? countBounded(requests.where(condition)) : sql.lit(0);
  }
  return db
    .selectNoFrom([
      countBounded(drafts).as('drafts'),
      countBounded(reports.where(getOwnStageCondition(actor, 'in_progress'))).as('inProgress'),
      countQueue(reports, isToReview).as('toReview'),
      countQueue(reports, isToPay).as('toPay'),
      countQueue(advances, isToReview).as('loansToReview'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getHome(context: UserContext): Promise<Home> {
  return {
    counts: await countWaitingItems(context),
    card: await findOwnCard(context),
    feed: await listPosts(context, { status: 'published', limit: firstFeedPageSize }),
    upcomingEvents: await listUpcomingEvents(context),
    openSurveys: await listOpenSurveys(context),
  };
}
