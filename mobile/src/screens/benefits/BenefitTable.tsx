import type { Benefit, BenefitGrant } from '@parvis/core/api/benefits';
import { type BenefitKind, benefitKinds } from '@parvis/core/rules/benefits';
import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { BenefitTitle } from '../../components/benefits/BenefitTitle';
import { ValidityPill } from '../../components/benefits/ValidityPill';
import { Chip } from '../../components/fields/ChoiceField';
import { SearchBox } from '../../components/fields/SearchBox';
import { Column, Row } from '../../components/Flex';
import { Text } from '../../components/Text';
import { appearanceByBenefitKind } from '../../config/benefits';
import { useDebouncedValue } from '../../lib/debounce';
import { useFormatters } from '../../lib/formatters';
import { useBenefitActions } from '../../modals/benefits/benefitActions';
import { useAllBenefits } from '../../services/benefits';
import { type TableColumn, TablePage } from '../../templates/TablePage';

function useBenefitColumns(): TableColumn<Benefit>[] {
  const { t } = useTranslation();
  const { formatMoney, formatPlainDate } = useFormatters();
  return [
    {
      title: t('Benefit'),
      weight: 3,
      renderCell: ({ kind, title }) => <BenefitTitle kind={kind} title={title} />,
    },
    { title: t('Person'), weight: 2, renderCell: ({ owner }) => owner.name },
    {
      title: t('Value'),
      alignEnd: true,
      renderCell: ({ valueCents, currency }) => valueCents !== null && formatMoney(valueCents, currency),
    },
    {
      title: t('Balance'),
      alignEnd: true,
      renderCell: ({ balanceCents, currency }) =>
        balanceCents !== null && formatMoney(balanceCents, currency),
    },
    {
      title: t('Valid until'),
      weight: 1.5,
      alignEnd: true,
      renderCell: ({ validUntil }) =>
        validUntil !== null && (
          <Column gap="none" align="flex-end">
            <Text>{formatPlainDate(validUntil)}</Text>
            <ValidityPill validUntil={validUntil} />
          </Column>
        ),
    },
  ];
}

type Props = {
  tabs: ReactNode;
  addButton: { label: string; onPress: () => void };
  /** Restricts the table to this grant's benefits. */
  grant?: BenefitGrant;
  onClearGrant: () => void;
};

export function BenefitTable({ tabs, addButton, grant, onClearGrant }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [selectedKind, setSelectedKind] = useState<BenefitKind>();
  const filter = { q: useDebouncedValue(search.trim()), kind: selectedKind, grantId: grant?.id };
  const query = useAllBenefits(filter);
  const columns = useBenefitColumns();
  const { listBenefitActions, editModal } = useBenefitActions();
  const isFiltered = Object.values(filter).some(Boolean);
  const header = (
    <>
      {tabs}
      <SearchBox label={t('Search by person or department')} value={search} onChange={setSearch} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <Row>
          {grant && <Chip role="checkbox" label={grant.title} icon={X} selected onPress={onClearGrant} />}
          {benefitKinds.map((kind) => (
            <Chip
              key={kind}
              role="checkbox"
              label={t(appearanceByBenefitKind[kind].label)}
              selected={kind === selectedKind}
              onPress={() => setSelectedKind(kind === selectedKind ? undefined : kind)}
            />
          ))}
        </Row>
      </ScrollView>
    </>
  );
  return (
    <>
      <TablePage
        query={query}
        items={query.data}
        header={header}
        columns={columns}
        onOpenItem={({ id }) => navigation.navigate('Benefit', { id })}
        getRowMenu={(benefit) => ({
          title: `${benefit.owner.name} · ${benefit.title}`,
          actions: listBenefitActions(benefit),
        })}
        empty={
          isFiltered
            ? { icon: Gift, title: t('Nothing matches your search') }
            : {
                icon: Gift,
                title: t('No benefits yet'),
                message: t('Grant one to a person, a department or everyone.'),
              }
        }
        addButton={addButton}
      />
      {editModal}
    </>
  );
}
