import type { ModerationItem } from '@parvis/core/api/moderation';
import { reportsToHideDeal } from '@parvis/core/rules/deals';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { ApiImage } from '../../components/ApiImage';
import { VoiceNote } from '../../components/chat/VoiceNote';
import { Row } from '../../components/Flex';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { PersonRow } from '../../components/PersonRow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { PlaybackProvider } from '../../context/PlaybackContext';
import { useFormatters } from '../../lib/formatters';
import { useChatCommands } from '../../services/chat';
import { useModerationCommands, useModerationQueue } from '../../services/moderation';
import { ListPage } from '../../templates/ListPage';
import { radius } from '../../theme';

type Props = { item: ModerationItem };

function DecisionButtons({ item }: Props): ReactNode {
  const { t } = useTranslation();
  const { keepItem, removeItem } = useModerationCommands();
  const { closeGroup } = useChatCommands();
  const { group } = item;
  return (
    <ActionBar
      compact
      actions={[
        { label: t('Keep it'), variant: 'secondary', run: () => keepItem(item) },
        group?.closed === false && {
          label: t('Close the group'),
          variant: 'secondary',
          confirmation: {
            title: t('Close this group?'),
            message: t('Nobody will be able to write in it again.'),
          },
          run: () => closeGroup(group.id),
        },
        {
          label: t('Delete'),
          variant: 'danger',
          confirmation: { title: t('Delete this for everyone?'), message: t('This cannot be undone.') },
          run: () => removeItem(item),
        },
      ]}
    />
  );
}

function ReportedItemCard({ item }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { group, mediaUrl, reportCount } = item;
  const messageOrigin =
    group?.kind === 'direct' ? t('In a direct conversation') : t('In {{name}}', { name: item.title });
  return (
    <ListCard footer={<DecisionButtons item={item} />}>
      <Row wrap>
        {item.type === 'deal' && reportCount >= reportsToHideDeal && (
          <Pill label={t('Hidden for review')} tone="danger" />
        )}
        <Pill label={t('Reported {{count}} times', { count: reportCount })} tone="warning" />
      </Row>
      <PersonRow
        person={item.author}
        caption={`${item.type === 'deal' ? t('Deal') : messageOrigin} · ${formatAge(item.reportedAt)}`}
      />
      {item.type === 'deal' && <Text variant="title">{item.title}</Text>}
      {item.body !== '' && <Text variant="paragraph">{item.body}</Text>}
      {mediaUrl !== null && item.kind === 'image' && (
        <ApiImage
          url={mediaUrl}
          label={t('Reported photo')}
          size="medium"
          contentFit="contain"
          style={styles.photo}
        />
      )}
      {mediaUrl !== null && item.kind === 'audio' && (
        <VoiceNote mediaUrl={mediaUrl} color="text" durationSec={item.durationSec ?? 0} />
      )}
      {item.reasons.length > 0 && (
        <Notice tone="warning" title={t('Why it was reported')} message={item.reasons.join('\n')} />
      )}
    </ListCard>
  );
}

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useModerationQueue();
  return (
    <PlaybackProvider>
      <ListPage
        query={query}
        items={query.data}
        renderItem={(item) => <ReportedItemCard item={item} />}
        empty={{
          icon: ShieldCheck,
          title: t('Nothing to moderate'),
          message: t('Reported deals and messages will appear here.'),
        }}
      />
    </PlaybackProvider>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: 220, borderRadius: radius.md },
});
