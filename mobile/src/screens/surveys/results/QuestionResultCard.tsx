import type { Question, QuestionResult } from '@parvis/core/api/surveys';
import { listChoices } from '@parvis/core/rules/surveys';
import { calculateScaleAverage, type Tally } from '@parvis/core/rules/surveyTallies';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../../charts/BarChart';
import { DonutChart } from '../../../charts/DonutChart';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Flex';
import { Notice } from '../../../components/Notice';
import { SectionCard } from '../../../components/SectionCard';
import { Text } from '../../../components/Text';
import { labelByQuestionKind } from '../../../config/surveys';
import { useFormatters } from '../../../lib/formatters';
import { AnswerList } from './AnswerList';
import { formatShare } from './shares';

const maxDonutSliceCount = 5;

function TallyChart({ question, tally }: { question: Question; tally: Tally }): ReactNode {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormatters();
  const entries = listChoices(question).map((choice, index) => {
    const value = tally.choiceCounts[index] ?? 0;
    return {
      label: String(choice),
      value,
      valueLabel: `${formatNumber(value)} · ${formatShare(value, tally.answerCount, language)}`,
    };
  });

  if (question.kind === 'single' && entries.length <= maxDonutSliceCount)
    return <DonutChart slices={entries} />;
  if (question.kind !== 'scale') return <BarChart bars={entries} maxValue={tally.answerCount} />;
  return (
    <Column gap="sm">
      <Row align="baseline">
        <Text variant="display">{formatNumber(Math.round(calculateScaleAverage(tally) * 10) / 10)}</Text>
        <Text color="secondaryText">{t('out of 5 on average')}</Text>
      </Row>
      <BarChart bars={[...entries].reverse()} maxValue={tally.answerCount} />
    </Column>
  );
}

type Props = { question: QuestionResult; index: number; anonymous: boolean };

function ResultBody({ question, anonymous }: Omit<Props, 'index'>): ReactNode {
  const { t } = useTranslation();
  const [areAuthorsShown, setAreAuthorsShown] = useState(false);
  const { tally } = question;
  if (!tally)
    return (
      <Notice
        tone="neutral"
        icon={EyeOff}
        message={t('Hidden: a question needs answers from five people.')}
      />
    );
  if (tally.answerCount === 0)
    return <Text color="mutedText">{t('Nobody has answered this question.')}</Text>;
  if (question.kind === 'text') return <AnswerList question={question} />;
  return (
    <>
      <TallyChart question={question} tally={tally} />
      {!anonymous && (
        <Button
          variant="link"
          label={areAuthorsShown ? t('Hide who answered') : t('See who answered')}
          onPress={() => setAreAuthorsShown(!areAuthorsShown)}
        />
      )}
      {areAuthorsShown && <AnswerList question={question} />}
    </>
  );
}

export function QuestionResultCard({ question, index, anonymous }: Props): ReactNode {
  const { t } = useTranslation();
  const kindLabel = t(labelByQuestionKind[question.kind]);
  return (
    <SectionCard>
      <Column gap="xs">
        <Text role="heading" aria-level={3} variant="title">{`${index + 1}. ${question.label}`}</Text>
        <Text variant="caption" color="mutedText">
          {question.tally
            ? `${kindLabel} · ${t('{{count}} answers', { count: question.tally.answerCount })}`
            : kindLabel}
        </Text>
      </Column>
      <ResultBody question={question} anonymous={anonymous} />
    </SectionCard>
  );
}
