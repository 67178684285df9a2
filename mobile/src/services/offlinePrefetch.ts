import { useBenefitPrefetch } from './benefits';
import { useCardPrefetch } from './cards';
import { useChatPrefetch } from './chatPrefetch';
import { useDraftPrefetch } from './expenses';

/** Loads what must be readable offline even if its screen was never opened. */
export function useOfflinePrefetch(): void {
  useDraftPrefetch();
  useCardPrefetch();
  useBenefitPrefetch();
  useChatPrefetch();
}
