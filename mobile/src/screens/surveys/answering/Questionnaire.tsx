import type { Survey } from '@parvis/core/api/surveys';
import { type AnswerValue, isAnswered, validateAnswer } from '@parvis/core/rules/surveys';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Flex';
import { Notice } from '../../../components/Notice';
import { SectionCard } from '../../../components/SectionCard';
import { Text } from '../../../components/Text';
import { labelByQuestionKind } from '../../../config/surveys';
import { useSurveyCommands } from '../../../services/surveys';
import { FormPage } from '../../../templates/FormPage';
import { AnswerInput } from './AnswerInput';
import { Stepper } from './Stepper';

type Props = { survey: Survey };

/** Holds the answers in memory only, so that anonymous ones are never stored on the device. */
export function Questionnaire({ survey }: Props): ReactNode {
  const { t } = useTranslation();
  const { submitAnswers } = useSurveyCommands();
  const [index, setIndex] = useState(0);
  const [valueByQuestionId, setValueByQuestionId] = useState<Record<string, AnswerValue | null>>({});

  const { questions } = survey;
  const question = questions[index];
  if (!question) return null;
  const isLastQuestion = index === questions.length - 1;
  const answers = questions.map(({ id }) => ({ questionId: id, value: valueByQuestionId[id] ?? null }));
  const completedSteps = answers.map(({ value }) => isAnswered(value));
  const firstInvalidIndex = questions.findIndex(
    (candidate) => validateAnswer(candidate, valueByQuestionId[candidate.id]) !== null,
  );
  const isComplete = firstInvalidIndex === -1;

  // The key scrolls each question to the top.
  return (
    <FormPage
      key={question.id}
      isDirty={completedSteps.includes(true)}
      actions={[
        index > 0 && {
          label: t('Previous'),
          variant: 'secondary',
          worksOffline: true,
          run: () => setIndex(index - 1),
        },
        isLastQuestion
          ? { label: t('Submit'), disabled: !isComplete, run: () => submitAnswers(survey.id, answers) }
          : { label: t('Next'), worksOffline: true, run: () => setIndex(index + 1) },
      ]}
    >
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {survey.title}
        </Text>
        {index === 0 && survey.description !== '' && <Text color="secondaryText">{survey.description}</Text>}
      </Column>
      <SectionCard>
        <Stepper currentIndex={index} completedSteps={completedSteps} />
        <Column gap="xs">
          <Text role="heading" aria-level={3} variant="heading">
            {question.label}
          </Text>
          <Text variant="caption" color="mutedText">
            {`${t(labelByQuestionKind[question.kind])} · ${question.required ? t('Required') : t('Optional')}`}
          </Text>
        </Column>
        <AnswerInput
          question={question}
          value={valueByQuestionId[question.id] ?? null}
          onChange={(value) => setValueByQuestionId((values) => ({ ...values, [question.id]: value }))}
        />
      </SectionCard>
      {isLastQuestion && !isComplete && firstInvalidIndex !== index && (
        <Button
          variant="secondary"
          label={t('Complete question {{number}} to submit', { number: firstInvalidIndex + 1 })}
          onPress={() => setIndex(firstInvalidIndex)}
        />
      )}
      {survey.anonymous ? (
        <Notice
          icon={ShieldCheck}
          title={t('Anonymous')}
          message={t(
            'Your name is not saved with your answers. HR sees results only once five people have answered.',
          )}
        />
      ) : (
        <Notice
          icon={Eye}
          tone="warning"
          title={t('Not anonymous')}
          message={t('HR sees your name with your answers.')}
        />
      )}
    </FormPage>
  );
}
