import { openStatuses } from '@parvis/core/rules/approvals';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isOneOfLiterals } from '../../platform/database/expressions';

type Balances = { openRequestCount: number; owedToPersonCents: number; owedByPersonCents: number };

/** Totals what is unsettled between the company and `userId`. */
export function getBalances({ db }: Context, userId: string): Promise<Balances> {
  const owedByPersonCents = sql<number>`(
    select coalesce(sum(amount_cents), 0)::bigint from instalments join approvals as loan on loan.id = request_id
    where loan.user_id = ${userId} and recovered_at is null)`;
  return db
    .selectFrom('approvals')
    .leftJoin('expenseReports', 'expenseReports.id', 'approvals.id')
    .select([
      sql<number>`count(*)`.as('openRequestCount'),
      sql<number>`coalesce(sum(reimbursable_cents), 0)::bigint`.as('owedToPersonCents'),
      owedByPersonCents.as('owedByPersonCents'),
    ])
    .where('approvals.userId', '=', userId)
    .where(isOneOfLiterals('approvals.status', openStatuses))
    .executeTakeFirstOrThrow();
}
