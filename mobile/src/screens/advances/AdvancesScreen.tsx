import type { AdvanceEligibility } from '@parvis/core/api/advances';
import { hasAccess } from '@parvis/core/rules/people';
import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdvanceCard } from '../../components/advances/AdvanceCard';
import { IconRow } from '../../components/IconRow';
import { SectionCard, SectionTitle } from '../../components/SectionCard';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import { useAdvanceEligibility, useOwnAdvances } from '../../services/advances';
import { DetailHead } from '../../templates/DetailHead';
import { ListPage } from '../../templates/ListPage';

function DebtSummary({ eligibility }: { eligibility: AdvanceEligibility }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const outstandingCents = eligibility.outstandingAdvanceCents + eligibility.outstandingLoanCents;
  return (
    outstandingCents > 0 && (
      <DetailHead title={t('You still owe')} amount={formatMoney(outstandingCents, eligibility.currency)} />
    )
  );
}

export function AdvancesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const isReviewer = hasAccess(useProfile().role, 'reviewer');
  const eligibilityQuery = useAdvanceEligibility();
  const query = useOwnAdvances();
  const header = (
    <>
      {isReviewer && (
        <SectionCard>
          <IconRow
            icon={ClipboardCheck}
            title={t('To review')}
            caption={t('Requests that wait for your decision')}
            onPress={() =>
              navigation.popTo('Main', { screen: 'AdvanceQueue', params: { queue: 'to_review' } })
            }
          />
        </SectionCard>
      )}
      {eligibilityQuery.data && <DebtSummary eligibility={eligibilityQuery.data} />}
      {Boolean(query.data?.length) && <SectionTitle title={t('My requests')} />}
    </>
  );
  return (
    <ListPage
      query={query}
      items={query.data}
      header={header}
      onRefresh={() => Promise.all([query.refetch(), eligibilityQuery.refetch()])}
      renderItem={(request) => <AdvanceCard request={request} />}
      empty={{
        icon: HandCoins,
        title: t('No loans or advances'),
        message: t('Ask for part of your salary early, or for an interest-free loan.'),
      }}
      addButton={{ label: t('New request'), onPress: () => navigation.navigate('NewAdvance') }}
    />
  );
}
