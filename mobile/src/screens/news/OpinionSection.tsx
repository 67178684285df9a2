import type { Post } from '@parvis/core/api/news';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../charts/BarChart';
import { ActionBar } from '../../components/ActionBar';
import { Column, Row } from '../../components/Flex';
import { Stars } from '../../components/news/Stars';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { useFormatters } from '../../lib/formatters';
import { OpinionModal } from '../../modals/news/OpinionModal';

type Props = { post: Post };

export function OpinionSection({ post }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const { id, averageRating, opinionCount, ratingCounts, myOpinion } = post;
  const hasChart = ratingCounts !== null && opinionCount > 0;
  return (
    <SectionCard
      title={t('Opinions')}
      link={
        hasChart
          ? { label: t('Read them'), onPress: () => navigation.navigate('PostOpinions', { id }) }
          : undefined
      }
    >
      {averageRating === null ? (
        <Text color="mutedText">{t('No opinions yet')}</Text>
      ) : (
        <Row gap="md">
          <Text variant="display">{formatNumber(averageRating)}</Text>
          <Column gap="xs">
            <Stars rating={averageRating} />
            <Text variant="caption" color="mutedText">
              {t('{{count}} opinions', { count: opinionCount })}
            </Text>
          </Column>
        </Row>
      )}
      {hasChart && (
        <BarChart
          bars={ratingCounts
            .map((value, index) => ({ label: t('{{count}} stars', { count: index + 1 }), value }))
            .reverse()}
        />
      )}
      {myOpinion && (
        <Row>
          <Text color="secondaryText" grow>
            {t('Your opinion')}
          </Text>
          <Stars rating={myOpinion.rating} />
        </Row>
      )}
      {post.actions.includes('rate') && (
        <ActionBar
          actions={[
            {
              label: myOpinion ? t('Change your opinion') : t('Give your opinion'),
              variant: myOpinion ? 'secondary' : 'primary',
              run: () => setIsEditing(true),
            },
          ]}
        />
      )}
      {isEditing && <OpinionModal post={post} onClose={() => setIsEditing(false)} />}
    </SectionCard>
  );
}
