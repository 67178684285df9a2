import { hasAccess, type Role } from '@parvis/core/rules/people';
import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  type NavigationState,
  useNavigation,
} from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useProfile } from '../context/ProfileContext';
import { AppShell } from '../layout/AppShell';
import { ActiveMenuNameContext, type MenuEntry } from '../layout/menu';
import { menuScreens } from './linking';

function listMenuEntries(role: Role): MenuEntry[] {
  return menuScreens.flatMap(({ name, title, menu, access = 'member' }) =>
    menu && hasAccess(role, access)
      ? [{ name, title, icon: menu.icon, inTabBar: menu.inTabBar === true, inHrGroup: access === 'hr' }]
      : [],
  );
}

type Props = { state: NavigationState; children: ReactNode };

/** Connects the app's shell to the state of the root stack. */
export function ShellLayout({ state, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { role } = useProfile();
  const entries = useMemo(() => listMenuEntries(role), [role]);
  const openEntry = useCallback(
    (name: string) => navigation.dispatch(CommonActions.navigate('Main', { screen: name }, { pop: true })),
    [navigation],
  );
  const [mainRoute] = state.routes;

  return (
    <ActiveMenuNameContext value={(mainRoute && getFocusedRouteNameFromRoute(mainRoute)) ?? 'Home'}>
      <AppShell entries={entries} onOpenEntry={openEntry}>
        {children}
      </AppShell>
    </ActiveMenuNameContext>
  );
}
