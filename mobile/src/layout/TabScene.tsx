import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

type Props = { children: ReactNode };

/** Hides an unselected tab, which a browser would otherwise leave in the keyboard's focus order. */
export function TabScene({ children }: Props): ReactNode {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === key);
  return <View style={[styles.scene, !isSelected && hiddenStyle]}>{children}</View>;
}

// Unlike `display: 'none'`, this keeps the tab's layout and scroll position. A phone detaches the tab itself.
const hiddenStyle = Platform.select<object>({ web: { visibility: 'hidden', contentVisibility: 'hidden' } });

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
