import type { Card } from '@parvis/core/api/cards';
import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../components/fields/SearchBox';
import { Notice } from '../../components/Notice';
import { PersonRow } from '../../components/PersonRow';
import { Pill } from '../../components/Pill';
import { formatCardNumber } from '../../config/cards';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { useCardActions } from '../../modals/cards/cardActions';
import { CardModal } from '../../modals/cards/CardModal';
import { useCardSearch } from '../../services/cards';
import { type TableColumn, TablePage } from '../../templates/TablePage';

function CardStatusPill({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  if (card.pendingStatus !== null) return <Pill label={t('Waiting for the card issuer')} tone="warning" />;
  if (card.status === 'active') return <Pill label={t('In use')} tone="success" />;
  return <Pill label={card.frozenBy === 'hr' ? t('Frozen by HR') : t('Frozen')} tone="primary" />;
}

function useCardColumns(): TableColumn<Card>[] {
  const { t } = useTranslation();
  const { providers } = useProfile();
  const { formatMoney, formatPlainDate } = useFormatters();
  const holderColumn: TableColumn<Card> = {
    title: t('Cardholder'),
    weight: 2,
    renderCell({ holder, holderActive, last4 }) {
      const cardNumber = formatCardNumber(last4);
      return (
        <PersonRow
          person={holder}
          caption={holderActive ? cardNumber : `${cardNumber} · ${t('Its holder has left')}`}
        />
      );
    },
  };
  const spendingColumn: TableColumn<Card> = {
    title: t('Month’s spending'),
    alignEnd: true,
    renderCell: (card) =>
      (providers.cardIssuer || card.statementDate !== null) &&
      formatMoney(card.monthSpentCents, card.currency),
  };
  if (!providers.cardIssuer) {
    return [
      holderColumn,
      {
        title: t('Latest statement'),
        renderCell: ({ statementDate }) => (statementDate ? formatPlainDate(statementDate) : t('None')),
      },
      spendingColumn,
    ];
  }
  return [
    holderColumn,
    { title: t('Status'), renderCell: (card) => <CardStatusPill card={card} /> },
    spendingColumn,
    {
      title: t('Balance'),
      alignEnd: true,
      renderCell: ({ balanceCents, currency }) =>
        balanceCents !== null && formatMoney(balanceCents, currency),
    },
  ];
}

export function CardTableScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { providers } = useProfile();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const query = useCardSearch(search);
  const columns = useCardColumns();
  const { listActions, modal } = useCardActions();
  return (
    <>
      <TablePage
        query={query}
        items={query.data}
        columns={columns}
        header={
          <>
            {!providers.cardIssuer && (
              <Notice
                message={t(
                  'Record your bank’s cards here, then import their statements. Only the bank can block a card.',
                )}
              />
            )}
            <SearchBox label={t('Search by name or last four digits')} value={search} onChange={setSearch} />
          </>
        }
        empty={
          search.trim() === ''
            ? {
                icon: WalletCards,
                title: t('No cards yet'),
                message: t('Add a card for each person who pays for the company.'),
              }
            : { icon: SearchX, title: t('Nothing matches your search') }
        }
        addButton={{ label: t('Add a card'), onPress: () => setIsAdding(true) }}
        actions={[
          !providers.cardIssuer &&
            Boolean(query.data?.length) && {
              label: t('Import a statement'),
              icon: FileUp,
              run: () => navigation.navigate('Import', { kind: 'card-transactions' }),
            },
        ]}
        onOpenItem={({ id }) => navigation.navigate('HrCard', { id })}
        getRowMenu={(card) => ({ title: card.holder.name, actions: listActions(card) })}
      />
      {isAdding && <CardModal onClose={() => setIsAdding(false)} />}
      {modal}
    </>
  );
}
