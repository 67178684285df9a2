import type { AuditEntry } from '@parvis/core/api/audit';
import { validatePlainDate } from '@parvis/core/rules/dates';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Flex';
import { Text } from '../../components/Text';
import { useFormatters } from '../../lib/formatters';
import { useAuditEntries } from '../../services/audit';
import { type TableColumn, TablePage } from '../../templates/TablePage';
import { AuditEntryDialog } from './AuditEntryDialog';
import { AuditFilterBar, type AuditFilters } from './AuditFilterBar';
import { useEntryWording } from './entryWording';

function EntrySummary({ entry }: { entry: AuditEntry }): ReactNode {
  const { getTitle, formatDetails } = useEntryWording();
  const details = formatDetails(entry);
  return (
    <Column gap="none">
      <Text variant="strong">{getTitle(entry)}</Text>
      {details !== '' && (
        <Text color="secondaryText" numberOfLines={4}>
          {details}
        </Text>
      )}
    </Column>
  );
}

/** Ignores a date that is empty or only partly typed. */
function toDateFilter(date: string | undefined): string | undefined {
  return date && !validatePlainDate(date) ? date : undefined;
}

export function AuditLogScreen({ kind, userId, from, to }: AuditFilters): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<{ AuditLog: AuditFilters }>>();
  const { formatDateTime } = useFormatters();
  const [openEntry, setOpenEntry] = useState<AuditEntry | null>(null);
  const query = useAuditEntries({ kind, userId, from: toDateFilter(from), to: toDateFilter(to) });
  const filters = { kind, userId, from, to };

  const columns: TableColumn<AuditEntry>[] = [
    { title: t('What happened'), weight: 2.5, renderCell: (entry) => <EntrySummary entry={entry} /> },
    { title: t('Concerns'), renderCell: ({ userName }) => userName },
    { title: t('Done by'), renderCell: ({ actorName }) => actorName },
    { title: t('Date'), renderCell: ({ createdAt }) => formatDateTime(createdAt) },
  ];
  return (
    <>
      <TablePage
        query={query}
        items={query.data}
        columns={columns}
        onOpenItem={setOpenEntry}
        header={<AuditFilterBar filters={filters} onChange={(changes) => navigation.setParams(changes)} />}
        empty={{
          icon: ScrollText,
          title: Object.values(filters).some(Boolean)
            ? t('No entry matches these filters')
            : t('Nothing is logged yet'),
          message: t(
            'The log keeps each decision, and each change to roles, salaries, bank details, cards and settings.',
          ),
        }}
      />
      {openEntry && <AuditEntryDialog entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </>
  );
}
