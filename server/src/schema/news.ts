export type NewsTables = Record<never, 'news'>;
