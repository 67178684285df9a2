import { type GroupKind, listMessageActions } from '@parvis/core/rules/chat';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar, type Actions } from '../../../components/ActionBar';
import { ApiImage } from '../../../components/ApiImage';
import { Dialog } from '../../../components/Dialog';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../context/ProfileContext';
import { useFormatters } from '../../../lib/formatters';
import { useSession } from '../../../lib/session';
import { ReportMessageModal } from '../../../modals/chat/ReportMessageModal';
import { useChatCommands } from '../../../services/chat';
import type { LocalMessage } from '../../../services/chatMessages';
import { useFileDownloader } from '../../../services/files';
import { describeMessage } from '../messageText';
import { LinkedText } from '../../../components/LinkedText';

type Props = { message: LocalMessage; groupKind: GroupKind; onClose: () => void };

export function MessageDialog({ message, groupKind, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { outbox } = useSession();
  const { deleteMessage } = useChatCommands();
  const downloadFile = useFileDownloader();
  const profile = useProfile();
  const [isReporting, setIsReporting] = useState(false);
  if (isReporting) return <ReportMessageModal messageId={message.id} onClose={onClose} />;

  const photoUrl = message.kind === 'image' ? message.mediaUrl : null;
  const allowedActions = message.entry ? [] : listMessageActions(message, groupKind, profile);
  const actions: Actions = [
    photoUrl !== null && {
      label: t('Save the photo'),
      icon: Download,
      variant: 'secondary',
      run: () => downloadFile(photoUrl, t('Photo')),
    },
    allowedActions.includes('report') && {
      label: t('Report this message'),
      icon: Flag,
      variant: 'secondary',
      run: () => setIsReporting(true),
    },
    (allowedActions.includes('delete') || allowedActions.includes('remove')) && {
      label: t('Delete'),
      icon: Trash,
      variant: 'danger',
      confirmation: { title: t('Delete this message for everyone?'), message: t('This cannot be undone.') },
      run: () => deleteMessage(message.id),
    },
    message.entry !== undefined && {
      label: t('Discard'),
      icon: Trash,
      variant: 'danger',
      worksOffline: true,
      confirmation: {
        title: t('Discard this?'),
        message: t('It was not sent, and will be removed from this device.'),
      },
      run: () => outbox.discardEntry(message.id),
    },
  ];
  return (
    <Dialog title={message.sender.name} onClose={onClose} footer={<ActionBar stacked actions={actions} />}>
      {photoUrl !== null && (
        <ApiImage url={photoUrl} label={t('Photo')} contentFit="contain" style={styles.photo} />
      )}
      {(photoUrl === null || message.body !== '') && (
        <LinkedText text={describeMessage(message, t)} selectable />
      )}
      <Text variant="caption" color="mutedText">
        {formatDateTime(message.sentAt)}
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1 },
});
