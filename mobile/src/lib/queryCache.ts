import type { Topic } from '@parvis/core/api/socket';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { cacheVersion, storageKeys } from '../config/storageKeys';
import { isRejection } from './requestError';

export type QueryMeta = {
  /** The query is refetched when the server reports a change to one of these. */
  topics: Topic[];
  /** Keeps the response on the device. Never set it for salaries, bank details, advances or review queues. */
  offline?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

// Android's AsyncStorage holds about 2 MB in one entry, and a character takes up to three bytes.
const maxCacheCharacters = 600_000;
const maxCachedPages = 2;
const invalidationIntervalMs = 200;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: 30_000, retry: (failureCount, error) => !isRejection(error) && failureCount < 1 },
    },
  });
}

export async function invalidateTopics(queryClient: QueryClient, topics: Topic[] | 'all'): Promise<void> {
  function matchesTopics({ meta }: { meta?: QueryMeta }): boolean {
    return meta?.topics.some((topic) => topics === 'all' || topics.includes(topic)) ?? false;
  }
  // A first load in flight may predate the change, and invalidation alone would not restart it.
  await queryClient.cancelQueries({ predicate: matchesTopics });
  await queryClient.invalidateQueries({ predicate: matchesTopics });
}

/** Refetches at once, then batches what arrives meanwhile, so a burst of events costs few requests. */
export function createTopicInvalidator(queryClient: QueryClient): (topics: Topic[]) => Promise<void> {
  const queuedTopics = new Set<Topic>();
  let isRunning = false;
  return async (topics) => {
    for (const topic of topics) queuedTopics.add(topic);
    if (isRunning) return;
    isRunning = true;
    while (queuedTopics.size > 0) {
      const batch = [...queuedTopics];
      queuedTopics.clear();
      await invalidateTopics(queryClient, batch);
      await new Promise((resolve) => setTimeout(resolve, invalidationIntervalMs));
    }
    isRunning = false;
  };
}

function keepFirstPages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, maxCachedPages), pageParams: pageParams.slice(0, maxCachedPages) }
    : data;
}

/** Keeps the most recently fetched queries that fit in `maxCacheCharacters`. */
function serializeCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = client.clientState.queries
    .map((query) => {
      const data = keepFirstPages(query.state.data);
      const settledState = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
      return { ...query, state: { ...query.state, ...settledState, data } };
    })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      characterCount += JSON.stringify(query).length;
      return characterCount <= maxCacheCharacters;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export type PersistOptions = PersistQueryClientProviderProps['persistOptions'];

export function createPersistOptions(ownerKey: string, sessionSignal: AbortSignal): PersistOptions {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can arrive after sign-out has cleared the cache.
    setItem: (key: string, value: string) =>
      sessionSignal.aborted ? undefined : AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: storageKeys.cache,
      serialize: serializeCache,
      throttleTime: 300,
    }),
    buster: `${cacheVersion}:${ownerKey}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.offline === true && state.data !== undefined && !isRejection(state.error),
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}
