import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { containsWords, isAnyOf, splitSearchWords } from '../../platform/database/expressions';

const maxCandidates = 200;
const maxLookups = 3;
const lastCodePoint = '\u{10ffff}';
// The same pattern as `list_search_words` in the database.
const indexedWordPattern = /[a-z0-9]+|[^ -~]/gu;

/** Returns the users who match one rare part of `words`, or null when every part matches too many. */
async function findCandidateIds({ db }: Context, words: string[]): Promise<string[] | null> {
  const indexedWords = words.flatMap((word) => word.match(indexedWordPattern) ?? []);
  // A long word is usually a rare one.
  indexedWords.sort((first, second) => second.length - first.length);
  for (const word of indexedWords.slice(0, maxLookups)) {
    const rows = await db
      .selectFrom('userSearchWords')
      .select('userId')
      .where((eb) => eb.between('word', word, word + lastCodePoint))
      .limit(sql.lit(maxCandidates + 1))
      .execute();
    if (rows.length <= maxCandidates) return rows.map(({ userId }) => userId);
  }
  return null;
}

function hasWordStartingWith(prefix: string): RawBuilder<boolean> {
  return sql`users.search_text ~ ${`(^|[^a-z0-9])${prefix.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`}`;
}

/** Returns a condition on `users`: each word of `search` starts a word of the name, address or department. */
export async function getUserSearchCondition(context: Context, search: string): Promise<RawBuilder<boolean>> {
  const words = splitSearchWords(search);
  const candidateIds = await findCandidateIds(context, words);
  // Common words soon fill a page in name order, and a substring test is cheaper than a regular expression.
  const isCandidate = candidateIds
    ? isAnyOf('users.id', candidateIds)
    : containsWords('users.searchText', search);
  return sql`(${sql.join([isCandidate, ...words.map(hasWordStartingWith)], sql` and `)})`;
}
