import type { Departure } from '@parvis/core/api/leavers';
import type { LeaverCardState } from '@parvis/core/rules/leavers';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { IconRow } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { SectionCard } from '../../components/SectionCard';
import { useFormatters } from '../../lib/formatters';
import { formatCardNumber } from '../../config/cards';

type Props = { departure: Departure };

export function CompanyCardSection({ departure: { card, active, currency } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  if (!card) return null;

  const captionByState: Record<LeaverCardState, string> = {
    active: active ? t('Will be frozen') : t('Still accepts payments'),
    freeze_pending: t('Freeze not confirmed yet'),
    frozen: t('Frozen'),
    unmanaged: t('Managed by the bank'),
  };
  return (
    <SectionCard title={t('Company card')}>
      <IconRow
        icon={CreditCard}
        color="violet"
        title={formatCardNumber(card.last4)}
        caption={captionByState[card.state]}
        onPress={() => navigation.navigate('HrCard', { id: card.id })}
      />
      {card.state === 'unmanaged' && (
        <Notice tone="warning" message={t('Parvis cannot freeze this card. Ask the bank to block it.')} />
      )}
      {card.state === 'freeze_pending' && (
        <Notice
          tone="warning"
          message={t('The card may still accept payments. Parvis keeps asking the issuer to freeze it.')}
        />
      )}
      {card.supportPhone !== null && card.state !== 'frozen' && (
        <DetailRow label={t('Bank’s phone number')} value={card.supportPhone} />
      )}
      {card.unreportedCents > 0 && (
        <DetailRow label={t('Payments in no report')} value={formatMoney(card.unreportedCents, currency)} />
      )}
    </SectionCard>
  );
}
