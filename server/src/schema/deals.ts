import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type DealTables = {
  deals: {
    id: Generated<string>;
    sequence: Generated<number>;
    authorId: string;
    title: string;
    description: string;
    searchText: string;
    priceCents: number | null;
    photoId: string | null;
    expiresAt: string;
    reports: Generated<number>;
    reportedAt: Instant | null;
    createdAt: Instant;
  };
  dealReports: { dealId: string; userId: string };
};
