import type { ReportStage } from '@parvis/core/rules/expenses';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportCard } from '../../components/expenses/ReportCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useOwnReports } from '../../services/expenses';
import { ListPage } from '../../templates/ListPage';
import { DraftList } from './DraftList';

function ReportList({ stage, tabs }: { stage: ReportStage; tabs: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnReports(stage);
  const message =
    stage === 'closed'
      ? t('Reports appear here once they are paid.')
      : t('Reports appear here once you submit them.');
  return (
    <ListPage
      query={query}
      items={query.data}
      header={tabs}
      renderItem={(report) => <ReportCard report={report} />}
      empty={{ icon: ReceiptText, title: t('No reports here'), message }}
      addButton={{ label: t('New expense'), onPress: () => navigation.navigate('NewExpense') }}
    />
  );
}

type Props = { stage?: ReportStage };

export function ExpensesScreen({ stage = 'drafts' }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabs = (
    <SegmentedControl<ReportStage>
      value={stage}
      options={[
        { value: 'drafts', label: t('Drafts') },
        { value: 'in_progress', label: t('In progress') },
        { value: 'closed', label: t('History') },
      ]}
      onChange={(value) => navigation.navigate('Main', { screen: 'Expenses', params: { stage: value } })}
    />
  );
  return stage === 'drafts' ? <DraftList tabs={tabs} /> : <ReportList stage={stage} tabs={tabs} />;
}
