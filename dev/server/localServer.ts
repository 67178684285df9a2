import type { NewUser } from '@parvis/core/api/people';
import { createSession } from '@parvis/server/modules/auth/sessions';
import { addCompany, type NewCompany } from '@parvis/server/modules/onboarding/companies';
import { createCompanyScope } from '@parvis/server/platform/scopes';
import { parseSettings, type Settings } from '@parvis/server/platform/settings';
import type { Providers } from '@parvis/server/ports/providers';
import { type RunningServer, startServer } from '@parvis/server/server';
import { AdjustableClock } from './fakes/clock';
import { Inbox } from './fakes/inbox';
import { createFakeProviders, type FakeProviders } from './fakes/providers';
import { HttpClient, type UserClient } from './httpClient';

export type LocalServer = RunningServer & {
  url: string;
  inbox: Inbox;
  clock: AdjustableClock;
  fakes: FakeProviders;
};

/** Set a provider to `undefined` to run without it. */
export type LocalServerOptions = { settings?: Partial<Settings>; providers?: Providers };

/** Starts the real server with a fake for each provider. */
export async function startLocalServer(
  databaseUrl: string,
  options: LocalServerOptions = {},
): Promise<LocalServer> {
  const inbox = new Inbox();
  const clock = new AdjustableClock();
  const fakes = createFakeProviders(inbox);
  const settings = parseSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: await inbox.startSmtp(),
    MAIL_FROM: 'Parvis <parvis@localhost.example>',
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    LOG_LEVEL: 'error',
  });
  const server = await startServer(
    { ...settings, ...options.settings },
    { ...fakes, ...options.providers, clock: clock.getTime },
  );
  const url = `${options.settings?.tls ? 'https' : 'http'}://127.0.0.1:${server.port}`;
  return { ...server, url, inbox, clock, fakes, stop: () => server.stop().then(() => inbox.stopSmtp()) };
}

/** Opens a session directly, without a sign-in code. */
async function createUserClient(
  server: LocalServer,
  user: Omit<UserClient, keyof HttpClient>,
): Promise<UserClient> {
  const { id, companyId, name, email } = user;
  const token = await createCompanyScope(server.services, companyId).transact((context) =>
    createSession(context, id),
  );
  return Object.assign(new HttpClient(server.url, token), { id, companyId, name, email });
}

/** Returns a client for the new company's HR manager. */
export async function registerCompany(server: LocalServer, company: NewCompany): Promise<UserClient> {
  const { companyId, hrUserId } = await addCompany(server.services.database, company);
  return createUserClient(server, { id: hrUserId, companyId, name: company.hrName, email: company.hrEmail });
}

export async function registerUser(server: LocalServer, hr: UserClient, user: NewUser): Promise<UserClient> {
  return createUserClient(server, await hr.call('POST /users', { body: user }));
}

/** Keeps the company's sessions valid while the clock moves by months. */
export async function extendSessions(server: LocalServer, companyId: string): Promise<void> {
  await createCompanyScope(server.services, companyId).transact(({ db }) =>
    db.updateTable('sessions').set({ expiresAt: '2100-01-01' }).execute(),
  );
}
