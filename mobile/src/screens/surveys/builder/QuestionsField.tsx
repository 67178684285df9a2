import { type QuestionFields, surveyLimits } from '@parvis/core/rules/surveys';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Actions } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Flex';
import { RowMenu } from '../../../components/RowMenu';
import { SectionTitle } from '../../../components/SectionCard';
import { Text } from '../../../components/Text';
import type { FieldProps } from '../../../lib/forms';
import { QuestionModal } from '../../../modals/surveys/QuestionModal';
import { QuestionCard } from '../QuestionCard';

export function QuestionsField({
  label,
  value: questions,
  onChange,
}: FieldProps<QuestionFields[]>): ReactNode {
  const { t } = useTranslation();
  // Equal to `questions.length` while a question is being added.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function saveQuestion(index: number, question: QuestionFields): void {
    onChange([...questions.slice(0, index), question, ...questions.slice(index + 1)]);
  }

  function moveQuestion(fromIndex: number, toIndex: number): void {
    const reorderedQuestions = [...questions];
    const movedQuestions = reorderedQuestions.splice(fromIndex, 1);
    reorderedQuestions.splice(toIndex, 0, ...movedQuestions);
    onChange(reorderedQuestions);
  }

  function listQuestionActions(index: number): Actions {
    return [
      index > 0 && {
        label: t('Move up'),
        icon: ArrowUp,
        worksOffline: true,
        run: () => moveQuestion(index, index - 1),
      },
      index < questions.length - 1 && {
        label: t('Move down'),
        icon: ArrowDown,
        worksOffline: true,
        run: () => moveQuestion(index, index + 1),
      },
      {
        label: t('Delete'),
        variant: 'danger',
        worksOffline: true,
        confirmation: { title: t('Delete this question?'), message: t('It is removed from the survey.') },
        run: () => onChange(questions.filter((_question, otherIndex) => otherIndex !== index)),
      },
    ];
  }

  return (
    <Column gap="sm">
      <SectionTitle title={label} />
      {questions.map((question, index) => (
        <QuestionCard
          key={index}
          question={question}
          index={index}
          onPress={() => setEditedIndex(index)}
          trailing={<RowMenu title={question.label} actions={listQuestionActions(index)} />}
        />
      ))}
      {questions.length < surveyLimits.questionCount ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('Add a question')}
          onPress={() => setEditedIndex(questions.length)}
        />
      ) : (
        <Text color="mutedText">
          {t('A survey holds {{limit}} questions at most.', { limit: surveyLimits.questionCount })}
        </Text>
      )}
      {editedIndex !== null && (
        <QuestionModal
          question={questions[editedIndex]}
          onSave={(question) => saveQuestion(editedIndex, question)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Column>
  );
}
