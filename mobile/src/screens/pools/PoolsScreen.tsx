import type { Pool } from '@parvis/core/api/pools';
import type { PoolStatus } from '@parvis/core/rules/pools';
import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Flex';
import { IconWell } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useFormatters } from '../../lib/formatters';
import { usePools } from '../../services/pools';
import { ListPage } from '../../templates/ListPage';
import { PoolProgress, PoolStatusPill } from './PoolSummary';

function PoolCard({ pool }: { pool: Pool }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  return (
    <ListCard onPress={() => navigation.navigate('Pool', { id: pool.id })}>
      <Row gap="md">
        {pool.recipientId ? <IconWell icon={Gift} color="violet" /> : <IconWell icon={PiggyBank} />}
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {pool.title}
          </Text>
          <Text variant="caption" color="mutedText">
            {t('Organised by {{name}}', { name: pool.owner.name })}
          </Text>
        </Column>
      </Row>
      <Row gap="xs" wrap>
        <PoolStatusPill pool={pool} />
        {pool.hidden && <Pill label={t('Hidden from {{name}}', { name: pool.recipientName })} />}
        {pool.toConfirmCount > 0 && (
          <Pill label={t('{{count}} payments to confirm', { count: pool.toConfirmCount })} tone="warning" />
        )}
      </Row>
      <Row gap="xs" align="baseline" wrap>
        <Text variant="amount">{formatMoney(pool.collectedCents, pool.currency)}</Text>
        <Text color="mutedText">
          {t('collected of {{goal}}', { goal: formatMoney(pool.goalCents, pool.currency) })}
        </Text>
      </Row>
      <PoolProgress pool={pool} />
    </ListCard>
  );
}

export function PoolsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<PoolStatus>('open');
  const query = usePools(status);
  return (
    <ListPage
      query={query}
      items={query.data}
      header={
        <SegmentedControl<PoolStatus>
          value={status}
          onChange={setStatus}
          options={[
            { value: 'open', label: t('Open pools') },
            { value: 'closed', label: t('Closed pools') },
          ]}
        />
      }
      renderItem={(pool) => <PoolCard pool={pool} />}
      empty={{
        icon: Gift,
        title: t('No pools here'),
        message: t('Start one to collect for a gift, a farewell or a good cause.'),
      }}
      addButton={{ label: t('Start a pool'), onPress: () => navigation.navigate('NewPool') }}
    />
  );
}
