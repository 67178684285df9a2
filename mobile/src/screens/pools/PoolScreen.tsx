import type { Pool } from '@parvis/core/api/pools';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SectionTitle } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { useProfile } from '../../context/ProfileContext';
import { useHeaderAction } from '../../layout/headerOptions';
import { useFormatters } from '../../lib/formatters';
import { ContributeModal } from '../../modals/pools/ContributeModal';
import { useContributions, usePool, usePoolCommands } from '../../services/pools';
import { DetailHead } from '../../templates/DetailHead';
import { ListPage } from '../../templates/ListPage';
import { ContributionCard } from './ContributionCard';
import { PoolProgress, PoolStatusPill } from './PoolSummary';

function PoolHead({ pool }: { pool: Pool }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPlainDate } = useFormatters();
  const { revealPool } = usePoolCommands();
  const { providers } = useProfile();
  const recipient = { name: pool.recipientName };
  return (
    <DetailHead
      title={pool.title}
      amount={formatMoney(pool.collectedCents, pool.currency)}
      caption={t('collected of {{goal}}', { goal: formatMoney(pool.goalCents, pool.currency) })}
      status={<PoolStatusPill pool={pool} />}
    >
      <PoolProgress pool={pool} />
      {pool.description !== '' && (
        <Text color="secondaryText" selectable>
          {pool.description}
        </Text>
      )}
      <DetailRow label={t('Organised by')} value={pool.owner.name} />
      {pool.recipientName !== null && <DetailRow label={t('Collected for')} value={pool.recipientName} />}
      <DetailRow label={t('Deadline')} value={formatPlainDate(pool.deadline)} />
      {!providers.paymentProvider && pool.paymentInstructions !== '' && (
        <DetailRow label={t('How to pay')} value={pool.paymentInstructions} />
      )}
      {pool.hidden && (
        <Notice icon={EyeOff} message={t('It is a surprise: {{name}} cannot see this pool.', recipient)} />
      )}
      {pool.actions.includes('reveal') && (
        <ActionBar
          actions={[
            {
              label: t('Reveal the surprise'),
              variant: 'secondary',
              confirmation: {
                title: t('Reveal this pool?'),
                message: t(
                  '{{name}} is notified, and sees the total, who gave and their messages.',
                  recipient,
                ),
              },
              run: () => revealPool(pool.id),
            },
          ]}
        />
      )}
    </DetailHead>
  );
}

function PoolDetail({ pool, onRefresh }: { pool: Pool; onRefresh: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closePool } = usePoolCommands();
  const [isContributing, setIsContributing] = useState(false);
  const { id, actions } = pool;
  const query = useContributions(id);
  useHeaderAction(
    actions.includes('edit')
      ? { icon: Pencil, label: t('Edit pool'), onPress: () => navigation.navigate('EditPool', { id }) }
      : null,
  );

  return (
    <>
      <ListPage
        query={query}
        items={query.data}
        onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
        header={
          <>
            <PoolHead pool={pool} />
            <SectionTitle title={t('Contributors')} />
          </>
        }
        renderItem={(contribution) => (
          <ContributionCard contribution={contribution} currency={pool.currency} />
        )}
        empty={{ icon: HandCoins, title: t('No contributions') }}
        actions={[
          actions.includes('close') && {
            label: t('Close pool'),
            variant: 'secondary',
            confirmation: {
              title: t('Close this pool?'),
              message: t('Nobody can contribute afterwards, and it cannot be reopened.'),
            },
            run: () => closePool(id),
          },
          actions.includes('contribute') && { label: t('Contribute'), run: () => setIsContributing(true) },
        ]}
      />
      {isContributing && <ContributeModal pool={pool} onClose={() => setIsContributing(false)} />}
    </>
  );
}

type Props = { id: string };

export function PoolScreen({ id }: Props): ReactNode {
  const query = usePool(id);
  return (
    <QueryState query={query}>{(pool) => <PoolDetail pool={pool} onRefresh={query.refetch} />}</QueryState>
  );
}
