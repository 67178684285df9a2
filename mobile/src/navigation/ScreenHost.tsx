import { hasAccess } from '@parvis/core/rules/people';
import { type ComponentType, type ReactNode, Suspense } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { LoadingState, UnavailableState } from '../components/QueryState';
import { useProfile } from '../context/ProfileContext';
import type { ScreenDefinition } from './screenDefinition';

type Props = { screen: ScreenDefinition; params: object | undefined };

export function ScreenHost({ screen, params }: Props): ReactNode {
  const { role } = useProfile();
  const Screen = screen.component as ComponentType<Pick<ScreenDefinition, 'tabs'>>;
  if (!hasAccess(role, screen.access ?? 'member')) return <UnavailableState />;
  return (
    <ErrorBoundary>
      <Suspense fallback={<LoadingState />}>
        <Screen {...params} tabs={screen.tabs} />
      </Suspense>
    </ErrorBoundary>
  );
}
