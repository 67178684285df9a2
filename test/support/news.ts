import type { UserClient } from '../../dev/server/httpClient';

type PostReference = { id: string };

export const postFields = { type: 'news', title: 'New canteen', body: 'It opens on Monday.' } as const;

export function createPost(hr: UserClient, overrides = {}) {
  return hr.call('POST /posts', { body: { ...postFields, status: 'published', ...overrides } });
}

/** Publishes posts titled `Post 1` to `Post <postCount>`, in that order. */
export async function createNumberedPosts(hr: UserClient, postCount: number) {
  for (let number = 1; number <= postCount; number += 1) await createPost(hr, { title: `Post ${number}` });
}

export function getPost(viewer: UserClient, { id }: PostReference) {
  return viewer.call('GET /posts/:id', { params: { id } });
}

export function archivePost(hr: UserClient, { id }: PostReference) {
  return hr.call('POST /posts/:id/archive', { params: { id } });
}

export function createComment(author: UserClient, { id }: PostReference, overrides = {}) {
  return author.call('POST /posts/:id/comments', {
    params: { id },
    body: { text: 'Good news', ...overrides },
  });
}

export function setOpinion(author: UserClient, { id }: PostReference, rating: number, comment?: string) {
  return author.call('PUT /posts/:id/opinion', { params: { id }, body: { rating, comment } });
}
