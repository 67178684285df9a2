import type { ErrorCatalog, NotificationCatalog } from './format';

export const privacyErrors = {} satisfies ErrorCatalog;

export const privacyNotifications = {} satisfies NotificationCatalog;
