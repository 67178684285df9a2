import type { Survey, SurveyChanges } from '@parvis/core/api/surveys';
import type { Violation } from '@parvis/core/messages/errors';
import { addDays } from '@parvis/core/rules/dates';
import { limits } from '@parvis/core/rules/limits';
import { listLockedFields, type QuestionFields, validateSurveyWindow } from '@parvis/core/rules/surveys';
import { validateLength, validateRequiredText } from '@parvis/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateTimeField,
  type LocalDateTime,
  toInstant,
  toLocalDateTime,
  validateLocalDateTime,
} from '../../../components/fields/DateTimeField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { SectionCard } from '../../../components/SectionCard';
import { submitForm, useField } from '../../../lib/forms';
import { createId } from '../../../lib/ids';
import { useSurvey, useSurveyCommands } from '../../../services/surveys';
import { FormPage } from '../../../templates/FormPage';
import { QuestionsField } from './QuestionsField';

type SurveyValues = {
  title: string;
  description: string;
  anonymous: boolean;
  questions: QuestionFields[];
  opensAt: LocalDateTime;
  closesAt: LocalDateTime;
};

function createEmptyValues(): SurveyValues {
  const opensAt = toLocalDateTime(new Date());
  const closesAt = { date: addDays(opensAt.date, 14), time: '18:00' };
  return { title: '', description: '', anonymous: true, questions: [], opensAt, closesAt };
}

function toSurveyValues({
  title,
  description,
  anonymous,
  questions,
  opensAt,
  closesAt,
}: Survey): SurveyValues {
  return {
    title,
    description,
    anonymous,
    questions: questions.map(({ kind, label, options, required }) => ({ kind, label, options, required })),
    opensAt: toLocalDateTime(opensAt),
    closesAt: toLocalDateTime(closesAt),
  };
}

function validateClosingField(closesAt: LocalDateTime, { opensAt }: SurveyValues): Violation | null {
  if (validateLocalDateTime(opensAt)) return validateLocalDateTime(closesAt);
  return (
    validateLocalDateTime(closesAt) ??
    validateSurveyWindow(toInstant(opensAt), toInstant(closesAt), new Date())
  );
}

function SurveyForm({ survey }: { survey?: Survey }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { createSurvey, updateSurvey } = useSurveyCommands();
  const [id] = useState(() => survey?.id ?? createId());
  const phase = survey?.phase ?? 'draft';
  const lockedFields = listLockedFields(phase);

  const form = useForm({ defaultValues: survey ? toSurveyValues(survey) : createEmptyValues() });
  const title = useField(form, 'title', (text) => validateRequiredText(text, limits.nameLength));
  const description = useField(form, 'description', (text) => validateLength(text, limits.noteLength));
  const opensAt = useField(form, 'opensAt', validateLocalDateTime);
  const closesAt = useField(form, 'closesAt', validateClosingField);
  const anonymous = useField(form, 'anonymous');
  const questions = useField(form, 'questions');

  async function handleSave(values: SurveyValues): Promise<void> {
    const fields = { ...values, opensAt: toInstant(values.opensAt), closesAt: toInstant(values.closesAt) };
    const changes: SurveyChanges = { ...fields };
    for (const field of lockedFields) delete changes[field];
    await (survey ? updateSurvey(id, changes) : createSurvey({ ...fields, id }));
    navigation.popTo('Survey', { id });
  }

  return (
    <FormPage
      isDirty={form.formState.isDirty}
      actions={[
        {
          label: phase === 'draft' ? t('Save and review') : t('Save'),
          run: () => submitForm(form, handleSave),
        },
      ]}
    >
      <SectionCard>
        <TextField {...title} label={t('Title')} />
        <TextField {...description} label={t('Introduction (optional)')} lineCount={2} />
        {!lockedFields.includes('opensAt') && (
          <DateTimeField {...opensAt} label={t('Opening date')} timeLabel={t('Opening time')} />
        )}
        <DateTimeField {...closesAt} label={t('Closing date')} timeLabel={t('Closing time')} />
        {!lockedFields.includes('anonymous') && (
          <SwitchField
            {...anonymous}
            label={t('Anonymous')}
            hint={t('No names are saved with the answers, and results need five people.')}
          />
        )}
      </SectionCard>
      {lockedFields.includes('questions') ? (
        <Notice icon={Lock} message={t('Questions and anonymity cannot change once a survey is opened.')} />
      ) : (
        <QuestionsField {...questions} label={t('Questions')} />
      )}
    </FormPage>
  );
}

export function NewSurveyScreen(): ReactNode {
  return <SurveyForm />;
}

type Props = { id: string };

export function EditSurveyScreen({ id }: Props): ReactNode {
  return <QueryState query={useSurvey(id)}>{(survey) => <SurveyForm survey={survey} />}</QueryState>;
}
