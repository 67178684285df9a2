import type { insightEndpoints } from '@parvis/core/api/insights';
import type { Routes } from '../../platform/http/routeTypes';
import { listApprovedReports } from './approvalTime';
import { getInsights } from './figures';
import { downloadReportPdf } from './reportDownload';
import { listSpendingLines } from './spending';
import { listUnlinkedCharges } from './unlinkedCharges';

export const insightRoutes: Routes<typeof insightEndpoints> = {
  'GET /insights': (context, { query }) => getInsights(context, query),
  'GET /insights/expense-lines': (context, { query }) => listSpendingLines(context, query),
  'GET /insights/approved-reports': (context, { query }) => listApprovedReports(context, query),
  'GET /insights/unlinked-charges': (context, { query }) => listUnlinkedCharges(context, query),
  'GET /expense-reports/:id/pdf': { withScope: (scope, { params }) => downloadReportPdf(scope, params.id) },
};
