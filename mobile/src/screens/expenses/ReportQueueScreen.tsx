import type { QueueName } from '@parvis/core/rules/approvals';
import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueueTabs } from '../../components/approvals/QueueTabs';
import { ReportCard } from '../../components/expenses/ReportCard';
import type { TranslationKey } from '../../i18n';
import { useReportQueue } from '../../services/expenses';
import { ListPage } from '../../templates/ListPage';

const emptyMessageByQueue: Record<QueueName, TranslationKey> = {
  to_review: 'Nothing is waiting for your decision.',
  to_pay: 'Nothing is waiting for payment.',
  with_managers: 'Nothing is waiting for a manager.',
  history: 'Decisions will be listed here.',
};

type Props = { queue?: QueueName };

export function ReportQueueScreen({ queue = 'to_review' }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReportQueue(queue);
  return (
    <ListPage
      query={query}
      items={query.data}
      header={
        <QueueTabs
          value={queue}
          onChange={(value) => navigation.navigate('Main', { screen: 'Approvals', params: { queue: value } })}
        />
      }
      renderItem={(report) => <ReportCard report={report} receiptUrls={report.receiptUrls} />}
      empty={{ icon: ClipboardCheck, title: t('No reports here'), message: t(emptyMessageByQueue[queue]) }}
    />
  );
}
