import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { ListQuery } from '../services/apiHooks';
import { Dialog } from './Dialog';
import { SearchBox } from './fields/SearchBox';
import { loadNextPage } from './NextPageState';
import { QueryState } from './QueryState';
import { Text } from './Text';
import { useIsWide } from '../lib/layout';

type Props<Item> = {
  title: string;
  search: string;
  onSearchChange: (search: string) => void;
  items: Item[] | undefined;
  /** The source of `items`, unless they are on the device. */
  query?: ListQuery<unknown>;
  renderItem: (item: Item) => ReactElement;
  emptyMessage?: string;
  footer?: ReactNode;
  onClose: () => void;
};

export function SearchDialog<Item>({
  search,
  onSearchChange,
  items,
  query,
  renderItem,
  emptyMessage,
  ...dialogProps
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  // On a phone the keyboard would cover the list.
  const isWide = useIsWide();
  const emptyState = (
    <Text color="mutedText" centered>
      {emptyMessage ?? t('Nothing matches your search')}
    </Text>
  );

  return (
    <Dialog {...dialogProps} hasList>
      <SearchBox label={t('Search')} value={search} onChange={onSearchChange} autoFocus={isWide} />
      <FlatList
        data={items}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => renderItem(item)}
        onEndReached={() => query && loadNextPage(query)}
        ListEmptyComponent={query ? <QueryState query={query}>{() => emptyState}</QueryState> : emptyState}
      />
    </Dialog>
  );
}
