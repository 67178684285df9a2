import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailedEntryActions } from '../../components/FailedEntryActions';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { useUnsentMessages } from '../../services/chatMessages';
import { describeMessage } from './messageText';

/** Lists every failed message, so that one can be discarded even after its group became inaccessible. */
export function FailedMessages(): ReactNode {
  const { t } = useTranslation();
  return useUnsentMessages()
    .filter(({ entry }) => entry.state === 'failed')
    .map((message) => (
      <ListCard key={message.id} edgeTone="danger" footer={<FailedEntryActions entry={message.entry} />}>
        <Text variant="strong">{t('Message not sent')}</Text>
        <Text color="secondaryText" numberOfLines={3} selectable>
          {describeMessage(message, t)}
        </Text>
      </ListCard>
    ));
}
