import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutboxEntry } from '../lib/outboxStore';
import { useSession } from '../lib/session';
import { ActionBar } from './ActionBar';
import { Column } from './Flex';
import { Notice } from './Notice';

type Props = { entry: OutboxEntry; onEdit?: () => void };

export function FailedEntryActions({ entry, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  return (
    <Column gap="sm">
      <Notice tone="danger" message={entry.errorMessage ?? ''} />
      <ActionBar
        compact
        actions={[
          {
            label: t('Retry'),
            variant: 'secondary',
            worksOffline: true,
            run: () => outbox.enqueueEntry(entry),
          },
          onEdit !== undefined && { label: t('Edit'), variant: 'secondary', worksOffline: true, run: onEdit },
          {
            label: t('Discard'),
            variant: 'danger',
            worksOffline: true,
            confirmation: {
              title: t('Discard this?'),
              message: t('It was not sent, and will be removed from this device.'),
            },
            run: () => outbox.discardEntry(entry.id),
          },
        ]}
      />
    </Column>
  );
}
