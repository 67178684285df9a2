import type { ErrorCatalog, NotificationCatalog } from './format';

export const chatErrors = {} satisfies ErrorCatalog;

export const chatNotifications = {} satisfies NotificationCatalog;
