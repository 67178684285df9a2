import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useColors } from '../context/PreferencesContext';
import { useOfflinePrefetch } from '../services/offlinePrefetch';
import { linking } from './linking';
import { PushListener } from './PushListener';
import { StackNavigator } from './StackNavigator';
import { useSession } from '../lib/session';
import { subscribeToChatEvents } from '../services/chatEvents';

// Lets the first screen load and render before the requests for the others.
const prefetchDelayMs = 1000;

function OfflinePrefetch(): null {
  useOfflinePrefetch();
  return null;
}

function BackgroundSync(): ReactNode {
  const session = useSession();
  const [shouldPrefetch, setShouldPrefetch] = useState(false);

  useEffect(() => subscribeToChatEvents(session), [session]);
  useEffect(() => {
    const timer = setTimeout(() => setShouldPrefetch(true), prefetchDelayMs);
    return () => clearTimeout(timer);
  }, []);

  return shouldPrefetch && <OfflinePrefetch />;
}

export function SignedInApp(): ReactNode {
  const { background, primary } = useColors();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, primary } }),
    [background, primary],
  );

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: (options) => `${String(options?.title ?? '')} · Parvis` }}
      onReady={() => setIsReady(true)}
    >
      <StackNavigator />
      {isReady && <PushListener />}
      <BackgroundSync />
    </NavigationContainer>
  );
}
