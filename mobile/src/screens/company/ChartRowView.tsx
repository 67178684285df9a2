import type { ChartPerson, OrgUnit } from '@parvis/core/api/company';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Network from 'lucide-react-native/icons/network';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Flex';
import { Icon, IconWell } from '../../components/Icon';
import { PersonRow } from '../../components/PersonRow';
import { RowMenu } from '../../components/RowMenu';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../context/PreferencesContext';
import { useProfile } from '../../context/ProfileContext';
import { formatCount } from '../../lib/formatters';
import type { UnitModalTarget } from '../../modals/company/UnitModal';
import { useCompanyCommands } from '../../services/company';
import { type ChartRow, isUnit, type NodeRow, type PendingRow } from '../../services/orgChart';
import { sizes, space } from '../../theme';
import { CompactCard } from '../../components/CompactCard';

// Deeper rows are not indented further, so that a name still fits on a phone.
const maxIndentDepth = 7;

type Props = { row: ChartRow; onOpenUnitModal: (target: UnitModalTarget) => void };

function ExpansionState({ row, personCount }: { row: NodeRow; personCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.expansionState}>
      {personCount > 0 && (
        <>
          <Icon icon={Users} color="mutedText" size={14} />
          <Text variant="caption" color="mutedText">
            {formatCount(personCount)}
          </Text>
        </>
      )}
      {row.hasChildren && <Icon icon={row.isExpanded ? ChevronUp : ChevronDown} />}
    </Row>
  );
}

function PersonNode({ row, person }: { row: NodeRow; person: ChartPerson }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PersonRow
      person={person}
      caption={person.department}
      onPress={() => navigation.navigate('Colleague', { id: person.id })}
      trailing={
        row.hasChildren && (
          <Touchable
            aria-label={t('Team of {{name}}', { name: person.name })}
            aria-expanded={row.isExpanded}
            onPress={row.toggleExpanded}
          >
            <ExpansionState row={row} personCount={person.reportCount} />
          </Touchable>
        )
      }
    />
  );
}

function UnitMenu({ unit, onOpenUnitModal }: Omit<Props, 'row'> & { unit: OrgUnit }): ReactNode {
  const { t } = useTranslation();
  const { deleteUnit } = useCompanyCommands();
  return (
    <RowMenu
      title={unit.name}
      actions={[
        { label: t('Edit'), run: () => onOpenUnitModal({ unit }) },
        { label: t('Add a unit inside'), run: () => onOpenUnitModal({ parent: unit }) },
        {
          label: t('Delete'),
          variant: 'danger',
          confirmation: {
            title: t('Delete this unit?'),
            message: t('The units inside move up one level. Its people stay in the directory.'),
          },
          run: () => deleteUnit(unit.id),
        },
      ]}
    />
  );
}

function UnitNode({ row, unit, onOpenUnitModal }: Props & { row: NodeRow; unit: OrgUnit }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isHr = useProfile().role === 'hr';
  const summary = (
    <>
      <IconWell icon={Network} color="violet" size={36} />
      <Column gap="none" grow>
        <Text variant="strong">{unit.name}</Text>
        {unit.head && (
          <Text variant="caption" color="mutedText">
            {t('Led by {{name}}', { name: unit.head.name })}
          </Text>
        )}
      </Column>
      <ExpansionState row={row} personCount={unit.memberCount} />
    </>
  );
  return (
    <Row gap="none">
      {row.hasChildren ? (
        <Touchable aria-expanded={row.isExpanded} onPress={row.toggleExpanded} style={styles.unit}>
          {summary}
        </Touchable>
      ) : (
        <View style={styles.unit}>{summary}</View>
      )}
      {isHr && <UnitMenu unit={unit} onOpenUnitModal={onOpenUnitModal} />}
    </Row>
  );
}

function PendingPage({ row: { query, requestPage } }: { row: PendingRow }): ReactNode {
  const { t } = useTranslation();
  if (!query) return <Button variant="link" label={t('Show more')} onPress={requestPage} />;
  if (query.isPaused)
    return (
      <Text color="mutedText" centered>
        {t('Not available offline')}
      </Text>
    );
  const hasFailed = query.isError && !query.isFetching;
  return (
    <Row justify="center" wrap>
      {hasFailed && <Text color="dangerText">{t('This could not be loaded')}</Text>}
      <Button
        variant="link"
        label={hasFailed ? t('Retry') : t('Loading')}
        busy={!hasFailed}
        onPress={() => void query.refetch()}
      />
    </Row>
  );
}

export function ChartRowView({ row, onOpenUnitModal }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="none" align="stretch">
      {Array.from({ length: Math.min(row.depth, maxIndentDepth) }, (_value, depth) => (
        <View key={depth} style={styles.indentGuide} />
      ))}
      <Column grow>
        {'node' in row ? (
          <CompactCard>
            {isUnit(row.node) ? (
              <UnitNode row={row} unit={row.node} onOpenUnitModal={onOpenUnitModal} />
            ) : (
              <PersonNode row={row} person={row.node} />
            )}
          </CompactCard>
        ) : (
          <PendingPage row={row} />
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    // The negative margin continues the line across the gap between rows.
    indentGuide: {
      width: space.sm,
      marginStart: space.sm,
      marginTop: -space.sm,
      borderStartWidth: 1,
      borderColor: colors.border,
    },
    unit: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: sizes.control,
      outlineOffset: -2,
    },
    expansionState: { minHeight: sizes.touchTarget, paddingHorizontal: space.xs },
  }),
);
