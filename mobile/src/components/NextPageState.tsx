import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListQuery } from '../services/apiHooks';
import { Button } from './Button';
import { LoadingState } from './QueryState';

export function loadNextPage(query: ListQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
}

type Props = { query: ListQuery<unknown> };

export function NextPageState({ query }: Props): ReactNode {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <LoadingState />;
  return (
    query.hasNextPage && (
      <Button variant="link" label={t('Show more')} onPress={() => void query.fetchNextPage()} />
    )
  );
}
