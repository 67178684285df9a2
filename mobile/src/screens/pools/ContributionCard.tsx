import type { Contribution } from '@parvis/core/api/pools';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { PersonRow } from '../../components/PersonRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../lib/formatters';
import { usePoolCommands } from '../../services/pools';

function UnpaidNotice({ contribution }: { contribution: Contribution }): ReactNode {
  const { t } = useTranslation();
  const { status, method, actions } = contribution;
  if (status === 'paid' || actions.includes('confirm')) return null;
  const messages = {
    provider: {
      pending: t('Payment pending. It will be charged only once, so there is no need to pay again.'),
      failed: t('The payment failed. Nothing was charged.'),
    },
    direct: {
      pending: t('Pending until the organiser confirms that it arrived.'),
      failed: t('Cancelled or not received. It is not counted.'),
    },
  };
  return <Notice tone={status === 'pending' ? 'warning' : 'neutral'} message={messages[method][status]} />;
}

type Props = { contribution: Contribution; currency: string };

export function ContributionCard({ contribution, currency }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { confirmContribution, cancelContribution } = usePoolCommands();
  const { id, contributor, amountCents, message, status, actions } = contribution;
  const amount = amountCents === null ? null : formatMoney(amountCents, currency);
  const canConfirm = actions.includes('confirm');

  const footer = actions.length > 0 && (
    <ActionBar
      compact
      actions={[
        actions.includes('cancel') && {
          label: canConfirm ? t('Not received') : t('Cancel contribution'),
          variant: 'secondary',
          confirmation: {
            title: t('Cancel this contribution?'),
            message: t('It will not count towards the pool.'),
            cancelLabel: t('Keep contribution'),
          },
          run: () => cancelContribution(id),
        },
        canConfirm && {
          label: t('Money received'),
          confirmation: {
            title: t('Did the money arrive?'),
            message: t('Confirm that you received {{amount}} from {{name}}. This cannot be undone.', {
              amount,
              name: contributor.name,
            }),
          },
          run: () => confirmContribution(id),
        },
      ]}
    />
  );
  return (
    <ListCard footer={footer} edgeTone={canConfirm ? 'warning' : undefined}>
      <PersonRow
        person={contributor}
        caption={canConfirm ? t('Waiting for your confirmation') : undefined}
        trailing={
          amount !== null && (
            <Text variant="title" color={status === 'paid' ? 'text' : 'mutedText'}>
              {amount}
            </Text>
          )
        }
      />
      {message !== '' && <Text color="secondaryText">{message}</Text>}
      <UnpaidNotice contribution={contribution} />
    </ListCard>
  );
}
