import type { ExpenseLine } from '@parvis/core/api/expenses';
import { limits } from '@parvis/core/rules/limits';
import { validateLength } from '@parvis/core/rules/text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox, setMembership } from '../../components/Checkbox';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { TextField } from '../../components/fields/TextField';
import { Column } from '../../components/Flex';
import { Text } from '../../components/Text';
import { useFormatters } from '../../lib/formatters';
import { useField } from '../../lib/forms';
import { FormModal } from '../../templates/FormModal';

type ReportValues = { title: string; lineIds: string[] };

type Props = {
  title: string;
  initialValues: ReportValues;
  /** The lines to choose from. */
  lines: ExpenseLine[];
  onSave: (values: ReportValues) => Promise<unknown>;
  onClose: () => void;
};

export function ReportModal({ title, initialValues, lines, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPlainDate } = useFormatters();
  const form = useForm({ defaultValues: initialValues });
  const titleField = useField(form, 'title', (text) => validateLength(text, limits.nameLength));
  const lineIdsField = useField(form, 'lineIds', (ids) =>
    ids.length === 0 ? { code: 'report_empty' } : null,
  );
  return (
    <FormModal title={title} form={form} submitLabel={t('Save')} onSubmit={onSave} onClose={onClose}>
      <TextField
        {...titleField}
        label={t('Title (optional)')}
        hint={t('Left empty, the report is named after its dates.')}
      />
      <FieldFrame label={t('Expenses')} error={lineIdsField.error}>
        {lines.map((line) => (
          <Checkbox
            key={line.id}
            label={line.merchant}
            value={lineIdsField.value.includes(line.id)}
            onChange={(isChecked) =>
              lineIdsField.onChange(setMembership(lineIdsField.value, line.id, isChecked))
            }
          >
            <Column gap="none" grow>
              <Text variant="label" numberOfLines={1}>
                {line.merchant}
              </Text>
              <Text variant="caption" color="mutedText">
                {formatPlainDate(line.date)}
              </Text>
            </Column>
            <Text variant="strong">{formatMoney(line.amountCents, line.currency)}</Text>
          </Checkbox>
        ))}
      </FieldFrame>
    </FormModal>
  );
}
