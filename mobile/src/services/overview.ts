import type { Post } from '@parvis/core/api/news';
import type { Notification } from '@parvis/core/api/notifications';
import type { Home } from '@parvis/core/api/overview';
import type { Page } from '@parvis/core/api/schemas';
import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ApiClient } from '../lib/apiClient';
import { useSession } from '../lib/session';
import type { ListQuery } from './apiHooks';

/** Only the first page has `home`. */
type FeedPage = Page<Post> & { home?: Home };

const queryKey = ['GET /home', 'pages'];

async function fetchFeedPage(api: ApiClient, cursor: string | null): Promise<FeedPage> {
  if (cursor) return api.call('GET /posts', { query: { cursor } });
  const home = await api.call('GET /home', {});
  return { ...home.feed, home };
}

type HomeState = {
  query: ListQuery<FeedPage>;
  home: Home | undefined;
  posts: Post[] | undefined;
  refreshHome: () => Promise<unknown>;
};

/** Reads Home in one request, and the later pages of its feed from `GET /posts`. */
export function useHome(): HomeState {
  const { api, queryClient } = useSession();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchFeedPage(api, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages,
    meta: { topics: ['expenses', 'approvals', 'cards', 'news', 'events', 'surveys'], offline: true },
    gcTime: Infinity,
  });

  /** Drops the later pages first, since a refetch would request each of them in turn. */
  function refreshHome(): Promise<unknown> {
    queryClient.setQueryData<InfiniteData<FeedPage>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
    );
    return query.refetch();
  }

  return {
    query,
    home: query.data?.[0]?.home,
    posts: query.data?.flatMap(({ items }) => items),
    refreshHome,
  };
}

/** Returns whether a post was announced after `fetchedAt`, in epoch milliseconds, that `posts` lacks. */
export function useHasNewPost(posts: Post[], fetchedAt: number): boolean {
  const { socket } = useSession();
  const [announcement, setAnnouncement] = useState<{ postId: string; receivedAt: number } | null>(null);

  useEffect(() => {
    function handleNotification({ kind, targetId }: Notification): void {
      if (kind === 'post_published') setAnnouncement({ postId: targetId, receivedAt: Date.now() });
    }
    socket.on('notification:new', handleNotification);
    return () => {
      socket.off('notification:new', handleNotification);
    };
  }, [socket]);

  return (
    announcement !== null &&
    announcement.receivedAt > fetchedAt &&
    !posts.some(({ id }) => id === announcement.postId)
  );
}
