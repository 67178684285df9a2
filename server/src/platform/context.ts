import type { Company } from '@parvis/core/api/settings';
import { getPlainDate } from '@parvis/core/rules/dates';
import type { Language } from '@parvis/core/rules/language';
import type { Role } from '@parvis/core/rules/people';
import type { FastifyBaseLogger } from 'fastify';
import type { Transaction } from 'kysely';
import type { Mailer } from '../ports/mailer';
import type { Providers } from '../ports/providers';
import type { Tables } from '../schema/tables';
import type { Database } from './database/queryBuilder';
import type { JobQueue } from './jobs';
import type { EventRelay } from './realtime/eventRelay';
import type { SocketServer } from './realtime/socketServer';
import type { Settings } from './settings';

export type Clock = () => Date;

/** What lives as long as the server. */
export type Services = {
  settings: Settings;
  database: Database;
  clock: Clock;
  logger: FastifyBaseLogger;
  mailer: Mailer;
  providers: Providers;
  sockets: SocketServer;
  eventRelay: EventRelay;
  jobQueue: JobQueue;
};

export type Actor = { id: string; name: string; email: string; role: Role };

/** One transaction, scoped to one company by row-level security. */
export type Context = {
  db: Transaction<Tables>;
  company: Company;
  now: Date;
  services: Services;
  /** Runs `effect` once the transaction has committed. The response does not wait for it. */
  afterCommit: (effect: () => unknown) => void;
};

export type UserContext = Context & { actor: Actor; sessionId: string; language: Language };

/** Opens transactions on demand, for work that calls a provider or spends CPU between them. */
export type Scope<ScopeContext extends Context = Context> = {
  services: Services;
  transact: <Result>(useCase: (context: ScopeContext) => Promise<Result>) => Promise<Result>;
};

export type UserScope = Scope<UserContext>;

export function getCompanyToday(context: Context): string {
  return getPlainDate(context.now, context.company.timeZone);
}
