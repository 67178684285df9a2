import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { DiscardChangesDialog } from './ConfirmDialog';

type Props = { isDirty: boolean; canLeave?: () => boolean };

/** Asks before unsaved input is lost, by leaving the screen or by closing the browser's tab. */
export function LeaveGuard({ isDirty, canLeave }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedNavigation, setBlockedNavigation] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (canLeave?.()) navigation.dispatch(data.action);
    else setBlockedNavigation(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const controller = new AbortController();
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: controller.signal });
    return () => controller.abort();
  }, [isDirty]);

  return (
    blockedNavigation && (
      <DiscardChangesDialog
        onConfirm={() => navigation.dispatch(blockedNavigation)}
        onCancel={() => setBlockedNavigation(null)}
      />
    )
  );
}
