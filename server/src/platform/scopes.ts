import { createHash } from 'node:crypto';
import type { Company } from '@parvis/core/api/settings';
import type { Language } from '@parvis/core/rules/language';
import { sql } from 'kysely';
import type { Context, Scope, Services, UserContext, UserScope } from './context';
import { ApiError } from './errors';

type UnscopedContext = Omit<Context, 'company'>;

async function runEffect(services: Services, effect: () => unknown): Promise<void> {
  try {
    await effect();
  } catch (error) {
    services.logger.error({ err: error }, 'after-commit effect failed');
  }
}

async function runTransaction<Result>(
  services: Services,
  work: (context: UnscopedContext) => Promise<Result>,
): Promise<Result> {
  const effects: (() => unknown)[] = [];
  const result = await services.database
    .transaction()
    .execute((db) =>
      work({ db, services, now: services.clock(), afterCommit: (effect) => effects.push(effect) }),
    );
  for (const effect of effects) void runEffect(services, effect);
  return result;
}

/** For work with no signed-in user: sign-in, jobs and provider events. */
export function createCompanyScope(services: Services, companyId: string): Scope {
  return {
    services,
    transact: (useCase) =>
      runTransaction(services, async (context) => {
        const { company } = await context.db
          .selectNoFrom(sql<Company>`select_company(${companyId})`.as('company'))
          .executeTakeFirstOrThrow();
        return useCase({ ...context, company });
      }),
  };
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Each transaction checks `token` again, so a sign-out or a change of role applies at once. */
export function createUserScope(services: Services, token: string, language: Language): UserScope {
  const tokenHash = hashToken(token);
  return {
    services,
    transact: (useCase) =>
      runTransaction(services, async (context) => {
        const { rows } = await sql<Pick<UserContext, 'sessionId' | 'company' | 'actor'>>`
          select * from open_session(${tokenHash}, ${context.now})`.execute(context.db);
        const [session] = rows;
        if (!session) throw new ApiError('unauthenticated');
        return useCase({ ...context, ...session, language });
      }),
  };
}
