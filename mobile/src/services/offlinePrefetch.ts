import { useDraftPrefetch } from './expenses';

/** Loads what must be readable offline even if its screen was never opened. */
export function useOfflinePrefetch(): void {
  useDraftPrefetch();
}
