import type { MoneyItem, MoneySection, MyMoney, OwnPayout } from '@parvis/core/api/myMoney';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { isInReview, openStatuses } from '@parvis/core/rules/approvals';
import { canSendTransfers } from '@parvis/core/rules/bankDetails';
import { limits } from '@parvis/core/rules/limits';
import { getNextPayMonth, sumAmounts } from '@parvis/core/rules/payouts';
import { sql } from 'kysely';
import { type Context, getCompanyToday, type UserContext } from '../../platform/context';
import { isOneOfLiterals } from '../../platform/database/expressions';
import { fetchPage } from '../../platform/database/pagination';
import { findBankDetails } from './bankDetails';
import { listInstalmentItems, listRequestItems } from './itemQueries';
import { findLastClosedMonth } from './runQueries';
import { findCompanyIban } from './settings';

function toSection(items: MoneyItem[]): MoneySection {
  return {
    totalCents: sumAmounts(items),
    items: items.filter(({ amountCents }) => amountCents > 0).slice(0, limits.pageSize),
  };
}

/** The next pay deducts what an open run has reserved, or else what is due by the next month to close. */
async function getDebts(
  context: Context,
  userId: string,
): Promise<Pick<MyMoney, 'nextDeduction' | 'outstandingCents'>> {
  const instalments = await listInstalmentItems(context, sql`approvals.user_id = ${userId}`);
  const [reservedMonth] = instalments.flatMap((instalment) => instalment.reservedMonth ?? []).sort();
  const payMonth =
    reservedMonth ?? getNextPayMonth(getCompanyToday(context), await findLastClosedMonth(context));
  const deductions = instalments.filter((instalment) =>
    reservedMonth ? instalment.reservedMonth === reservedMonth : instalment.dueMonth <= payMonth,
  );
  return { nextDeduction: { ...toSection(deductions), payMonth }, outstandingCents: sumAmounts(instalments) };
}

export async function getUserMoney(context: UserContext, userId: string): Promise<MyMoney> {
  const { currency } = context.company;
  const requests = await listRequestItems(
    context,
    sql`approvals.user_id = ${userId} and ${isOneOfLiterals('approvals.status', openStatuses)}`,
  );
  return {
    currency,
    canSendTransfers: canSendTransfers({ currency, iban: await findCompanyIban(context) }),
    bankDetails: await findBankDetails(context, userId),
    owed: toSection(requests.filter(({ status }) => status === 'approved')),
    underReview: toSection(requests.filter(({ status }) => isInReview(status))),
    ...(await getDebts(context, userId)),
  };
}

export function listUserPayouts(
  { db }: Context,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<OwnPayout>> {
  const query = db
    .selectFrom('payoutPayees as payee')
    .innerJoin('payoutRuns', 'payoutRuns.id', 'payee.runId')
    .select(['id', 'status', 'executionDate', 'payMonth', 'maskedIban'])
    .select(['payee.transferCents', 'payee.payrollCents', 'payee.deductionCents'])
    .where('userId', '=', userId)
    .where('status', '<>', 'cancelled')
    .where(sql<boolean>`payee.transfer_cents + payee.payroll_cents + payee.deduction_cents > 0`);
  return fetchPage(query, pageQuery, { columns: ['number'], direction: 'desc' });
}
