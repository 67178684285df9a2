import type { Violation } from '../messages/errors';
import type { Role } from './people';

export const postTypes = ['news', 'product', 'publication'] as const;
export type PostType = (typeof postTypes)[number];

export const postStatuses = ['draft', 'published', 'archived'] as const;
export type PostStatus = (typeof postStatuses)[number];

export const reactionKinds = ['like', 'love', 'idea'] as const;
export type ReactionKind = (typeof reactionKinds)[number];

export const postActions = ['edit', 'publish', 'archive', 'delete', 'react', 'comment', 'rate'] as const;
export type PostAction = (typeof postActions)[number];

export const maxRating = 5;
export const ratings = Array.from({ length: maxRating }, (_value, index) => index + 1);

export const postLimits = { titleLength: 160, bodyLength: 10_000, commentLength: 1000 } as const;

type PostState = { type: PostType; status: PostStatus };

export function acceptsOpinions(type: PostType): boolean {
  return type !== 'news';
}

const hrActions: PostAction[] = ['edit', 'publish', 'archive', 'delete'];

export function validatePostAction(
  role: Role,
  { type, status }: PostState,
  action: PostAction,
): Violation | null {
  if (hrActions.includes(action) && role !== 'hr') return { code: 'forbidden' };
  if (action === 'rate' && !acceptsOpinions(type)) return { code: 'post_takes_no_opinion' };
  switch (action) {
    case 'edit':
      return null;
    case 'publish':
      return status === 'published' ? { code: 'post_already_published' } : null;
    case 'delete':
      return status === 'draft' ? null : { code: 'post_not_draft' };
    case 'archive':
    case 'react':
    case 'comment':
    case 'rate':
      return status === 'published' ? null : { code: 'post_not_published' };
  }
}

export function listPostActions(role: Role, post: PostState): PostAction[] {
  return postActions.filter((action) => validatePostAction(role, post, action) === null);
}

export function canDeleteComment(actor: { id: string; role: Role }, comment: { userId: string }): boolean {
  return actor.role === 'hr' || actor.id === comment.userId;
}

/** `ratingCounts[index]` is the number of opinions with rating `index + 1`. The average has one decimal. */
export function summarizeRatings(ratingCounts: number[]): {
  opinionCount: number;
  averageRating: number | null;
} {
  const opinionCount = ratingCounts.reduce((sum, count) => sum + count, 0);
  const ratingSum = ratingCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return {
    opinionCount,
    averageRating: opinionCount === 0 ? null : Math.round((ratingSum * 10) / opinionCount) / 10,
  };
}
