import { useMemo, useSyncExternalStore } from 'react';
import type { OutboxEntry } from '../lib/outboxStore';
import { useSession } from '../lib/session';

export function useOutboxEntries<Payload>(kind: string): OutboxEntry<Payload>[] {
  const { outbox } = useSession();
  const entries = useSyncExternalStore(outbox.subscribe, outbox.getEntries);
  return useMemo(
    () => entries.filter((entry) => entry.kind === kind) as OutboxEntry<Payload>[],
    [entries, kind],
  );
}

export function useUnsentCount(): number {
  const { outbox } = useSession();
  return useSyncExternalStore(
    outbox.subscribe,
    () => outbox.getEntries().filter(({ state }) => state !== 'sent').length,
  );
}
