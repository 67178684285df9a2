import type { ErrorCatalog, NotificationCatalog } from './format';

export const moderationErrors = {} satisfies ErrorCatalog;

export const moderationNotifications = {} satisfies NotificationCatalog;
