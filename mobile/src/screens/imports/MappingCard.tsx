import { fieldsByImportKind, type ImportField } from '@parvis/core/rules/imports';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { SelectField } from '../../components/fields/SelectField';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { labelByImportField } from '../../config/imports';
import type { PreviewProps } from './previewProps';

export function MappingCard({ kind, preview, choices, onChange }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { columns, errors } = preview;
  const [isEditing, setIsEditing] = useState(errors.some(({ row }) => row === null));
  const fields: readonly ImportField[] = fieldsByImportKind[kind];
  const mapping = { ...preview.mapping, ...choices.mapping };
  const unusedNames = columns.filter(({ used, sample }) => !used && sample).map(({ name }) => name);
  const options = [
    { value: null, label: t('No column') },
    ...columns.map(({ name, sample }, index) => ({ value: index, label: name, description: sample })),
  ];

  function renderField(field: ImportField): ReactNode {
    const label = t(labelByImportField[field]);
    const index = mapping[field] ?? null;
    if (isEditing) {
      return (
        <SelectField<number | null>
          key={field}
          label={label}
          options={options}
          value={index}
          onChange={(value) => onChange({ mapping: { ...choices.mapping, [field]: value } })}
        />
      );
    }
    return index !== null && <DetailRow key={field} label={label} value={columns[index]?.name ?? ''} />;
  }

  return (
    <SectionCard
      title={t('Columns')}
      link={{ label: isEditing ? t('Done') : t('Edit'), onPress: () => setIsEditing(!isEditing) }}
    >
      {fields.map(renderField)}
      {unusedNames.length > 0 && (
        <Text variant="caption" color="mutedText">
          {t('Not imported: {{names}}', { names: unusedNames.join(', ') })}
        </Text>
      )}
    </SectionCard>
  );
}
