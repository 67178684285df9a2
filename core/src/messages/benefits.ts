import type { ErrorCatalog, NotificationCatalog } from './format';

export const benefitErrors = {} satisfies ErrorCatalog;

export const benefitNotifications = {} satisfies NotificationCatalog;
