import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Actions } from '../components/ActionBar';
import { EmptyState, type EmptyStateProps } from '../components/EmptyState';
import { Column } from '../components/Flex';
import { Icon } from '../components/Icon';
import { loadNextPage, NextPageState } from '../components/NextPageState';
import { PullToRefresh } from '../components/PullToRefresh';
import { getVisibleData, QueryState } from '../components/QueryState';
import { Touchable } from '../components/Touchable';
import { createStyleHook } from '../context/PreferencesContext';
import type { ListQuery } from '../services/apiHooks';
import { radius, space } from '../theme';
import { PageFooter, pageStyles } from './PageFooter';
import { useIsWide } from '../lib/layout';

const addButtonSize = 52;
// A batch of rows blocks input while it renders.
const batchSize = 4;

export type ListPageProps<Item> = {
  query: ListQuery<unknown>;
  /** Usually `query.data`; a screen may add local items to it. */
  items: Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: EmptyStateProps | null;
  /** Scrolls with the list: filters, a search box or other sections. */
  header?: ReactNode;
  addButton?: { label: string; onPress: () => void };
  actions?: Actions;
  onRefresh?: () => unknown;
  wide?: boolean;
  /** Removes the gap between items, for table rows. */
  dense?: boolean;
};

export function ListPage<Item extends { id: string }>(props: ListPageProps<Item>): ReactNode {
  const {
    query,
    items,
    renderItem,
    empty,
    header,
    addButton,
    actions = [],
    onRefresh = query.refetch,
    wide,
    dense,
  } = props;
  const styles = useStyles();
  const isWide = useIsWide();
  // A wide screen has room to name the button, and a floating one would cover a table's row menus.
  const floatingButton = isWide ? undefined : addButton;
  const addAction: Actions[number] = isWide &&
    addButton !== undefined && {
      label: addButton.label,
      icon: Plus,
      variant: actions.some(Boolean) ? 'secondary' : 'primary',
      worksOffline: true,
      run: addButton.onPress,
    };
  const isRefused = query.data !== undefined && getVisibleData(query) === undefined;
  return (
    <View style={pageStyles.page}>
      <View style={pageStyles.page}>
        <FlatList
          data={isRefused ? [] : items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => (
            <View style={!dense && styles.item}>{renderItem(item, index)}</View>
          )}
          ListHeaderComponent={
            header === undefined ? null : <Column style={!dense && styles.header}>{header}</Column>
          }
          ListEmptyComponent={
            <QueryState query={query}>{() => empty && <EmptyState {...empty} />}</QueryState>
          }
          ListFooterComponent={<NextPageState query={query} />}
          onEndReached={() => loadNextPage(query)}
          onEndReachedThreshold={1}
          windowSize={7}
          initialNumToRender={batchSize}
          maxToRenderPerBatch={batchSize}
          keyboardShouldPersistTaps="handled"
          refreshControl={<PullToRefresh onRefresh={onRefresh} />}
          tabIndex={0}
          contentContainerStyle={[
            pageStyles.column,
            wide && pageStyles.wideColumn,
            floatingButton && styles.clearOfAddButton,
          ]}
        />
        {floatingButton && (
          <Touchable
            aria-label={floatingButton.label}
            onPress={floatingButton.onPress}
            style={styles.addButton}
          >
            <Icon icon={Plus} color="onPrimary" size={24} />
          </Touchable>
        )}
      </View>
      <PageFooter actions={[addAction, ...actions]} wide={wide} />
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    header: { paddingBottom: space.md },
    item: { paddingBottom: space.sm },
    clearOfAddButton: { paddingBottom: addButtonSize + space.xxl },
    addButton: {
      position: 'absolute',
      end: space.md,
      bottom: space.md,
      alignItems: 'center',
      justifyContent: 'center',
      width: addButtonSize,
      height: addButtonSize,
      borderRadius: radius.full,
      backgroundColor: colors.primary,
      boxShadow: `0 2px 6px ${colors.scrim}`,
    },
  }),
);
