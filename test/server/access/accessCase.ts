import type { UserClient } from '../../../dev/server/httpClient';
import type { Team, TestServer } from '../../support/testServer';

/**
 * A valid request, and who else may reach its data. No other company ever may.
 * - `privateRecord`: an unrelated colleague or manager gets a 404.
 * - `ownedRecord`: they can see the record, but get a 403 for this action.
 * - `sharedRecord`: anyone in the company whose role allows it may call it.
 * - `privateList`: `marker` is in the caller's response and in nobody else's.
 * - `sharedList`: `marker` is in the caller's response and in no other company's.
 * - `noRecord`: the request names no existing record and returns none.
 */
type AccessCase = {
  scope: 'privateRecord' | 'ownedRecord' | 'sharedRecord' | 'privateList' | 'sharedList' | 'noRecord';
  caller: UserClient;
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  marker?: string;
};

export type AccessCases = Record<
  string,
  (team: Team, server: TestServer) => AccessCase | Promise<AccessCase>
>;
