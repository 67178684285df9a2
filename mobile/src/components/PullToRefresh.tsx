import type { ReactNode } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { useColors } from '../context/PreferencesContext';
import { useRefresh } from '../lib/refresh';

/** A scroll view passes `children` and `style` to its `refreshControl` on Android. */
export type PullToRefreshProps = Pick<ViewProps, 'children' | 'style'> & { onRefresh: () => unknown };

export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactNode {
  const { primary } = useColors();
  const { isRefreshing, startRefresh } = useRefresh(onRefresh);
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={primary}
      colors={[primary]}
    />
  );
}
