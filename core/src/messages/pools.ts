import type { ErrorCatalog, NotificationCatalog } from './format';

export const poolErrors = {} satisfies ErrorCatalog;

export const poolNotifications = {} satisfies NotificationCatalog;
