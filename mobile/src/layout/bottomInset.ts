import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const HasTabBarContext = createContext(false);

/** Returns the space that a screen must leave for the home bar, unless the tab bar already does. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(HasTabBarContext) ? 0 : bottom;
}
