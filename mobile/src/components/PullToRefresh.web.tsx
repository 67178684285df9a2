import { type ReactNode, type TouchEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../context/PreferencesContext';
import { useRefresh } from '../lib/refresh';
import type { PullToRefreshProps } from './PullToRefresh';

const triggerHeight = 48;
const fingerToIndicatorRatio = 0.5;

/** react-native-web's RefreshControl does nothing, so this follows the touch itself. */
export function PullToRefresh({ onRefresh, children }: PullToRefreshProps): ReactNode {
  const { t } = useTranslation();
  const { primary } = useColors();
  const { isRefreshing, startRefresh } = useRefresh(onRefresh);
  const [pullHeight, setPullHeight] = useState(0);
  const startY = useRef<number | undefined>(undefined);

  function handleTouchStart({ currentTarget, target, touches }: TouchEvent): void {
    const scrollView = currentTarget.lastElementChild;
    // React also bubbles events from dialogs, which are rendered elsewhere in the document.
    const isAtTop = scrollView?.scrollTop === 0 && scrollView.contains(target as Node);
    startY.current = isAtTop ? touches[0]?.clientY : undefined;
  }

  function handleTouchMove({ touches }: TouchEvent): void {
    if (startY.current === undefined) return;
    const height = ((touches[0]?.clientY ?? 0) - startY.current) * fingerToIndicatorRatio;
    setPullHeight(Math.max(0, Math.min(height, triggerHeight)));
  }

  function handleTouchEnd(): void {
    if (pullHeight === triggerHeight) startRefresh();
    setPullHeight(0);
  }

  const height = isRefreshing ? triggerHeight : pullHeight;
  return (
    <div
      style={containerStyle}
      onTouchStart={handleTouchStart}
      onTouchMove={handleTouchMove}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={() => setPullHeight(0)}
    >
      {height > 0 && (
        <View style={[styles.indicator, { height, opacity: height / triggerHeight }]}>
          <ActivityIndicator aria-label={t('Loading')} color={primary} />
        </View>
      )}
      {children}
    </div>
  );
}

const containerStyle = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

const styles = StyleSheet.create({
  indicator: { justifyContent: 'center', overflow: 'hidden' },
});
