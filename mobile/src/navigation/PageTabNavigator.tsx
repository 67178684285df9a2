import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TopTabBar } from '../layout/TopTabBar';
import { getTabScreenProps, type TabNavigatorProps } from './tabScreens';

const Tabs = createMaterialTopTabNavigator();

export function PageTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      backBehavior="none"
      // `TabScene` hides the neighbouring tab, so there is nothing to slide in.
      screenOptions={{ lazy: true, swipeEnabled: false, animationEnabled: false }}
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
