import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { PreferencesProvider, usePreferences } from './src/context/PreferencesContext';
import { PushGatewayContext } from './src/context/PushGatewayContext';
import { SessionProvider } from './src/context/SessionContext';
import { ToastProvider } from './src/context/ToastContext';
import type { PushGateway } from './src/lib/pushGateway';
import { AppRoot } from './src/navigation/AppRoot';

type Props = { pushGateway?: PushGateway };

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={usePreferences().colorScheme === 'dark' ? 'light' : 'dark'} />;
}

export function App({ pushGateway }: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PreferencesProvider>
          <ThemedStatusBar />
          <ErrorBoundary>
            <PushGatewayContext value={pushGateway}>
              <SessionProvider>
                <ToastProvider>
                  <AppRoot />
                </ToastProvider>
              </SessionProvider>
            </PushGatewayContext>
          </ErrorBoundary>
        </PreferencesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
