import type { Survey, SurveyResults } from '@parvis/core/api/surveys';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressTrack } from '../../../charts/ProgressTrack';
import { Column, Row } from '../../../components/Flex';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { SectionCard } from '../../../components/SectionCard';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../lib/formatters';
import { useSurveyResults } from '../../../services/surveys';
import { QuestionResultCard } from './QuestionResultCard';
import { formatShare } from './shares';

function ResponseRateCard({ results }: { results: SurveyResults }): ReactNode {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormatters();
  const { participantCount, invitedCount, snapshot } = results;
  return (
    <SectionCard title={t('Response rate')}>
      {snapshot && participantCount === 0 ? (
        <Text color="secondaryText">{t('Fewer than five people have answered so far.')}</Text>
      ) : (
        <Column gap="sm">
          <Row justify="space-between" align="baseline" wrap>
            <Text variant="display">{formatShare(participantCount, invitedCount, language)}</Text>
            <Text color="secondaryText">
              {t('{{participants}} of {{invited}} invited', {
                participants: formatNumber(participantCount),
                invited: formatNumber(invitedCount),
              })}
            </Text>
          </Row>
          <ProgressTrack label={t('Response rate')} fraction={participantCount / invitedCount} />
        </Column>
      )}
      {snapshot && (
        <Notice
          icon={ShieldCheck}
          message={t(
            'To protect anonymity, these results update at every fifth person. All answers count once the survey is closed.',
          )}
        />
      )}
    </SectionCard>
  );
}

type Props = { survey: Survey };

export function ResultsSection({ survey }: Props): ReactNode {
  return (
    <QueryState query={useSurveyResults(survey.id)}>
      {(results) => (
        <>
          <ResponseRateCard results={results} />
          {results.questions.map((question, index) => (
            <QuestionResultCard
              key={question.id}
              question={question}
              index={index}
              anonymous={survey.anonymous}
            />
          ))}
        </>
      )}
    </QueryState>
  );
}
