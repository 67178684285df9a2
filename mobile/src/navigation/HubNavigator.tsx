import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TopTabBar } from '../layout/TopTabBar';
import { getTabScreenProps, type TabNavigatorProps } from './tabScreens';

const Tabs = createBottomTabNavigator();

/** Tabs that cannot be swiped, since a swipe on the carpool map has to pan it. */
export function HubNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={({ state, navigation }) => (
        <TopTabBar tabs={tabs} activeIndex={state.index} onSelect={(name) => navigation.navigate(name)} />
      )}
    >
      {Object.entries(tabs).map(([name, tab]) => (
        <Tabs.Screen key={name} name={name} {...getTabScreenProps(tab, t(tab.title))} />
      ))}
    </Tabs.Navigator>
  );
}
