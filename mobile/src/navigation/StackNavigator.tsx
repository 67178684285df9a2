import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../layout/Header';
import { pushedScreens } from './linking';
import { MenuNavigator } from './MenuNavigator';
import { ScreenHost } from './ScreenHost';
import { ShellLayout } from './ShellLayout';

const Stack = createNativeStackNavigator();

export const StackNavigator = memo(function StackNavigator(): ReactNode {
  const { t } = useTranslation();

  return (
    <Stack.Navigator
      layout={({ state, children }) => <ShellLayout state={state}>{children}</ShellLayout>}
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
});
