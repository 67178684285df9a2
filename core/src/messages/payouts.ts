import type { ErrorCatalog, NotificationCatalog } from './format';

export const payoutErrors = {} satisfies ErrorCatalog;

export const payoutNotifications = {} satisfies NotificationCatalog;
