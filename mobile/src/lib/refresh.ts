import { useIsOnline } from './connectivity';
import { useTaskRunner } from './taskRunner';

export function useRefresh(refetch: () => unknown): { isRefreshing: boolean; startRefresh: () => void } {
  const { runTask, runningTaskName } = useTaskRunner();
  const isOnline = useIsOnline();
  // Offline, a refetch stays paused until the connection returns.
  return {
    isRefreshing: isOnline && runningTaskName !== null,
    startRefresh: () => runTask('refresh', refetch),
  };
}
