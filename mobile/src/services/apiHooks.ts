import type { EndpointKey, EndpointResponse } from '@parvis/core/api/contract';
import type { Page } from '@parvis/core/api/schemas';
import type { Topic } from '@parvis/core/api/socket';
import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient, ApiInput } from '../lib/apiClient';
import { invalidateTopics, type QueryMeta } from '../lib/queryCache';
import { useSession } from '../lib/session';

type ReadKey = Extract<EndpointKey, `GET ${string}`>;
type ListItem<Key extends ReadKey> = EndpointResponse<Key> extends Page<infer Item> ? Item : never;

type ReadOptions = QueryMeta & {
  /** Shows the previous input's response while the next one loads, as a search should. */
  keepPrevious?: boolean;
  refetchInterval?: number | false;
};

export type ItemQuery<Data> = UseQueryResult<Data>;
export type ListQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function getQueryKey<Key extends ReadKey>(key: Key, input: ApiInput<Key> | null): unknown[] {
  return [key, input];
}

type SharedOptions = {
  meta: QueryMeta;
  gcTime?: number;
  placeholderData?: typeof keepPreviousData;
  refetchInterval?: number | false;
};

function toQueryOptions({ keepPrevious, refetchInterval, ...meta }: ReadOptions): SharedOptions {
  return {
    meta,
    refetchInterval,
    gcTime: meta.offline ? Infinity : undefined,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** Reads an endpoint. A `null` input disables the query. */
export function useApiQuery<Key extends ReadKey>(
  key: Key,
  input: ApiInput<Key> | null,
  options: ReadOptions,
): ItemQuery<EndpointResponse<Key>> {
  const { api } = useSession();
  const query = useQuery<unknown>({
    ...toQueryOptions(options),
    queryKey: getQueryKey(key, input),
    queryFn: input ? () => api.call(key, input) : skipToken,
  });
  return query as ItemQuery<EndpointResponse<Key>>;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Reads a paged endpoint; `data` holds the items of every loaded page. */
export function useApiList<Key extends ReadKey>(
  key: Key,
  input: ApiInput<Key> & { query: object },
  options: ReadOptions,
): ListQuery<ListItem<Key>> {
  const { api } = useSession();
  return useInfiniteQuery({
    ...toQueryOptions(options),
    queryKey: [...getQueryKey(key, input), 'pages'],
    queryFn: ({ pageParam }) =>
      api.call(key, { ...input, query: { ...input.query, cursor: pageParam ?? undefined } }) as Promise<
        Page<ListItem<Key>>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<ListItem<Key>>) => page.nextCursor,
    select: flattenPages<ListItem<Key>>,
  });
}

/**
 * Returns a function that calls a write endpoint and resolves once `topics` are refetched.
 * A failure refetches too, since its cause is often that the screen is out of date.
 */
export function useApiWriter(topics: Topic[]): ApiClient['call'] {
  const { api, queryClient } = useSession();
  return async (key, input, options) => {
    const response = await api.call(key, input, options).catch((error: unknown) => {
      void invalidateTopics(queryClient, topics);
      throw error;
    });
    await invalidateTopics(queryClient, topics);
    return response;
  };
}
