import { approvalSpeeds } from '@parvis/core/rules/insights';
import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../lib/formatters';
import { useApprovedReports } from '../../services/insights';
import { labelBySpeed, useInsightFormatters } from './labels';
import { type PeriodParams, usePeriod } from './period';
import { RecordCard } from './RecordCard';
import { RecordListPage } from './RecordListPage';

export function ApprovedReportsScreen(params: PeriodParams & { speed?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatDuration } = useInsightFormatters();
  const period = usePeriod(params);
  const speed = approvalSpeeds.find((name) => name === params.speed);
  const query = useApprovedReports({ ...period, speed });
  return (
    <RecordListPage
      period={period}
      query={query}
      items={query.data}
      getFigure={({ approvalTime }) => {
        const { averageSeconds, bySpeed } = approvalTime;
        const { reportCount } = bySpeed.find((total) => total.speed === speed) ?? approvalTime;
        const countLabel = t('{{count}} expense reports', { count: reportCount });
        if (speed) return { title: t(labelBySpeed[speed]), value: countLabel };
        return {
          title: t('Average time to approval'),
          value: averageSeconds === null ? '–' : formatDuration(averageSeconds),
          detail: countLabel,
        };
      }}
      empty={{ icon: ClipboardCheck, title: t('No approved report matches') }}
      renderItem={(report) => (
        <RecordCard
          owner={report.owner}
          title={report.title}
          dateLabel={formatDate(report.approvedAt)}
          cents={report.totalCents}
          pillLabel={formatDuration(report.approvalSeconds)}
          onPress={() => navigation.navigate('ExpenseReport', { id: report.id })}
        />
      )}
    />
  );
}
