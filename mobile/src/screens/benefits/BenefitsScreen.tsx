import type { Benefit } from '@parvis/core/api/benefits';
import { type BenefitKind, getBenefitValidity } from '@parvis/core/rules/benefits';
import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BenefitRow } from '../../components/benefits/BenefitRow';
import { IconRow } from '../../components/IconRow';
import { SectionCard } from '../../components/SectionCard';
import { useCompanyToday } from '../../context/ProfileContext';
import type { TranslationKey } from '../../i18n';
import { useOwnBenefits } from '../../services/benefits';
import { ListPage } from '../../templates/ListPage';

const groupDefinitions: { title: TranslationKey; kinds: BenefitKind[] }[] = [
  { title: 'Meal vouchers', kinds: ['meal_voucher'] },
  { title: 'Gift vouchers', kinds: ['gift_voucher'] },
  { title: 'Bonuses and subsidies', kinds: ['bonus', 'subsidy'] },
  { title: 'Partner deals', kinds: ['partner_deal'] },
  { title: 'Agreements', kinds: ['agreement'] },
];

type BenefitGroup = { id: string; title: TranslationKey; benefits: Benefit[] };

function groupBenefits(benefits: Benefit[], today: string): BenefitGroup[] {
  function isExpired({ validUntil }: Benefit): boolean {
    return getBenefitValidity(validUntil, today) === 'expired';
  }
  const groups: BenefitGroup[] = [
    ...groupDefinitions.map(({ title, kinds }) => ({
      id: title,
      title,
      benefits: benefits.filter((benefit) => kinds.includes(benefit.kind) && !isExpired(benefit)),
    })),
    { id: 'expired', title: 'Past benefits', benefits: benefits.filter(isExpired) },
  ];
  return groups.filter((group) => group.benefits.length > 0);
}

export function BenefitsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useCompanyToday();
  const query = useOwnBenefits();
  return (
    <ListPage
      query={query}
      items={query.data && groupBenefits(query.data, today)}
      header={
        <SectionCard>
          <IconRow
            icon={HandCoins}
            title={t('Loans and advances')}
            caption={t('Interest-free, repaid from your pay')}
            onPress={() => navigation.navigate('Advances')}
          />
        </SectionCard>
      }
      renderItem={({ title, benefits }) => (
        <SectionCard title={t(title)}>
          {benefits.map((benefit) => (
            <BenefitRow
              key={benefit.id}
              benefit={benefit}
              onPress={() => navigation.navigate('Benefit', { id: benefit.id })}
            />
          ))}
        </SectionCard>
      )}
      empty={{
        icon: Gift,
        title: t('No benefits yet'),
        message: t('Vouchers, bonuses and agreements appear here once HR grants them.'),
      }}
    />
  );
}
