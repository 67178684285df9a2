import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HasTabBarContext } from '../layout/bottomInset';
import { BottomTabBar } from '../layout/BottomTabBar';
import { Header } from '../layout/Header';
import { TabScene } from '../layout/TabScene';
import { useIsWide } from '../lib/layout';
import { menuScreens, pushedScreens } from './linking';
import { ScreenHost } from './ScreenHost';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function MenuNavigator(): ReactNode {
  const { t } = useTranslation();
  const hasTabBar = !useIsWide();
  return (
    <HasTabBarContext value={hasTabBar}>
      <Tabs.Navigator
        backBehavior="fullHistory"
        tabBar={() => hasTabBar && <BottomTabBar />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ options, children }) => (
          <TabScene>
            <Header title={options.title ?? ''} />
            {children}
          </TabScene>
        )}
      >
        {menuScreens.map((screen) => (
          <Tabs.Screen key={screen.name} name={screen.name} options={{ title: t(screen.title) }}>
            {({ route }) => <ScreenHost screen={screen} params={route.params} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </HasTabBarContext>
  );
}

export function StackNavigator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      screenOptions={{
        header: ({ navigation, options }) => (
          <Header
            title={options.title ?? ''}
            onBack={() => navigation.goBack()}
            action={options.headerRight?.({})}
          />
        ),
      }}
    >
      <Stack.Screen name="Main" component={MenuNavigator} options={{ headerShown: false }} />
      {pushedScreens.map((screen) => (
        <Stack.Screen key={screen.name} name={screen.name} options={{ title: t(screen.title) }}>
          {/* Keyed by record, so a screen never carries its state over to another one. */}
          {({ route }) => (
            <ScreenHost
              key={(route.params as { id?: string } | undefined)?.id}
              screen={screen}
              params={route.params}
            />
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
