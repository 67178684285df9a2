import { type ReactNode, useRef } from 'react';
import type { Action } from '../components/ActionBar';
import { ScrollPage, type ScrollPageProps } from './ScrollPage';
import { LeaveGuard } from '../components/LeaveGuard';

type Props = Omit<ScrollPageProps, 'onRefresh'> & { isDirty: boolean };

/** Asks before unsaved input is lost. Navigation that one of `actions` performs is let through. */
export function FormPage({ isDirty, actions = [], children, wide }: Props): ReactNode {
  const isActionRunning = useRef(false);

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
      <LeaveGuard isDirty={isDirty} canLeave={() => isActionRunning.current} />
    </ScrollPage>
  );
}
