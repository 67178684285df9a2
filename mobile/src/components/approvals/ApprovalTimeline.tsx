import type { Approval, ApprovalStep } from '@parvis/core/api/approvals';
import type { ApprovalStepKind, PendingParty } from '@parvis/core/rules/approvals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, useColors } from '../../context/PreferencesContext';
import type { TranslationKey } from '../../i18n';
import { useFormatters } from '../../lib/formatters';
import { type ColorName, radius, space } from '../../theme';
import { Column, Row } from '../Flex';
import { SectionCard } from '../SectionCard';
import { Text } from '../Text';

const appearanceByKind: Record<ApprovalStepKind, { label: TranslationKey; color: ColorName }> = {
  submitted: { label: '{{name}} submitted it', color: 'primary' },
  withdrawn: { label: '{{name}} withdrew it', color: 'mutedText' },
  manager_skipped: { label: 'The manager’s step was skipped: no active manager', color: 'mutedText' },
  manager_approved: { label: '{{name}} approved it as manager', color: 'success' },
  manager_approved_by_hr: { label: '{{name}} (HR) approved it in the manager’s place', color: 'success' },
  approved: { label: '{{name}} gave final approval', color: 'success' },
  rejected: { label: '{{name}} rejected it', color: 'danger' },
  paid: { label: '{{name}} marked it paid', color: 'success' },
};

const labelByPendingParty: Record<PendingParty, TranslationKey> = {
  manager: 'Waiting for {{name}}',
  hr: 'Waiting for HR',
  payment: 'Waiting for payment',
  payout_run: 'In a payout run',
  nobody: 'Waiting for a reviewer',
};

type EntryProps = {
  title: string;
  caption?: string;
  reason?: string | null;
  color: ColorName;
  isLast: boolean;
};

function TimelineEntry({ title, caption, reason, color, isLast }: EntryProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row role="listitem" gap="md" align="stretch">
      <Column gap="xs" align="center">
        <View style={[styles.dot, { backgroundColor: colors[color] }]} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column gap="none" grow style={!isLast && styles.spacedEntry}>
        <Text variant="label">{title}</Text>
        {typeof reason === 'string' && <Text color="secondaryText">“{reason}”</Text>}
        {caption !== undefined && (
          <Text variant="caption" color="mutedText">
            {caption}
          </Text>
        )}
      </Column>
    </Row>
  );
}

type Props = { request: Approval & { history: ApprovalStep[] } };

export function ApprovalTimeline({ request: { history, pendingParty, managerName } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (history.length === 0) return null;
  return (
    <SectionCard title={t('Timeline')}>
      <View role="list">
        {history.map(({ kind, actorName, createdAt, reason }, index) => (
          <TimelineEntry
            key={index}
            title={t(appearanceByKind[kind].label, { name: actorName })}
            caption={formatDateTime(createdAt)}
            reason={reason}
            color={appearanceByKind[kind].color}
            isLast={!pendingParty && index === history.length - 1}
          />
        ))}
        {pendingParty && (
          <TimelineEntry
            title={t(labelByPendingParty[pendingParty], { name: managerName })}
            color="warning"
            isLast
          />
        )}
      </View>
    </SectionCard>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    dot: { width: 12, height: 12, marginTop: space.xs, borderRadius: radius.full },
    connector: { flex: 1, width: 2, backgroundColor: colors.border },
    spacedEntry: { paddingBottom: space.md },
  }),
);
