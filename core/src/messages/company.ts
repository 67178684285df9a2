import type { ErrorCatalog, NotificationCatalog } from './format';

export const companyErrors = {} satisfies ErrorCatalog;

export const companyNotifications = {} satisfies NotificationCatalog;
