import type { ErrorCatalog, NotificationCatalog } from './format';

export const eventErrors = {} satisfies ErrorCatalog;

export const eventNotifications = {} satisfies NotificationCatalog;
