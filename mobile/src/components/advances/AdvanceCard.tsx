import type { AdvanceRequestSummary } from '@parvis/core/api/advances';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { labelByAdvanceType } from '../../config/advances';
import { useFormatters } from '../../lib/formatters';
import { ApprovalCard } from '../approvals/ApprovalCard';
import { RepaymentProgress } from './RepaymentProgress';

type Props = { request: AdvanceRequestSummary };

export function AdvanceCard({ request }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  return (
    <ApprovalCard
      request={request}
      title={t(labelByAdvanceType[request.type])}
      caption={t('{{count}} months', { count: request.months })}
      amount={formatMoney(request.amountCents, request.currency)}
      onPress={() => navigation.navigate('Advance', { id: request.id })}
    >
      {request.outstandingCents !== 0 && <RepaymentProgress request={request} />}
    </ApprovalCard>
  );
}
