import type { ImportResult, ImportRow } from '@parvis/core/api/imports';
import {
  type ImportField,
  importLimits,
  type ImportOutcome,
  importOutcomes,
} from '@parvis/core/rules/imports';
import type { Role } from '@parvis/core/rules/people';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/fields/ChoiceField';
import { Column, Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { configByImportOutcome, labelByImportField } from '../../config/imports';
import { labelByRole } from '../../config/people';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import type { PreviewProps } from './previewProps';

const pageSize = 20;

type CardProps = { item: ImportRow; errors: ImportResult['errors']; trailing: ReactNode };

function RowCard({
  item: { row, outcome, label, detail, date, amount, changes = [] },
  errors,
  trailing,
}: CardProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useProfile().company;
  const { formatMoney, formatPlainDate } = useFormatters();

  function formatValue(field: ImportField, value: string | number): string {
    if (typeof value === 'number') return formatMoney(value, currency);
    return field === 'role' ? t(labelByRole[value as Role]) : value;
  }

  return (
    <ListCard edgeTone={configByImportOutcome[outcome].tone} trailing={trailing}>
      <Row align="flex-start">
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {label}
          </Text>
          <Text variant="caption" color="mutedText">
            {[t('Row {{row}}', { row }), date && formatPlainDate(date), detail].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {amount && (
          <View>
            <Text variant="strong">{formatMoney(amount.cents, amount.currency)}</Text>
          </View>
        )}
      </Row>
      {changes.length > 0 && (
        <Row wrap gap="md" align="flex-start">
          {changes.map(({ field, from, to }) => (
            <Column key={field} gap="none" style={styles.change}>
              <Text variant="caption" color="mutedText">
                {t(labelByImportField[field])}
              </Text>
              <Text>
                {[from, to].flatMap((value) => (value === null ? [] : formatValue(field, value))).join(' → ')}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      {errors.map(({ column, value, message }, index) => (
        <Column key={index} gap="none">
          {column !== null && (
            <Text variant="captionStrong" color="secondaryText">
              {[column, value].filter(Boolean).join(' · ')}
            </Text>
          )}
          <Text color="dangerText">{message}</Text>
        </Column>
      ))}
    </ListCard>
  );
}

export function PreviewRows({
  kind,
  preview,
  choices: { excludedRows = [] },
  onChange,
}: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [selection, setSelection] = useState<{ outcome?: ImportOutcome; rowCount: number }>({
    rowCount: pageSize,
  });
  const isStatement = kind === 'card-transactions';
  const outcomes = importOutcomes.filter((candidate) => preview.counts[candidate] > 0);
  const outcome = outcomes.find((candidate) => candidate === selection.outcome) ?? outcomes[0];
  if (!outcome) return null;

  // A statement's credits come first, since the payment of the bill is among them.
  const matches = preview.rows.filter((item) => item.outcome === outcome);
  const credits =
    isStatement && outcome === 'created' ? matches.filter(({ amount }) => (amount?.cents ?? 0) > 0) : [];
  const items = [...new Set([...credits, ...matches])];

  function renderToggle({ row, outcome: rowOutcome }: ImportRow): ReactNode {
    if (excludedRows.includes(row)) {
      return (
        <IconButton
          icon={Undo2}
          label={t('Include row {{row}}', { row })}
          onPress={() => onChange({ excludedRows: excludedRows.filter((other) => other !== row) })}
        />
      );
    }
    const canExclude = rowOutcome === 'refused' || (isStatement && rowOutcome === 'created');
    if (!canExclude || excludedRows.length >= importLimits.excludedRows) return undefined;
    return (
      <IconButton
        icon={CircleMinus}
        label={t('Leave out row {{row}}', { row })}
        onPress={() => onChange({ excludedRows: [...excludedRows, row] })}
      />
    );
  }

  return (
    <Column gap="sm">
      <Row wrap role="radiogroup" aria-label={t('Rows to show')}>
        {outcomes.map((candidate) => (
          <Chip
            key={candidate}
            label={`${t(configByImportOutcome[candidate].label)} · ${formatNumber(preview.counts[candidate])}`}
            selected={candidate === outcome}
            onPress={() => setSelection({ outcome: candidate, rowCount: pageSize })}
          />
        ))}
      </Row>
      {credits.length > 0 && (
        <Notice
          icon={CircleMinus}
          message={t(
            'Positive rows count as refunds. Leave out any that is not one, such as the payment of the card’s bill.',
          )}
        />
      )}
      {items.slice(0, selection.rowCount).map((item) => (
        <RowCard
          key={item.row}
          item={item}
          errors={preview.errors.filter(({ row }) => row === item.row)}
          trailing={renderToggle(item)}
        />
      ))}
      {items.length > selection.rowCount && (
        <Button
          label={t('Show more')}
          variant="link"
          onPress={() => setSelection({ outcome, rowCount: selection.rowCount + pageSize })}
        />
      )}
      {preview.counts[outcome] > items.length && (
        <Text variant="caption" color="mutedText" centered>
          {t('The preview lists the first {{rowCount}} rows.', { rowCount: items.length })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ change: { flexShrink: 1 } });
