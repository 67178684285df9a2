import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { OrgChart } from './OrgChart';
import { PageList } from './PageList';
import { PeopleSearch } from './PeopleSearch';

type Section = 'chart' | 'people' | 'pages';
type Props = { section?: Section };

export function CompanyScreen({ section = 'chart' }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabs = (
    <SegmentedControl<Section>
      value={section}
      options={[
        { value: 'chart', label: t('Org chart') },
        { value: 'people', label: t('Directory') },
        { value: 'pages', label: t('Pages') },
      ]}
      onChange={(value) => navigation.navigate('Main', { screen: 'Company', params: { section: value } })}
    />
  );
  if (section === 'people') return <PeopleSearch tabs={tabs} />;
  if (section === 'pages') return <PageList tabs={tabs} />;
  return <OrgChart tabs={tabs} />;
}
