import type {
  NewComment,
  NewPost,
  Opinion,
  OpinionFields,
  Post,
  PostChanges,
  PostComment,
} from '@parvis/core/api/news';
import type { Topic } from '@parvis/core/api/socket';
import type { PostStatus, ReactionKind } from '@parvis/core/rules/news';
import { useDebouncedValue } from '../lib/debounce';
import { useSession } from '../lib/session';
import {
  getQueryKey,
  type ItemQuery,
  type ListQuery,
  useApiList,
  useApiQuery,
  useApiWriter,
} from './apiHooks';
import { findListedPost, storePost } from './postCache';

const topics: Topic[] = ['news'];

export function usePosts(status: PostStatus, search: string): ListQuery<Post> {
  const q = useDebouncedValue(search.trim());
  return useApiList('GET /posts', { query: { status, q } }, { topics, keepPrevious: true });
}

/** Until the post loads, `data` is the feed's copy, so a post in the cached feed also opens offline. */
export function usePost(id: string): Omit<ItemQuery<Post>, 'data'> & { data: Post | undefined } {
  const { queryClient } = useSession();
  const query = useApiQuery('GET /posts/:id', { params: { id } }, { topics });
  return { ...query, data: query.data ?? findListedPost(queryClient, id) };
}

export function useComments(id: string): ListQuery<PostComment> {
  return useApiList('GET /posts/:id/comments', { params: { id }, query: {} }, { topics });
}

export function useOpinions(id: string): ListQuery<Opinion> {
  return useApiList('GET /posts/:id/opinions', { params: { id }, query: {} }, { topics });
}

type PostCommands = {
  createPost: (post: NewPost) => Promise<Post>;
  updatePost: (id: string, changes: PostChanges) => Promise<Post>;
  publishPost: (id: string) => Promise<Post>;
  archivePost: (id: string) => Promise<Post>;
  deletePost: (id: string) => Promise<unknown>;
};

export function usePostCommands(): PostCommands {
  const write = useApiWriter(topics);
  return {
    createPost: (body) => write('POST /posts', { body }),
    updatePost: (id, body) => write('PATCH /posts/:id', { params: { id }, body }),
    publishPost: (id) => write('POST /posts/:id/publish', { params: { id } }),
    archivePost: (id) => write('POST /posts/:id/archive', { params: { id } }),
    deletePost: (id) => write('DELETE /posts/:id', { params: { id } }),
  };
}

type FeedbackCommands = {
  /** A `kind` of `null` removes the user's reaction. */
  setReaction: (kind: ReactionKind | null) => Promise<void>;
  setOpinion: (opinion: OpinionFields) => Promise<void>;
  createComment: (comment: NewComment) => Promise<void>;
  deleteComment: (commentId: string) => Promise<void>;
};

export function useFeedbackCommands(id: string): FeedbackCommands {
  const { api, queryClient } = useSession();
  const params = { id };

  async function refetchComments(): Promise<void> {
    const postKey = getQueryKey('GET /posts/:id', { params });
    const commentsKey = getQueryKey('GET /posts/:id/comments', { params, query: {} });
    await Promise.all([postKey, commentsKey].map((queryKey) => queryClient.invalidateQueries({ queryKey })));
    const post = queryClient.getQueryData<Post>(postKey);
    if (post) storePost(queryClient, post);
  }

  return {
    async setReaction(kind) {
      const post = kind
        ? await api.call('PUT /posts/:id/reaction', { params, body: { kind } })
        : await api.call('DELETE /posts/:id/reaction', { params });
      storePost(queryClient, post);
    },
    async setOpinion(body) {
      storePost(queryClient, await api.call('PUT /posts/:id/opinion', { params, body }));
      await queryClient.invalidateQueries({
        queryKey: getQueryKey('GET /posts/:id/opinions', { params, query: {} }),
      });
    },
    createComment: (body) => api.call('POST /posts/:id/comments', { params, body }).then(refetchComments),
    deleteComment: (commentId) =>
      api.call('DELETE /posts/:id/comments/:commentId', { params: { id, commentId } }).then(refetchComments),
  };
}
