import type { ErrorCatalog, NotificationCatalog } from './format';

export const newsErrors = {} satisfies ErrorCatalog;

export const newsNotifications = {} satisfies NotificationCatalog;
