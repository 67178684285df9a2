import type { ErrorCatalog, NotificationCatalog } from './format';

export const advanceErrors = {} satisfies ErrorCatalog;

export const advanceNotifications = {} satisfies NotificationCatalog;
