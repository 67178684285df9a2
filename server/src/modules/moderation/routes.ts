import type { moderationEndpoints } from '@parvis/core/api/moderation';
import type { Routes } from '../../platform/http/routeTypes';
import { dismissMessageReports, removeReportedMessage } from '../chat/moderation';
import { listReportedContent } from './queue';

export const moderationRoutes: Routes<typeof moderationEndpoints> = {
  'GET /moderation': (context, { query }) => listReportedContent(context, query),
  'POST /moderation/messages/:id/dismiss': (context, { params }) => dismissMessageReports(context, params.id),
  'POST /moderation/messages/:id/remove': (context, { params }) => removeReportedMessage(context, params.id),
};
