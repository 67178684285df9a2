import type { AdvanceEligibility } from '@parvis/core/api/advances';
import { type AdvanceType, calculateAdvanceLimit } from '@parvis/core/rules/advances';
import { openStatuses } from '@parvis/core/rules/approvals';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isOneOfLiterals } from '../../platform/database/expressions';

function sumOutstandingCents(type: AdvanceType): RawBuilder<number> {
  return sql`(
    select coalesce(sum(instalments.amount_cents), 0)::bigint
    from approvals
      join advance_requests on advance_requests.id = approvals.id
      join instalments on instalments.request_id = approvals.id
    where approvals.user_id = users.id and subject_type = 'advance_request'
      and type = ${sql.lit(type)} and recovered_at is null)`;
}

/**
 * The result reveals the user's salary, so it must never reach a reviewer. It is read in one statement, so a
 * request that is being paid counts either as open or as owed.
 */
export async function getEligibility({ db, company }: Context, userId: string): Promise<AdvanceEligibility> {
  const { monthlyNetSalaryCents, ...debts } = await db
    .selectFrom('users')
    .select((eb) => [
      'monthlyNetSalaryCents',
      sumOutstandingCents('advance').as('outstandingAdvanceCents'),
      sumOutstandingCents('loan').as('outstandingLoanCents'),
      eb
        .selectFrom('approvals')
        .select('approvals.id')
        .whereRef('userId', '=', 'users.id')
        .where('subjectType', '=', sql.lit('advance_request'))
        .where(isOneOfLiterals('status', openStatuses))
        .as('openRequestId'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...debts,
    currency: company.currency,
    advanceLimitCents: calculateAdvanceLimit(monthlyNetSalaryCents, debts.outstandingAdvanceCents),
    loanCeilingCents: company.loanCeilingCents,
  };
}
