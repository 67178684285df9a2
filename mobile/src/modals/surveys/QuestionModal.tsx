import {
  hasOptions,
  type QuestionFields,
  questionKinds,
  surveyLimits,
  validateOptions,
} from '@parvis/core/rules/surveys';
import { validateRequiredText } from '@parvis/core/rules/text';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextBox, TextField } from '../../components/fields/TextField';
import { Column, Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { labelByQuestionKind } from '../../config/surveys';
import { type FieldProps, useField } from '../../lib/forms';
import { FormModal } from '../../templates/FormModal';

const emptyQuestion: QuestionFields = { kind: 'single', label: '', options: ['', ''], required: true };

/** Drops blank options, and those left over from another kind of question. */
function listFilledOptions({ kind, options }: QuestionFields): string[] {
  return hasOptions(kind) ? options.map((option) => option.trim()).filter((option) => option !== '') : [];
}

function OptionsField({ label, value: options, onChange, error }: FieldProps<string[]>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <FieldFrame label={label} error={error}>
        <Column gap="sm">
          {options.map((option, index) => (
            <Row key={index} gap="none">
              <Column grow>
                <TextBox
                  label={t('Choice {{number}}', { number: index + 1 })}
                  placeholder={t('Choice {{number}}', { number: index + 1 })}
                  value={option}
                  onChange={(text) =>
                    onChange(options.map((other, otherIndex) => (otherIndex === index ? text : other)))
                  }
                />
              </Column>
              {options.length > surveyLimits.minOptionCount && (
                <IconButton
                  icon={X}
                  label={t('Remove choice {{number}}', { number: index + 1 })}
                  onPress={() => onChange(options.filter((_other, otherIndex) => otherIndex !== index))}
                />
              )}
            </Row>
          ))}
        </Column>
      </FieldFrame>
      {options.length < surveyLimits.maxOptionCount && (
        <Button
          variant="link"
          icon={Plus}
          label={t('Add a choice')}
          onPress={() => onChange([...options, ''])}
        />
      )}
    </Column>
  );
}

/** Without `question`, it creates one. */
type Props = { question?: QuestionFields; onSave: (question: QuestionFields) => void; onClose: () => void };

export function QuestionModal({ question, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: question ?? emptyQuestion });
  const label = useField(form, 'label', (text) => validateRequiredText(text, surveyLimits.labelLength));
  const kind = useField(form, 'kind');
  const options = useField(form, 'options', (_options, values) =>
    validateOptions(values.kind, listFilledOptions(values)),
  );
  const required = useField(form, 'required');
  return (
    <FormModal
      title={question ? t('Edit question') : t('New question')}
      form={form}
      submitLabel={t('Done')}
      onSubmit={(values) => onSave({ ...values, options: listFilledOptions(values) })}
      onClose={onClose}
    >
      <TextField {...label} label={t('Question')} lineCount={2} />
      <ChoiceField
        {...kind}
        label={t('Kind of answer')}
        options={questionKinds.map((value) => ({ value, label: t(labelByQuestionKind[value]) }))}
      />
      {hasOptions(kind.value) && <OptionsField {...options} label={t('Choices')} />}
      <SwitchField {...required} label={t('Required')} />
    </FormModal>
  );
}
