import type { Benefit } from '@parvis/core/api/benefits';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ValidityPill } from '../../components/benefits/ValidityPill';
import { DetailRow } from '../../components/DetailRow';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { appearanceByBenefitKind } from '../../config/benefits';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { useBenefitActions } from '../../modals/benefits/benefitActions';
import { useBenefit } from '../../services/benefits';
import { DetailHead } from '../../templates/DetailHead';
import { ScrollPage } from '../../templates/ScrollPage';
import { LinkedText } from '../../components/LinkedText';

function BenefitDetail({ benefit, onRefresh }: { benefit: Benefit; onRefresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const { formatMoney, formatPlainDate, formatDate } = useFormatters();
  const { listBenefitActions, editModal } = useBenefitActions(() => navigation.goBack());
  const { valueCents, balanceCents, validUntil, currency } = benefit;
  const cents = balanceCents ?? valueCents;
  return (
    <ScrollPage onRefresh={onRefresh} actions={profile.role === 'hr' ? listBenefitActions(benefit) : []}>
      <DetailHead
        person={profile.id === benefit.userId ? undefined : benefit.owner}
        title={benefit.title}
        amount={cents === null ? undefined : formatMoney(cents, currency)}
        caption={
          balanceCents === null
            ? undefined
            : t('Balance on {{date}}', { date: formatDate(benefit.updatedAt) })
        }
        status={<ValidityPill validUntil={validUntil} />}
      >
        <DetailRow label={t('Type')} value={t(appearanceByBenefitKind[benefit.kind].label)} />
        {balanceCents !== null && valueCents !== null && (
          <DetailRow label={t('Value')} value={formatMoney(valueCents, currency)} />
        )}
        <DetailRow
          label={t('Valid until')}
          value={validUntil ? formatPlainDate(validUntil) : t('No end date')}
        />
      </DetailHead>
      {benefit.details !== '' && (
        <SectionCard title={t('Details')}>
          <LinkedText text={benefit.details} color="secondaryText" selectable />
        </SectionCard>
      )}
      {editModal}
    </ScrollPage>
  );
}

type Props = { id: string };

export function BenefitScreen({ id }: Props): ReactNode {
  const query = useBenefit(id);
  return (
    <QueryState query={query}>
      {(benefit) => <BenefitDetail benefit={benefit} onRefresh={query.refetch} />}
    </QueryState>
  );
}
