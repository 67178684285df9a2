import type { ErrorCatalog, NotificationCatalog } from './format';

export const importErrors = {} satisfies ErrorCatalog;

export const importNotifications = {} satisfies NotificationCatalog;
