import type { PostStatus, PostType, ReactionKind } from '@parvis/core/rules/news';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Instant } from './columns';

export type NewsTables = {
  posts: {
    id: string;
    sequence: GeneratedAlways<number>;
    authorId: string;
    type: PostType;
    title: string;
    body: string;
    searchText: string;
    imageId: string | null;
    status: PostStatus;
    publishedAt: Instant | null;
    updatedAt: Instant;
    sortedAt: GeneratedAlways<string>;
    reactionCounts: Generated<Record<ReactionKind, number>>;
    ratingCounts: Generated<number[]>;
    commentCount: Generated<number>;
  };
  postReactions: { postId: string; userId: string; kind: ReactionKind };
  postOpinions: {
    id: Generated<string>;
    postId: string;
    userId: string;
    rating: number;
    comment: string | null;
    updatedAt: Instant;
  };
  postComments: {
    id: string;
    sequence: GeneratedAlways<number>;
    postId: string;
    userId: string;
    text: string;
    createdAt: Instant;
  };
};
