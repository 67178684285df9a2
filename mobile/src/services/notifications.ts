import type { Notification } from '@parvis/core/api/notifications';
import { getTargetPath } from '@parvis/core/rules/notifications';
import { useLinkTo } from '@react-navigation/native';
import { type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

export function useNotifications(): ListQuery<Notification> {
  return useApiList('GET /notifications', { query: {} }, { topics: ['notifications'] });
}

export function useUnreadCount(): number {
  return (
    useApiQuery('GET /notifications/unread', {}, { topics: ['notifications'], offline: true }).data?.count ??
    0
  );
}

/** Returns a function that marks every notification read. */
export function useInboxReader(): () => Promise<void> {
  const write = useApiWriter(['notifications']);
  return () => write('POST /notifications/read', {});
}

export function useNotificationOpener(): (notification: Notification) => void {
  const linkTo = useLinkTo();
  const write = useApiWriter(['notifications']);
  return (notification) => {
    linkTo(getTargetPath(notification));
    // If this fails, the notification only stays unread.
    if (!notification.read)
      void Promise.allSettled([write('POST /notifications/:id/read', { params: { id: notification.id } })]);
  };
}
