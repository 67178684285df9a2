import type { Insights } from '@parvis/core/api/insights';
import type { ExpenseCategory } from '@parvis/core/rules/expenses';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BarChart } from '../../charts/BarChart';
import { ColumnChart } from '../../charts/ColumnChart';
import { DonutChart } from '../../charts/DonutChart';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { appearanceByCategory } from '../../config/expenses';
import { useFormatters } from '../../lib/formatters';
import type { ColorName } from '../../theme';
import { labelBySpeed, useInsightFormatters } from './labels';
import { toPeriodParams } from './period';

const maxHalfWidthMonths = 6;
const initialDepartmentCount = 6;
const departmentCountStep = 20;

const colorByCategory: Record<ExpenseCategory, ColorName> = {
  travel: 'primary',
  lodging: 'violet',
  meal: 'warning',
  fuel: 'success',
  other: 'mutedText',
};

type Props = { insights: Insights };

export function MonthSection({ insights: { spending, currency } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatMonth } = useFormatters();
  const { formatShortAmount } = useInsightFormatters();
  return (
    <SectionCard
      title={t('By month, in {{currency}}', { currency })}
      style={spending.byMonth.length > maxHalfWidthMonths ? styles.fullWidthSection : styles.section}
    >
      <ColumnChart
        columns={spending.byMonth.map(({ month, totalCents }) => ({
          label: formatMonth(month, 'MMM'),
          value: totalCents,
          valueLabel: formatShortAmount(totalCents, currency),
          description: `${formatMonth(month)}: ${formatMoney(totalCents, currency)}`,
          onPress: () => navigation.navigate('SpendingLines', { lastMonth: month, monthCount: '1' }),
        }))}
      />
    </SectionCard>
  );
}

export function CategorySection({ insights }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { spending, currency } = insights;
  return (
    <SectionCard title={t('By category')} style={styles.section}>
      <DonutChart
        totalLabel={formatMoney(spending.totalCents, currency)}
        caption={t('{{count}} expenses', { count: spending.lineCount })}
        slices={spending.byCategory.map(({ category, totalCents }) => ({
          label: t(appearanceByCategory[category].label),
          value: totalCents,
          valueLabel: formatMoney(totalCents, currency),
          color: colorByCategory[category],
          onPress: () => navigation.navigate('SpendingLines', { ...toPeriodParams(insights), category }),
        }))}
      />
    </SectionCard>
  );
}

export function DepartmentSection({ insights }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { formatDepartment } = useInsightFormatters();
  const [visibleCount, setVisibleCount] = useState(initialDepartmentCount);
  const { byDepartment } = insights.spending;
  return (
    <SectionCard title={t('By department')} style={styles.section}>
      <BarChart
        bars={byDepartment.slice(0, visibleCount).map(({ department, totalCents }) => ({
          label: formatDepartment(department),
          value: totalCents,
          valueLabel: formatMoney(totalCents, insights.currency),
          onPress: () => navigation.navigate('SpendingLines', { ...toPeriodParams(insights), department }),
        }))}
      />
      {byDepartment.length > visibleCount && (
        <Button
          variant="link"
          label={t('Show more')}
          onPress={() => setVisibleCount(visibleCount + departmentCountStep)}
        />
      )}
    </SectionCard>
  );
}

export function ApprovalTimeSection({ insights }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bySpeed, reportCount: totalCount } = insights.approvalTime;
  return (
    <SectionCard title={t('Time to approval')} style={styles.section}>
      <BarChart
        color="violet"
        maxValue={totalCount}
        bars={bySpeed.map(({ speed, reportCount }) => ({
          label: t(labelBySpeed[speed]),
          value: reportCount,
          valueLabel: t('{{count}} expense reports', { count: reportCount }),
          onPress: () => navigation.navigate('ApprovedReports', { ...toPeriodParams(insights), speed }),
        }))}
      />
      <Text variant="caption" color="mutedText">
        {t('From submission to final approval, for the reports approved in this period.')}
      </Text>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  // Two to a row on a wide screen, one on a phone.
  section: { flexBasis: 400, flexGrow: 1, flexShrink: 1 },
  fullWidthSection: { width: '100%' },
});
