import type { ColumnType } from 'kysely';

/** A `timestamptz`, read as an ISO 8601 string. */
export type Instant = ColumnType<string, Date | string, Date | string>;

/** A `jsonb` array, written as JSON text because pg encodes a JavaScript array as a SQL array. */
export type JsonArray<Item> = ColumnType<Item[], string | undefined, string>;
