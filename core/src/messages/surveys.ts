import type { ErrorCatalog, NotificationCatalog } from './format';

export const surveyErrors = {} satisfies ErrorCatalog;

export const surveyNotifications = {} satisfies NotificationCatalog;
