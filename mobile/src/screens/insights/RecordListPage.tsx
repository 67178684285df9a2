import type { Insights } from '@parvis/core/api/insights';
import type { Period } from '@parvis/core/rules/insights';
import type { ReactNode } from 'react';
import { useInsights } from '../../services/insights';
import { DetailHead } from '../../templates/DetailHead';
import { ListPage, type ListPageProps } from '../../templates/ListPage';
import { useInsightFormatters } from './labels';

type Figure = { title: string; value: string; detail?: string };

type Props<Item> = Pick<ListPageProps<Item>, 'query' | 'items' | 'renderItem' | 'empty'> & {
  period: Period;
  getFigure: (insights: Insights) => Figure;
};

/** A figure, above the records behind it. */
export function RecordListPage<Item extends { id: string }>({
  period,
  getFigure,
  ...listProps
}: Props<Item>): ReactNode {
  const { formatPeriod } = useInsightFormatters();
  const insightsQuery = useInsights(period);
  const figure = insightsQuery.data && getFigure(insightsQuery.data);
  return (
    <ListPage
      {...listProps}
      onRefresh={() => Promise.all([insightsQuery.refetch(), listProps.query.refetch()])}
      header={
        figure && (
          <DetailHead
            title={figure.title}
            amount={figure.value}
            caption={[figure.detail, formatPeriod(period)].filter(Boolean).join(' · ')}
          />
        )
      }
    />
  );
}
