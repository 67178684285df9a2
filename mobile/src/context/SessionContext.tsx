import type { SignInResult } from '@parvis/core/api/auth';
import { createContext, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { watchConnectivity } from '../lib/connectivity';
import { useRequiredContext } from '../lib/requiredContext';
import { openSession, type Session } from '../lib/session';
import { clearStoredSession, readStoredSession, storeSession } from '../lib/sessionStore';
import { sendOutboxEntry } from '../services/outboxSenders';

type SessionState =
  { status: 'loading' | 'signedOut' | 'expired' } | { status: 'signedIn'; session: Session };

type SessionControls = {
  state: SessionState;
  signIn: (result: SignInResult) => Promise<void>;
  signOut: (session: Session) => Promise<void>;
};

const SessionControlsContext = createContext<SessionControls | null>(null);
const signOutTimeoutMs = 4000;

type Props = { children: ReactNode };

export function SessionProvider({ children }: Props): ReactNode {
  const [state, setState] = useState<SessionState>({ status: 'loading' });

  const endSession = useCallback(async (session: Session, status: 'signedOut' | 'expired') => {
    session.close();
    await clearStoredSession(session.token);
    setState({ status });
  }, []);

  const startSession = useCallback(
    (result: SignInResult) => {
      // An expired session keeps its outbox, which is sent when the same user signs in again.
      const session = openSession(result, {
        sendOutboxEntry,
        onExpired: (expired) => void endSession(expired, 'expired'),
      });
      setState({ status: 'signedIn', session });
    },
    [endSession],
  );

  useEffect(watchConnectivity, []);
  useEffect(() => (state.status === 'signedIn' ? state.session.close : undefined), [state]);
  useEffect(() => {
    // The secure store rejects when its key was lost, as after a restore to another device.
    void readStoredSession()
      .catch(() => null)
      .then((stored) => (stored ? startSession(stored) : setState({ status: 'signedOut' })));
  }, [startSession]);

  const controls = useMemo<SessionControls>(
    () => ({
      state,
      async signIn(result) {
        await storeSession(result);
        startSession(result);
      },
      async signOut(session) {
        await session.outbox.discardAllEntries();
        // Otherwise the server would close the socket, which reads as an expired session.
        session.socket.disconnect();
        // The device signs out even when the server cannot be told.
        await Promise.allSettled([
          session.api.call('POST /auth/sign-out', {}, { timeout: signOutTimeoutMs }),
        ]);
        await endSession(session, 'signedOut');
      },
    }),
    [state, startSession, endSession],
  );

  return <SessionControlsContext value={controls}>{children}</SessionControlsContext>;
}

export function useSessionControls(): SessionControls {
  return useRequiredContext(SessionControlsContext);
}
