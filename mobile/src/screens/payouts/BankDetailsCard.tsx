import type { MyMoney } from '@parvis/core/api/myMoney';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { IconRow } from '../../components/IconRow';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import type { TranslationKey } from '../../i18n';
import { BankDetailsModal } from '../../modals/payouts/BankDetailsModal';

function getPaymentExplanation({ canSendTransfers, bankDetails }: MyMoney): TranslationKey {
  if (!canSendTransfers) return 'Your company repays expenses with your pay.';
  if (!bankDetails)
    return 'Add your IBAN to be repaid by bank transfer. Until then, expenses are added to your pay.';
  if (!bankDetails.isInEea)
    return 'This account is outside the European Economic Area, so expenses are added to your pay.';
  return 'Expenses, loans and advances are paid to this account.';
}

type Props = { money: MyMoney };

export function BankDetailsCard({ money }: Props): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { bankDetails, canSendTransfers } = money;
  return (
    <SectionCard title={t('Bank details')}>
      {bankDetails && (
        <IconRow icon={Landmark} title={bankDetails.maskedIban} caption={bankDetails.holderName} />
      )}
      <Text color="mutedText">{t(getPaymentExplanation(money))}</Text>
      {canSendTransfers && (
        <ActionBar
          actions={[
            {
              label: bankDetails ? t('Change bank details') : t('Add bank details'),
              variant: bankDetails ? 'secondary' : 'primary',
              run: () => setIsEditing(true),
            },
          ]}
        />
      )}
      {isEditing && (
        <BankDetailsModal holderName={bankDetails?.holderName} onClose={() => setIsEditing(false)} />
      )}
    </SectionCard>
  );
}
