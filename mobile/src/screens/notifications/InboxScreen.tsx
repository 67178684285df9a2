import type { Notification } from '@parvis/core/api/notifications';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Flex';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../lib/formatters';
import {
  useInboxReader,
  useNotificationOpener,
  useNotifications,
  useUnreadCount,
} from '../../services/notifications';
import { ListPage } from '../../templates/ListPage';

function NotificationCard({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const openNotification = useNotificationOpener();
  const { text, read, createdAt } = notification;
  return (
    <ListCard edgeTone={read ? undefined : 'primary'} onPress={() => openNotification(notification)}>
      <Text variant={read ? 'body' : 'strong'}>{text}</Text>
      <Row>
        <Text variant="caption" color="mutedText" grow>
          {formatAge(createdAt)}
        </Text>
        {!read && <Pill label={t('Unread')} tone="primary" />}
      </Row>
    </ListCard>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotifications();
  const hasUnread = useUnreadCount() > 0;
  const markInboxRead = useInboxReader();
  return (
    <ListPage
      query={query}
      items={query.data}
      renderItem={(notification) => <NotificationCard notification={notification} />}
      empty={{
        icon: Bell,
        title: t('No notifications yet'),
        message: t('Decisions and requests that concern you will appear here.'),
      }}
      actions={[
        hasUnread && {
          label: t('Mark all as read'),
          icon: CheckCheck,
          variant: 'secondary',
          run: markInboxRead,
        },
      ]}
    />
  );
}
