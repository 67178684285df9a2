import type { Question } from '@parvis/core/api/surveys';
import { type AnswerValue, isAnswered, scaleValues, surveyLimits } from '@parvis/core/rules/surveys';
import { validateLength } from '@parvis/core/rules/text';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { setMembership } from '../../../components/Checkbox';
import { TextField } from '../../../components/fields/TextField';
import { Column, Row } from '../../../components/Flex';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook } from '../../../context/PreferencesContext';
import { useFormatters } from '../../../lib/formatters';
import { radius } from '../../../theme';

const iconsByRole = { radio: { on: CircleDot, off: Circle }, checkbox: { on: SquareCheckBig, off: Square } };

type Props = { question: Question; value: AnswerValue | null; onChange: (value: AnswerValue | null) => void };

type OptionRowProps = {
  role: keyof typeof iconsByRole;
  label: string;
  selected: boolean;
  onPress: () => void;
};

function OptionRow({ role, label, selected, onPress }: OptionRowProps): ReactNode {
  const styles = useStyles();
  const icons = iconsByRole[role];
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.choice, styles.optionRow, selected && styles.selectedChoice]}
    >
      <Icon icon={selected ? icons.on : icons.off} color={selected ? 'primaryText' : 'mutedText'} size={22} />
      <Text variant="paragraph" grow>
        {label}
      </Text>
    </Touchable>
  );
}

function SingleChoiceInput({ question, value, onChange }: Props): ReactNode {
  return (
    <Column role="radiogroup" aria-label={question.label} gap="sm">
      {question.options.map((option) => (
        <OptionRow
          key={option}
          role="radio"
          label={option}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Column>
  );
}

function MultipleChoiceInput({ question, value, onChange }: Props): ReactNode {
  const selection = Array.isArray(value) ? value : [];
  return (
    <Column role="group" aria-label={question.label} gap="sm">
      {question.options.map((option) => (
        <OptionRow
          key={option}
          role="checkbox"
          label={option}
          selected={selection.includes(option)}
          onPress={() => onChange(setMembership(selection, option, !selection.includes(option)))}
        />
      ))}
    </Column>
  );
}

function ScaleInput({ question, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Row role="radiogroup" aria-label={question.label}>
        {scaleValues.map((scaleValue) => (
          <Touchable
            key={scaleValue}
            role="radio"
            aria-checked={scaleValue === value}
            onPress={() => onChange(scaleValue)}
            style={[styles.choice, styles.scaleStep, scaleValue === value && styles.selectedChoice]}
          >
            <Text variant="amount" color={scaleValue === value ? 'primaryText' : 'secondaryText'}>
              {scaleValue}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row justify="space-between">
        <Text variant="caption" color="mutedText">
          {t('Lowest')}
        </Text>
        <Text variant="caption" color="mutedText">
          {t('Highest')}
        </Text>
      </Row>
    </Column>
  );
}

function FreeTextInput({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatViolation } = useFormatters();
  const text = typeof value === 'string' ? value : '';
  const violation = validateLength(text, surveyLimits.answerLength);
  return (
    <TextField
      label={t('Your answer')}
      value={text}
      onChange={onChange}
      lineCount={4}
      error={violation ? formatViolation(violation) : undefined}
    />
  );
}

const inputByKind = {
  single: SingleChoiceInput,
  multi: MultipleChoiceInput,
  scale: ScaleInput,
  text: FreeTextInput,
};

export function AnswerInput(props: Props): ReactNode {
  const { t } = useTranslation();
  const { question, value, onChange } = props;
  const Input = inputByKind[question.kind];
  const isClearable = !question.required && question.kind !== 'text' && isAnswered(value);
  return (
    <Column gap="xs">
      <Input {...props} />
      {isClearable && <Button variant="link" label={t('Clear my answer')} onPress={() => onChange(null)} />}
    </Column>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    choice: {
      alignItems: 'center',
      minHeight: 52,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
    },
    selectedChoice: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
    optionRow: { flexDirection: 'row', gap: 12, padding: 12 },
    scaleStep: { flex: 1, justifyContent: 'center' },
  }),
);
