import type { AuditEntry } from '@parvis/core/api/audit';
import { getTargetPath } from '@parvis/core/rules/notifications';
import { useLinkTo, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { DetailRow } from '../../components/DetailRow';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { useFormatters } from '../../lib/formatters';
import { useEntryWording } from './entryWording';

function getRequestPath({ details: { targetType, targetId } }: AuditEntry): string | null {
  const isRequest = targetType === 'expense_report' || targetType === 'advance_request';
  return isRequest ? getTargetPath({ targetType, targetId: String(targetId) }) : null;
}

type Props = { entry: AuditEntry; onClose: () => void };

export function AuditEntryDialog({ entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const { formatInstant } = useFormatters();
  const { getTitle, formatDetails } = useEntryWording();
  const { userId, userName } = entry;
  const requestPath = getRequestPath(entry);
  const details = formatDetails(entry);

  function openPerson(id: string): void {
    onClose();
    navigation.navigate('StaffMember', { id });
  }

  function openRequest(path: string): void {
    onClose();
    linkTo(path);
  }

  const footer =
    userId === null ? undefined : (
      <ActionBar
        actions={[
          { label: t('Employee record'), variant: 'secondary', run: () => openPerson(userId) },
          requestPath !== null && { label: t('Open the request'), run: () => openRequest(requestPath) },
        ]}
      />
    );
  return (
    <Dialog title={getTitle(entry)} footer={footer} onClose={onClose}>
      <DetailRow label={t('Date')} value={formatInstant(entry.createdAt, 'd MMM yyyy, HH:mm:ss')} />
      <DetailRow label={t('Done by')} value={entry.actorName} />
      {userName !== null && <DetailRow label={t('Concerns')} value={userName} />}
      {details !== '' && <Text selectable>{details}</Text>}
    </Dialog>
  );
}
