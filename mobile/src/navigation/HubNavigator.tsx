import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TopTabBar } from '../layout/TopTabBar';
import { listTabScreenProps, type TabNavigatorProps } from './tabScreens';

const Tabs = createBottomTabNavigator();

/** Tabs that cannot be swiped, since a swipe on the carpool map has to pan it. */
export function HubNavigator({ tabs }: TabNavigatorProps): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={({ state, navigation }) => (
        <TopTabBar tabs={tabs} activeIndex={state.index} onSelect={(name) => navigation.navigate(name)} />
      )}
    >
      {listTabScreenProps(tabs).map((props) => (
        <Tabs.Screen key={props.name} {...props} />
      ))}
    </Tabs.Navigator>
  );
}
