import type { Insights, PeriodQuery } from '@parvis/core/api/insights';
import type { UserContext } from '../../platform/context';
import { getApprovalTime } from './approvalTime';
import { disableGenericPlans, resolvePeriod } from './filters';
import { getSpending } from './spending';
import { getUnlinkedChargeTotal } from './unlinkedCharges';

export async function getInsights(context: UserContext, query: PeriodQuery): Promise<Insights> {
  const period = resolvePeriod(context, query);
  await disableGenericPlans(context);
  return {
    ...period,
    currency: context.company.currency,
    spending: await getSpending(context, period),
    approvalTime: await getApprovalTime(context, period),
    unlinkedCharges: context.actor.role === 'hr' ? await getUnlinkedChargeTotal(context, period) : null,
  };
}
