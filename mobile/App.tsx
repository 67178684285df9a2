import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { isApiUrlAllowed } from './src/config/api';
import { PreferencesProvider, usePreferences } from './src/context/PreferencesContext';
import { PushGatewayContext } from './src/context/PushGatewayContext';
import { SessionProvider } from './src/context/SessionContext';
import { ToastProvider } from './src/context/ToastContext';
import { GestureRoot } from './src/layout/GestureRoot';
import type { PushGateway } from './src/lib/pushGateway';
import { AppRoot } from './src/navigation/AppRoot';
import { InsecureAddressScreen } from './src/screens/auth/InsecureAddressScreen';

type Props = { pushGateway?: PushGateway };

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={usePreferences().colorScheme === 'dark' ? 'light' : 'dark'} />;
}

export function App({ pushGateway }: Props): ReactNode {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <PreferencesProvider>
          <ThemedStatusBar />
          <ErrorBoundary>
            <PushGatewayContext value={pushGateway}>
              {isApiUrlAllowed ? (
                <SessionProvider>
                  <ToastProvider>
                    <AppRoot />
                  </ToastProvider>
                </SessionProvider>
              ) : (
                <InsecureAddressScreen />
              )}
            </PushGatewayContext>
          </ErrorBoundary>
        </PreferencesProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
