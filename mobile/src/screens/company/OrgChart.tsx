import Network from 'lucide-react-native/icons/network';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/fields/ChoiceField';
import { Row } from '../../components/Flex';
import { useProfile } from '../../context/ProfileContext';
import { invalidateTopics } from '../../lib/queryCache';
import { useSession } from '../../lib/session';
import { UnitModal, type UnitModalTarget } from '../../modals/company/UnitModal';
import type { ListQuery } from '../../services/apiHooks';
import { type ChartNode, useChartRows, useReportingLines, useTopUnits } from '../../services/orgChart';
import { ListPage } from '../../templates/ListPage';
import { ChartRowView } from './ChartRowView';

type TreeProps = { header: ReactNode; onOpenUnitModal: (target: UnitModalTarget) => void };

function ChartTree({
  rootsQuery,
  header,
  onOpenUnitModal,
}: TreeProps & { rootsQuery: ListQuery<ChartNode> }): ReactNode {
  const { t } = useTranslation();
  const { queryClient } = useSession();
  const isHr = useProfile().role === 'hr';
  const rows = useChartRows(rootsQuery.data ?? []);
  return (
    <ListPage
      query={rootsQuery}
      items={rows}
      header={header}
      onRefresh={() => invalidateTopics(queryClient, ['company'])}
      renderItem={(row) => <ChartRowView row={row} onOpenUnitModal={onOpenUnitModal} />}
      empty={{
        icon: Network,
        title: t('No units yet'),
        message: t('Until HR adds some, follow the reporting lines.'),
      }}
      addButton={isHr ? { label: t('New unit'), onPress: () => onOpenUnitModal({}) } : undefined}
    />
  );
}

function ReportingTree(props: TreeProps): ReactNode {
  return <ChartTree {...props} rootsQuery={useReportingLines()} />;
}

type ChartView = 'units' | 'reportingLines';
type Props = { tabs: ReactNode };

export function OrgChart({ tabs }: Props): ReactNode {
  const { t } = useTranslation();
  const unitsQuery = useTopUnits();
  const [chosenView, setChosenView] = useState<ChartView | null>(null);
  const [modalTarget, setModalTarget] = useState<UnitModalTarget | null>(null);
  const view = chosenView ?? (unitsQuery.data?.length === 0 ? 'reportingLines' : 'units');
  const header = (
    <>
      {tabs}
      <Row role="radiogroup" aria-label={t('Org chart')} wrap>
        <Chip
          icon={Network}
          label={t('Units')}
          selected={view === 'units'}
          onPress={() => setChosenView('units')}
        />
        <Chip
          icon={Users}
          label={t('Reporting lines')}
          selected={view === 'reportingLines'}
          onPress={() => setChosenView('reportingLines')}
        />
      </Row>
    </>
  );
  return (
    <>
      {view === 'units' ? (
        <ChartTree rootsQuery={unitsQuery} header={header} onOpenUnitModal={setModalTarget} />
      ) : (
        <ReportingTree header={header} onOpenUnitModal={setModalTarget} />
      )}
      {modalTarget && <UnitModal {...modalTarget} onClose={() => setModalTarget(null)} />}
    </>
  );
}
