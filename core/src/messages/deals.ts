import type { ErrorCatalog, NotificationCatalog } from './format';

export const dealErrors = {} satisfies ErrorCatalog;

export const dealNotifications = {} satisfies NotificationCatalog;
