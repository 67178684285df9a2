import type { BenefitGrant } from '@parvis/core/api/benefits';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { BenefitTable } from './BenefitTable';
import { GrantTable } from './GrantTable';

type Tab = 'benefits' | 'grants';

export function StaffBenefitsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ tab, grant }, setView] = useState<{ tab: Tab; grant?: BenefitGrant }>({ tab: 'benefits' });
  const addButton = { label: t('Grant a benefit'), onPress: () => navigation.navigate('NewBenefitGrant') };
  const tabs = (
    <SegmentedControl<Tab>
      value={tab}
      options={[
        { value: 'benefits', label: t('By person') },
        { value: 'grants', label: t('Grants') },
      ]}
      onChange={(value) => setView({ tab: value })}
    />
  );
  return tab === 'grants' ? (
    <GrantTable
      tabs={tabs}
      addButton={addButton}
      onOpenGrant={(openedGrant) => setView({ tab: 'benefits', grant: openedGrant })}
    />
  ) : (
    <BenefitTable tabs={tabs} addButton={addButton} grant={grant} onClearGrant={() => setView({ tab })} />
  );
}
