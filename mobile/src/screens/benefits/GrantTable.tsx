import type { BenefitGrant } from '@parvis/core/api/benefits';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Actions } from '../../components/ActionBar';
import { BenefitTitle } from '../../components/benefits/BenefitTitle';
import { Pill } from '../../components/Pill';
import { useFormatters } from '../../lib/formatters';
import { useBenefitCommands, useBenefitGrants } from '../../services/benefits';
import { TablePage } from '../../templates/TablePage';

type Props = {
  tabs: ReactNode;
  addButton: { label: string; onPress: () => void };
  onOpenGrant: (grant: BenefitGrant) => void;
};

export function GrantTable({ tabs, addButton, onOpenGrant }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { withdrawGrant } = useBenefitCommands();
  const query = useBenefitGrants();

  function listGrantActions({ id, title, withdrawnAt }: BenefitGrant): Actions {
    return [
      withdrawnAt === null && {
        label: t('Withdraw from everyone'),
        variant: 'danger',
        confirmation: {
          title: t('Withdraw this grant?'),
          message: t('Everyone who received “{{title}}” loses it, with any balance. This cannot be undone.', {
            title,
          }),
        },
        run: () => withdrawGrant(id),
      },
    ];
  }

  return (
    <TablePage
      query={query}
      items={query.data}
      header={tabs}
      columns={[
        {
          title: t('Benefit'),
          weight: 3,
          renderCell: ({ kind, title }) => <BenefitTitle kind={kind} title={title} />,
        },
        {
          title: t('Granted to'),
          weight: 2,
          renderCell: ({ audienceName }) => audienceName ?? t('Everyone'),
        },
        { title: t('Date'), renderCell: ({ createdAt }) => formatDate(createdAt) },
        {
          title: t('Beneficiaries'),
          alignEnd: true,
          renderCell: ({ recipientCount, withdrawnAt }) =>
            withdrawnAt ? <Pill label={t('Withdrawn')} /> : formatNumber(recipientCount),
        },
      ]}
      onOpenItem={onOpenGrant}
      getRowMenu={(grant) => ({ title: grant.title, actions: listGrantActions(grant) })}
      empty={{
        icon: Gift,
        title: t('No grants yet'),
        message: t('Grant one to a person, a department or everyone.'),
      }}
      addButton={addButton}
    />
  );
}
