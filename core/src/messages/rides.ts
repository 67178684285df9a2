import type { ErrorCatalog, NotificationCatalog } from './format';

export const rideErrors = {} satisfies ErrorCatalog;

export const rideNotifications = {} satisfies NotificationCatalog;
