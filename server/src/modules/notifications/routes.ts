import type { notificationEndpoints } from '@parvis/core/api/notifications';
import type { Routes } from '../../platform/http/routeTypes';
import { countUnreadNotifications, listNotifications, markInboxRead, markNotificationRead } from './inbox';

export const notificationRoutes: Routes<typeof notificationEndpoints> = {
  'GET /notifications': (context, { query }) => listNotifications(context, query),
  'GET /notifications/unread': countUnreadNotifications,
  'POST /notifications/read': markInboxRead,
  'POST /notifications/:id/read': (context, { params }) => markNotificationRead(context, params.id),
};
