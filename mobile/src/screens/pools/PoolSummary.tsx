import type { Pool } from '@parvis/core/api/pools';
import { millisecondsPerDay } from '@parvis/core/rules/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressTrack } from '../../charts/ProgressTrack';
import { Column, Row } from '../../components/Flex';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useCompanyToday } from '../../context/ProfileContext';

type Props = { pool: Pool };

export function PoolStatusPill({ pool }: Props): ReactNode {
  const { t } = useTranslation();
  const dayCount = (Date.parse(pool.deadline) - Date.parse(useCompanyToday())) / millisecondsPerDay;
  if (pool.status === 'closed') return <Pill label={t('Pool closed')} />;
  if (dayCount < 1) return <Pill label={t('Last day to give')} tone="warning" />;
  return <Pill label={t('{{count}} days to go', { count: dayCount })} tone="primary" />;
}

export function PoolProgress({ pool }: Props): ReactNode {
  const { t } = useTranslation();
  const percent = Math.floor((pool.collectedCents * 100) / pool.goalCents);
  const isReached = percent >= 100;
  const label = isReached ? t('Goal reached') : t('{{percent}}% of the goal', { percent });
  return (
    <Column gap="sm">
      <ProgressTrack label={label} fraction={percent / 100} color={isReached ? 'success' : 'primary'} />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="mutedText">
          {t('{{count}} contributors', { count: pool.contributorCount })}
        </Text>
        <Text variant="captionStrong" color={isReached ? 'successText' : 'secondaryText'}>
          {label}
        </Text>
      </Row>
    </Column>
  );
}
