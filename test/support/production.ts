import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { test as baseTest } from '@playwright/test';
import { Inbox } from '../../dev/server/fakes/inbox';
import { type ProductionServer, startProductionServer } from '../../dev/server/productionServer';
import { createTestDatabase } from './templateDatabase';

export const runProgram = promisify(execFile);
export const hrEmail = 'hr@acme.example';

/** An empty database and an SMTP inbox, on which the built commands run as an operator runs them. */
async function createInstallation() {
  const database = await createTestDatabase('template0');
  const inbox = new Inbox();
  const environment = { DATABASE_URL: database.url, SMTP_URL: await inbox.startSmtp() };
  const servers: ProductionServer[] = [];
  return {
    inbox,
    addCompany(overrides = {}) {
      const options = {
        name: 'Acme',
        domain: 'acme.example',
        currency: 'EUR',
        'time-zone': 'Europe/Paris',
        'hr-name': 'Hanna Reyes',
        'hr-email': hrEmail,
        ...overrides,
      };
      const optionArguments = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
      return runProgram(process.execPath, ['server/dist/admin.js', 'add-company', ...optionArguments], {
        env: environment,
      });
    },
    async startServer(overrides = {}) {
      const server = await startProductionServer({ ...environment, ...overrides });
      servers.push(server);
      return server;
    },
    async dispose() {
      await Promise.all(servers.map((server) => server.stop()));
      await inbox.stopSmtp();
      await database.drop();
    },
  };
}

export const test = baseTest.extend<{ installation: Awaited<ReturnType<typeof createInstallation>> }>({
  async installation({ browserName: _browserName }, provide) {
    const installation = await createInstallation();
    await provide(installation);
    await installation.dispose();
  },
});
