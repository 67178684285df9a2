import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressTrack } from '../../charts/ProgressTrack';
import { ReceiptThumbnail } from '../../components/expenses/ReceiptThumbnail';
import { FailedEntryActions } from '../../components/FailedEntryActions';
import { Column, Row } from '../../components/Flex';
import { ListCard } from '../../components/ListCard';
import { appearanceByLocalState } from '../../components/LocalStatePill';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { TranslationKey } from '../../i18n';
import { useIsOnline } from '../../lib/connectivity';
import type { LocalReceipt } from '../../services/receiptFiling';
import type { Tone } from '../../theme';

type ReceiptState = LocalReceipt['status'] | 'pending' | 'failed';

const appearanceByState: Record<
  ReceiptState,
  { label: TranslationKey; tone: Tone; caption: TranslationKey }
> = {
  pending: { ...appearanceByLocalState.pending, caption: 'It is read once it is sent.' },
  failed: { ...appearanceByLocalState.failed, caption: 'Open it to enter the details.' },
  reading: { label: 'Reading…', tone: 'primary', caption: 'You do not need to wait.' },
  incomplete: { label: 'To complete', tone: 'warning', caption: 'Open it to enter the details.' },
};

function ReceiptCard({ receipt }: { receipt: LocalReceipt }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, entry, status } = receipt;
  const { label, tone, caption } = appearanceByState[entry && entry.state !== 'sent' ? entry.state : status];
  return (
    <ListCard
      onPress={() => navigation.navigate('UnfiledReceipt', { id })}
      footer={entry?.state === 'failed' && <FailedEntryActions entry={entry} />}
    >
      <Row>
        <ReceiptThumbnail url={receipt.receiptUrl} file={entry?.file} />
        <Column gap="xs" grow>
          <Row wrap>
            <Text variant="strong" numberOfLines={2} reflow>
              {receipt.merchant ?? t('Receipt')}
            </Text>
            <Pill label={t(label)} tone={tone} />
          </Row>
          <Text variant="caption" color="mutedText">
            {t(caption)}
          </Text>
        </Column>
      </Row>
    </ListCard>
  );
}

/** `filedCount` is the number of listed lines that were made from a reading. */
type Props = { receipts: LocalReceipt[]; filedCount: number };

export function UnfiledReceiptList({ receipts, filedCount }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (receipts.length === 0) return null;
  const readingCount = receipts.filter(
    ({ status, entry }) => status === 'reading' && entry?.state !== 'failed',
  ).length;
  const progressLabel = t('{{count}} receipts left to read', { count: readingCount });
  return (
    <Column gap="sm">
      {isOnline && readingCount > 0 && (
        <>
          <Text aria-live="polite" variant="label" color="secondaryText">
            {progressLabel}
          </Text>
          <ProgressTrack label={progressLabel} fraction={1 - readingCount / (receipts.length + filedCount)} />
        </>
      )}
      {receipts.map((receipt) => (
        <ReceiptCard key={receipt.id} receipt={receipt} />
      ))}
    </Column>
  );
}
