import type { Post } from '@parvis/core/api/news';
import type { Page } from '@parvis/core/api/schemas';
import type { InfiniteData, QueryClient, QueryFilters } from '@tanstack/react-query';
import { getQueryKey } from './apiHooks';

type PostPages = InfiniteData<Page<Post>>;

const postListFilters: QueryFilters = {
  predicate: ({ queryKey: [key] }) => key === 'GET /home' || key === 'GET /posts',
};

export function findListedPost(queryClient: QueryClient, id: string): Post | undefined {
  const pages = queryClient
    .getQueriesData<PostPages>(postListFilters)
    .flatMap(([, data]) => data?.pages ?? []);
  return pages.flatMap(({ items }) => items).find((post) => post.id === id);
}

/** Replaces every cached copy of `post`, so that a reaction does not refetch each loaded page of the feed. */
export function storePost(queryClient: QueryClient, post: Post): void {
  function replacePost(page: Page<Post>): Page<Post> {
    return { ...page, items: page.items.map((item) => (item.id === post.id ? post : item)) };
  }
  queryClient.setQueryData(getQueryKey('GET /posts/:id', { params: { id: post.id } }), post);
  queryClient.setQueriesData<PostPages>(
    postListFilters,
    (data) => data && { ...data, pages: data.pages.map(replacePost) },
  );
}
