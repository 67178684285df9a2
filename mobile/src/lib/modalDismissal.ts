import { Platform } from 'react-native';

const iosDismissalDelayMs = 100;

/**
 * Runs `callback` once the modal that has just been unmounted has left the screen. On iOS, dismissing
 * a modal that still presents another dismisses only the upper one, and leaves the lower one frozen.
 */
export function runAfterModalDismissal(callback: () => void): void {
  if (Platform.OS === 'ios') setTimeout(callback, iosDismissalDelayMs);
  else callback();
}
