import type { Spending, SpendingTotal } from '@parvis/core/api/insights';
import { expenseCategories } from '@parvis/core/rules/expenses';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { appearanceByCategory } from '../../config/expenses';
import { useFormatters } from '../../lib/formatters';
import { type SpendingFilter, useSpendingLines } from '../../services/insights';
import { useInsightFormatters } from './labels';
import { type PeriodParams, usePeriod } from './period';
import { RecordCard } from './RecordCard';
import { RecordListPage } from './RecordListPage';

type Props = PeriodParams & { category?: string; department?: string };

/** A figure has one category or one department, never both. */
function parseFilter(params: Props): SpendingFilter {
  const category = expenseCategories.find((name) => name === params.category);
  return category ? { category } : { department: params.department };
}

function findTotal(spending: Spending, { category, department }: SpendingFilter): SpendingTotal | undefined {
  if (category !== undefined) return spending.byCategory.find((total) => total.category === category);
  if (department !== undefined) return spending.byDepartment.find((total) => total.department === department);
  return spending;
}

export function SpendingLinesScreen(params: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatPlainDate } = useFormatters();
  const { formatDepartment } = useInsightFormatters();
  const period = usePeriod(params);
  const filter = parseFilter(params);
  const query = useSpendingLines({ ...period, ...filter });

  function getTitle(): string {
    if (filter.category !== undefined) return t(appearanceByCategory[filter.category].label);
    return filter.department === undefined ? t('All spending') : formatDepartment(filter.department);
  }

  return (
    <RecordListPage
      period={period}
      query={query}
      items={query.data}
      getFigure={({ spending, currency }) => {
        const { totalCents = 0, lineCount = 0 } = findTotal(spending, filter) ?? {};
        return {
          title: getTitle(),
          value: formatMoney(totalCents, currency),
          detail: t('{{count}} expenses', { count: lineCount }),
        };
      }}
      empty={{ icon: ReceiptText, title: t('No spending in this period') }}
      renderItem={(line) => (
        <RecordCard
          owner={line.owner}
          title={line.merchant}
          dateLabel={formatPlainDate(line.date)}
          cents={line.convertedCents}
          pillLabel={t(appearanceByCategory[line.category].label)}
          onPress={() => navigation.navigate('ExpenseReport', { id: line.reportId })}
        />
      )}
    />
  );
}
