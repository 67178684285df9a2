import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { HasTabBarContext } from '../layout/bottomInset';
import { BottomTabBar } from '../layout/BottomTabBar';
import { Header } from '../layout/Header';
import { ActiveMenuNameContext } from '../layout/menu';
import { useIsWide } from '../lib/layout';
import { menuScreens } from './linking';
import { getTabScreenProps } from './tabScreens';

const Tabs = createBottomTabNavigator();

function MenuHeader(): ReactNode {
  const { t } = useTranslation();
  const activeName = use(ActiveMenuNameContext);
  return <Header title={t(menuScreens.find(({ name }) => name === activeName)?.title ?? 'Home')} />;
}

export function MenuNavigator(): ReactNode {
  const { t } = useTranslation();
  const hasTabBar = !useIsWide();

  return (
    <HasTabBarContext value={hasTabBar}>
      <MenuHeader />
      <Tabs.Navigator backBehavior="fullHistory" tabBar={() => null} screenOptions={{ headerShown: false }}>
        {menuScreens.map((screen) => (
          <Tabs.Screen key={screen.name} name={screen.name} {...getTabScreenProps(screen, t(screen.title))} />
        ))}
      </Tabs.Navigator>
      {hasTabBar && <BottomTabBar />}
    </HasTabBarContext>
  );
}
