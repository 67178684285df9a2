import type { ErrorCatalog, NotificationCatalog } from './format';

export const insightErrors = {} satisfies ErrorCatalog;

export const insightNotifications = {} satisfies NotificationCatalog;
