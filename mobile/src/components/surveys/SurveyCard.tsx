import type { SurveySummary } from '@parvis/core/api/surveys';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../lib/formatters';
import { Column, Row } from '../Flex';
import { ListCard } from '../ListCard';
import { Text } from '../Text';
import { SurveyStatusPill } from './SurveyStatusPill';

type Props = { survey: SurveySummary };

export function SurveyCard({ survey }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant, formatDate } = useFormatters();
  const closingDate = formatDate(survey.closesAt);
  const questionCount = t('{{count}} questions', { count: survey.questionCount });
  return (
    <ListCard onPress={() => navigation.navigate('Survey', { id: survey.id })}>
      <Row justify="space-between" wrap>
        <Text variant="caption" color="mutedText">
          {survey.phase === 'open'
            ? t('Open until {{date}}', { date: closingDate })
            : `${formatInstant(survey.opensAt, 'd MMM')} – ${closingDate}`}
        </Text>
        <SurveyStatusPill survey={survey} />
      </Row>
      <Column gap="xs">
        <Text variant="strong" numberOfLines={3}>
          {survey.title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {`${questionCount} · ${survey.anonymous ? t('Anonymous') : t('Not anonymous')}`}
        </Text>
      </Column>
    </ListCard>
  );
}
