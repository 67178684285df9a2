import type { UserContext } from '@parvis/server/platform/context';
import { createUserScope } from '@parvis/server/platform/scopes';
import type { UserClient } from '../../dev/server/httpClient';
import type { TestServer } from './testServer';

/** Runs `useCase` in one transaction as `user`, the way a module of a higher layer calls it. */
export function runUseCase<Result>(
  server: TestServer,
  user: UserClient,
  useCase: (context: UserContext) => Promise<Result>,
) {
  return createUserScope(server.services, user.token ?? '', 'en').transact(useCase);
}
