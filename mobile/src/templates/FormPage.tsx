import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import type { Action } from '../components/ActionBar';
import { DiscardChangesDialog } from '../components/ConfirmDialog';
import { ScrollPage, type ScrollPageProps } from './ScrollPage';

type Props = Omit<ScrollPageProps, 'onRefresh'> & { isDirty: boolean };

/** Asks before unsaved input is lost. Navigation that one of `actions` performs is let through. */
export function FormPage({ isDirty, actions = [], children, wide }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedNavigation, setBlockedNavigation] = useState<NavigationAction | null>(null);
  const isActionRunning = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isActionRunning.current) navigation.dispatch(data.action);
    else setBlockedNavigation(data.action);
  });

  async function runAction(action: Action): Promise<void> {
    isActionRunning.current = true;
    try {
      await action.run();
    } finally {
      isActionRunning.current = false;
    }
  }

  return (
    <ScrollPage
      wide={wide}
      actions={actions.map((action) => action && { ...action, run: () => runAction(action) })}
    >
      {children}
      {blockedNavigation && (
        <DiscardChangesDialog
          onConfirm={() => navigation.dispatch(blockedNavigation)}
          onCancel={() => setBlockedNavigation(null)}
        />
      )}
    </ScrollPage>
  );
}
