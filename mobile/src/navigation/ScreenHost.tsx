import { hasAccess } from '@parvis/core/rules/people';
import { type ComponentType, memo, type ReactNode, Suspense } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { LoadingState, UnavailableState } from '../components/QueryState';
import { useProfile } from '../context/ProfileContext';
import { useDeferredMount } from '../lib/rendering';
import type { ScreenDefinition } from './screenDefinition';

type Props = { screen: ScreenDefinition; params: object | undefined };

/** Memoized, because a navigator renders every mounted screen again on each change of its state. */
export const ScreenHost = memo(function ScreenHost({ screen, params }: Props): ReactNode {
  const { role } = useProfile();
  const Screen = screen.component as ComponentType<Pick<ScreenDefinition, 'tabs'>>;
  const isMounted = useDeferredMount();
  if (!isMounted) return null;
  if (!hasAccess(role, screen.access ?? 'member')) return <UnavailableState />;
  return (
    <ErrorBoundary>
      <Suspense fallback={<LoadingState />}>
        <Screen {...params} tabs={screen.tabs} />
      </Suspense>
    </ErrorBoundary>
  );
});
