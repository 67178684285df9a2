import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { children: ReactNode };

/** Hides an unselected tab, which a browser would otherwise leave in the keyboard's focus order. */
export function TabScene({ children }: Props): ReactNode {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === key);
  return <View style={isSelected ? styles.selected : styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({
  selected: { flex: 1 },
  hidden: { display: 'none' },
});
