import type { Insights } from '@parvis/core/api/insights';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Flex';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { useProfile } from '../../context/ProfileContext';
import { useInsights } from '../../services/insights';
import { ScrollPage } from '../../templates/ScrollPage';
import { ApprovalTimeSection, CategorySection, DepartmentSection, MonthSection } from './InsightSections';
import { InsightTiles } from './InsightTiles';
import { usePeriod } from './period';
import { PeriodPicker } from './PeriodPicker';

function InsightFigures({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const isHr = useProfile().role === 'hr';
  const hasSpending = insights.spending.lineCount > 0;
  const hasApprovals = insights.approvalTime.reportCount > 0;
  return (
    <>
      <InsightTiles insights={insights} />
      {hasSpending || hasApprovals ? (
        <Row gap="md" align="stretch" wrap>
          {hasSpending && insights.monthCount > 1 && <MonthSection insights={insights} />}
          {hasSpending && <CategorySection insights={insights} />}
          {hasSpending && <DepartmentSection insights={insights} />}
          {hasApprovals && <ApprovalTimeSection insights={insights} />}
        </Row>
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={t('No spending in this period')}
          message={t('Choose a longer or an earlier period.')}
        />
      )}
      <Text variant="caption" color="mutedText" centered>
        {isHr
          ? t(
              'Counts every submitted report, by the date of each expense. Drafts and rejected reports are left out.',
            )
          : t(
              'Counts the reports submitted to you or by you, by the date of each expense. Drafts and rejected reports are left out.',
            )}
      </Text>
    </>
  );
}

export function InsightsScreen(): ReactNode {
  const defaultPeriod = usePeriod({});
  const [period, setPeriod] = useState(defaultPeriod);
  const query = useInsights(period);
  return (
    <ScrollPage onRefresh={query.refetch} wide>
      <PeriodPicker period={period} currentMonth={defaultPeriod.lastMonth} onChange={setPeriod} />
      <QueryState query={query}>{(insights) => <InsightFigures insights={insights} />}</QueryState>
    </ScrollPage>
  );
}
