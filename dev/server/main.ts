import { parseArgs } from 'node:util';
import { exitWithError } from '@parvis/server/platform/errors';
import { demoLogins } from './demo/people';
import { seedDemo } from './demo/seed';
import { startExpo, waitForWebBundle } from './expoProcess';
import { extractCode } from './fakes/inbox';
import {
  createLocalDatabase,
  dropLocalDatabase,
  getDatabaseUrl,
  hasDatabase,
  renameLocalDatabase,
} from './localDatabase';
import { startLocalServer } from './localServer';
import { createPanelServer } from './panel/panelServer';

const databaseName = 'parvis_dev';

const { values: options } = parseArgs({
  options: {
    reset: { type: 'boolean' },
    host: { type: 'string' },
    port: { type: 'string', default: '3000' },
    'app-port': { type: 'string', default: '8081' },
  },
});

/** Seeds under a temporary name, so an interrupted run leaves no half-filled database. */
async function createDemoDatabase(): Promise<void> {
  const temporaryName = `${databaseName}_seeding`;
  await dropLocalDatabase(temporaryName);
  await createLocalDatabase(temporaryName);
  console.log('Creating the demo company…');
  const server = await startLocalServer(getDatabaseUrl(temporaryName));
  await seedDemo(server);
  await server.stop();
  await renameLocalDatabase(temporaryName, databaseName);
}

async function runDevEnvironment(): Promise<void> {
  if (options.reset) await dropLocalDatabase(databaseName);
  if (!(await hasDatabase(databaseName))) await createDemoDatabase();

  const apiPort = Number(options.port);
  const panelPort = apiPort + 1;
  const appPort = Number(options['app-port']);
  const host = options.host ? '0.0.0.0' : '127.0.0.1';
  const origin = `http://${options.host ?? 'localhost'}`;
  const publicUrl = `${origin}:${appPort}`;
  const corsOrigins = [publicUrl, `http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`];

  const server = await startLocalServer(getDatabaseUrl(databaseName), {
    settings: { host, port: apiPort, publicUrl, corsOrigins },
  });
  server.inbox.on('message', (message) => {
    const code = extractCode(message);
    if (code) console.log(`Code for ${message.to}: ${code}`);
  });
  await createPanelServer(server, `${publicUrl}/app/`).listen({ host, port: panelPort });

  console.log('Bundling the app…');
  const expo = startExpo({ port: appPort, apiUrl: `${origin}:${apiPort}`, lanHost: options.host });
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));
  await waitForWebBundle(expo, appPort);

  console.log(
    `\nApp        ${publicUrl}/app/\nAPI        ${origin}:${apiPort}\nDev panel  ${origin}:${panelPort}`,
  );
  if (options.host) console.log(`Expo Go    exp://${options.host}:${appPort}`);
  console.log('\nSign in with one of these addresses. The code appears here and in the dev panel.');
  for (const { role, email } of demoLogins) console.log(`  ${role.padEnd(19)}${email}`);
}

await runDevEnvironment().catch(exitWithError);
