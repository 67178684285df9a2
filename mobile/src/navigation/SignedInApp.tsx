import { hasAccess, type Role } from '@parvis/core/rules/people';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type NavigationState,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useColors } from '../context/PreferencesContext';
import { useProfile } from '../context/ProfileContext';
import { AppShell } from '../layout/AppShell';
import type { MenuEntry } from '../layout/menu';
import { useOfflinePrefetch } from '../services/offlinePrefetch';
import { linking, menuScreens, type RootParams } from './linking';
import { StackNavigator } from './navigators';
import { PushListener } from './PushListener';

function listMenuEntries(role: Role): MenuEntry[] {
  return menuScreens.flatMap(({ name, title, menu, access = 'member' }) =>
    menu && hasAccess(role, access)
      ? [{ name, title, icon: menu.icon, inTabBar: menu.inTabBar === true, inHrGroup: access === 'hr' }]
      : [],
  );
}

function getActiveMenuName(state: NavigationState | undefined): string {
  const [mainRoute] = state?.routes ?? [];
  return (mainRoute && getFocusedRouteNameFromRoute(mainRoute)) ?? 'Home';
}

function OfflinePrefetch(): null {
  useOfflinePrefetch();
  return null;
}

export function SignedInApp(): ReactNode {
  const { role } = useProfile();
  const { background, primary } = useColors();
  const container = useNavigationContainerRef<RootParams>();
  const [activeName, setActiveName] = useState<string>();

  const entries = useMemo(() => listMenuEntries(role), [role]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, primary } }),
    [background, primary],
  );
  const openEntry = useCallback(
    (name: string) => container.navigate('Main', { screen: name }, { pop: true }),
    [container],
  );
  // The same element on every render, so a change of the active entry does not render the screens again.
  const navigator = useMemo(() => <StackNavigator />, []);

  function handleStateChange(): void {
    setActiveName(getActiveMenuName(container.getRootState()));
  }

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: (options) => `${String(options?.title ?? '')} · Parvis` }}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <AppShell entries={entries} activeName={activeName} onOpenEntry={openEntry}>
        {navigator}
      </AppShell>
      {activeName !== undefined && <PushListener />}
      <OfflinePrefetch />
    </NavigationContainer>
  );
}
