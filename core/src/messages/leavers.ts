import type { ErrorCatalog, NotificationCatalog } from './format';

export const leaverErrors = {} satisfies ErrorCatalog;

export const leaverNotifications = {} satisfies NotificationCatalog;
