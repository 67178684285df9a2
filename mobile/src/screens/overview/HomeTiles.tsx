import type { CardSummary } from '@parvis/core/api/cards';
import type { Home } from '@parvis/core/api/overview';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FilePen from 'lucide-react-native/icons/file-pen';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Flex';
import { Tile } from '../../components/Tile';
import { useProfile } from '../../context/ProfileContext';
import { formatCount, useFormatters } from '../../lib/formatters';

/** Without an issuer the balance is unknown, so the tile shows the spending in the last imported month. */
function CardTile({ card }: { card: CardSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatMonth } = useFormatters();
  const { balanceCents, statementDate, monthSpentCents, currency } = card;
  if (balanceCents === null && statementDate === null) return null;

  const balanceLabel = card.status === 'frozen' ? t('Card frozen') : t('Card balance');
  return (
    <Tile
      icon={CreditCard}
      color="success"
      label={
        balanceCents === null && statementDate !== null
          ? t('Spent in {{month}}', { month: formatMonth(statementDate, 'MMMM') })
          : balanceLabel
      }
      value={formatMoney(balanceCents ?? monthSpentCents, currency)}
      onPress={() => navigation.navigate('Main', { screen: 'Card' })}
    />
  );
}

type Props = { home: Home };

export function HomeTiles({ home: { counts, card } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile();
  return (
    <Row align="stretch" wrap>
      {role !== 'employee' && (
        <Tile
          icon={ClipboardCheck}
          color="warning"
          label={t('To review')}
          value={formatCount(counts.toReview)}
          onPress={() => navigation.navigate('Main', { screen: 'Approvals', params: { queue: 'to_review' } })}
        />
      )}
      {counts.loansToReview > 0 && (
        <Tile
          icon={HandCoins}
          color="warning"
          label={t('Loan requests')}
          value={formatCount(counts.loansToReview)}
          onPress={() =>
            navigation.navigate('Main', { screen: 'AdvanceQueue', params: { queue: 'to_review' } })
          }
        />
      )}
      {role === 'hr' && (
        <Tile
          icon={Banknote}
          color="success"
          label={t('To pay')}
          value={formatCount(counts.toPay)}
          onPress={() => navigation.navigate('Main', { screen: 'Payouts' })}
        />
      )}
      <Tile
        icon={FilePen}
        color="primaryText"
        label={t('My drafts')}
        value={formatCount(counts.drafts)}
        onPress={() => navigation.navigate('Main', { screen: 'Expenses', params: { stage: 'drafts' } })}
      />
      <Tile
        icon={Hourglass}
        color="violet"
        label={t('In progress')}
        value={formatCount(counts.inProgress)}
        onPress={() => navigation.navigate('Main', { screen: 'Expenses', params: { stage: 'in_progress' } })}
      />
      {card && <CardTile card={card} />}
    </Row>
  );
}
