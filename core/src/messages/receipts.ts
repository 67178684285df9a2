import type { ErrorCatalog, NotificationCatalog } from './format';

export const receiptErrors = {} satisfies ErrorCatalog;

export const receiptNotifications = {} satisfies NotificationCatalog;
