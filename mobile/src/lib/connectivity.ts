import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { apiUrl } from '../config/api';

const probeTimeoutMs = 8000;
const firstProbeDelayMs = 1000;
const maxProbeDelayMs = 8000;

let probeTimer: ReturnType<typeof setTimeout> | undefined;

/** The app is online when its server answers. While it does not, this keeps asking, with backoff. */
export async function probeServer(retryDelayMs = firstProbeDelayMs): Promise<void> {
  const isReachable = await axios.get(`${apiUrl}/ready`, { timeout: probeTimeoutMs }).then(
    () => true,
    () => false,
  );
  onlineManager.setOnline(isReachable);
  clearTimeout(probeTimer);
  if (isReachable) return;
  probeTimer = setTimeout(() => void probeServer(Math.min(retryDelayMs * 2, maxProbeDelayMs)), retryDelayMs);
}

/** Returns a function that stops watching. */
export function watchConnectivity(): () => void {
  // NetInfo's own reachability test would call a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== onlineManager.isOnline()) void probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
    clearTimeout(probeTimer);
  };
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
