import { type AuditKind, auditKinds } from '@parvis/core/rules/audit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DateField } from '../../components/fields/DateField';
import { PersonField } from '../../components/fields/PersonField';
import { SelectField } from '../../components/fields/SelectField';
import { Column, Row } from '../../components/Flex';
import type { TranslationKey } from '../../i18n';
import { useFilteredPerson } from '../../services/audit';
import { scaleWithText } from '../../theme';

export type AuditFilters = { kind?: AuditKind; userId?: string; from?: string; to?: string };

const labelByKind: Record<AuditKind, TranslationKey> = {
  people: 'Roles, managers and contacts',
  salaries: 'Salaries',
  bank_details: 'Bank details',
  leavers: 'Leavers',
  decisions: 'Decisions',
  payments: 'Payments',
  cards: 'Cards',
  benefits: 'Benefits',
  moderation: 'Moderation',
  settings: 'Settings and imports',
};

const clearedFilters = { kind: undefined, userId: undefined, from: undefined, to: undefined };

type Props = { filters: AuditFilters; onChange: (changes: AuditFilters) => void };

export function AuditFilterBar({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const person = useFilteredPerson(filters.userId);
  const kindOptions = auditKinds.map((value) => ({ value, label: t(labelByKind[value]) }));
  return (
    <Column gap="xs">
      <Row wrap gap="sm" align="flex-start">
        <Column style={styles.field}>
          <SelectField<AuditKind | 'all'>
            label={t('Kind of entry')}
            value={filters.kind ?? 'all'}
            options={[{ value: 'all', label: t('All kinds') }, ...kindOptions]}
            onChange={(kind) => onChange({ kind: kind === 'all' ? undefined : kind })}
          />
        </Column>
        <Column style={styles.field}>
          <PersonField
            clearable
            label={t('Person')}
            value={person}
            onChange={(selection) => onChange({ userId: selection?.id })}
          />
        </Column>
        <Column style={styles.field}>
          <DateField
            label={t('First day')}
            value={filters.from ?? ''}
            onChange={(from) => onChange({ from })}
          />
        </Column>
        <Column style={styles.field}>
          <DateField label={t('Last day')} value={filters.to ?? ''} onChange={(to) => onChange({ to })} />
        </Column>
      </Row>
      {Object.values(filters).some(Boolean) && (
        <Row justify="flex-end">
          <Button label={t('Clear filters')} variant="link" onPress={() => onChange(clearedFilters)} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: scaleWithText(150) },
});
