import type { PayoutPreview, PayoutPreviewQuery } from '@parvis/core/api/payouts';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { calculatePayoutTotals, listClosableMonths, payeeFlags } from '@parvis/core/rules/payouts';
import { type Context, getCompanyToday, type UserContext } from '../../platform/context';
import { mapPage } from '../../platform/database/pagination';
import { toPerson } from '../people/directory';
import {
  calculateFingerprint,
  isDeductibleIn,
  listPlannedPayees,
  type PlannedPayee,
  planPayout,
} from './plan';
import { findLastClosedMonth } from './runQueries';

/** Pages in memory, since the totals and the order both depend on the whole plan. */
function slicePage(payees: PlannedPayee[], { limit, cursor = '' }: PageQuery): Page<PlannedPayee> {
  const previousKey = Buffer.from(cursor, 'base64url').toString();
  const remainingPayees = payees.filter(({ sortKey }) => sortKey > previousKey);
  const lastPayee = remainingPayees.length > limit ? remainingPayees[limit - 1] : undefined;
  return {
    items: remainingPayees.slice(0, limit),
    nextCursor: lastPayee ? Buffer.from(lastPayee.sortKey).toString('base64url') : null,
  };
}

async function countDueInstalments({ db }: Context, payMonth: string): Promise<number> {
  const { instalmentCount } = await db
    .selectFrom('instalments')
    .select((eb) => eb.fn.countAll<number>().as('instalmentCount'))
    .where('recoveredAt', 'is', null)
    .where(isDeductibleIn(payMonth))
    .executeTakeFirstOrThrow();
  return instalmentCount;
}

export async function previewRun(
  context: UserContext,
  { payMonth, ...pageQuery }: PayoutPreviewQuery,
): Promise<PayoutPreview> {
  const closableMonths = listClosableMonths(getCompanyToday(context), await findLastClosedMonth(context));
  const latestMonth = closableMonths.at(-1);
  // A month that another HR manager has just closed deducts nothing more.
  const plan = await planPayout(context, closableMonths.find((month) => month === payMonth) ?? null);
  const payees = listPlannedPayees(plan);
  const items = payees.flatMap((payee) => payee.items).filter(({ method }) => method !== 'manual');
  return {
    ...mapPage(slicePage(payees, pageQuery), (payee) => ({
      ...payee,
      ...toPerson(payee.id, payee.name, payee.photoId),
    })),
    ...calculatePayoutTotals(items),
    currency: context.company.currency,
    itemCount: items.length,
    flagCounts: payeeFlags
      .map((flag) => ({ flag, payeeCount: payees.filter(({ flags }) => flags.includes(flag)).length }))
      .filter(({ payeeCount }) => payeeCount > 0),
    closableMonths,
    dueInstalmentCount: latestMonth ? await countDueInstalments(context, latestMonth) : 0,
    hasCompanyIban: plan.companyIban !== null,
    fingerprint: calculateFingerprint(plan),
  };
}
