import type { ErrorCatalog, NotificationCatalog } from './format';

export const auditErrors = {} satisfies ErrorCatalog;

export const auditNotifications = {} satisfies NotificationCatalog;
