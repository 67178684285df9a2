import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { TopTabBar } from '../layout/TopTabBar';
import { listTabScreenProps, type TabNavigatorProps } from './tabScreens';

const Tabs = createMaterialTopTabNavigator();

export function PageTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior="none"
      // `TabScene` hides the neighbouring tab, so there is nothing to slide in.
      screenOptions={{ lazy: true, swipeEnabled: false, animationEnabled: false }}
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
