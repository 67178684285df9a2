import type { ErrorCatalog, NotificationCatalog } from './format';

export const cardErrors = {} satisfies ErrorCatalog;

export const cardNotifications = {} satisfies NotificationCatalog;
