import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { ProfileProvider } from '../context/ProfileContext';
import { useSessionControls } from '../context/SessionContext';
import { ActiveSessionContext } from '../lib/session';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignedInApp } from './SignedInApp';

export function AppRoot(): ReactNode {
  const { state } = useSessionControls();
  if (state.status === 'loading') return null;
  // The navigator mounts after sign-in and then reads the link that opened the app.
  if (state.status !== 'signedIn') return <SignInScreen hasExpired={state.status === 'expired'} />;

  const { session } = state;
  return (
    <ActiveSessionContext key={session.token} value={session}>
      <PersistQueryClientProvider client={session.queryClient} persistOptions={session.persistOptions}>
        <ProfileProvider>
          <SignedInApp />
        </ProfileProvider>
      </PersistQueryClientProvider>
    </ActiveSessionContext>
  );
}
