import { setTimeout } from 'node:timers/promises';
import { exitWithError } from './platform/errors';
import { loadEnvironment, parseSettings } from './platform/settings';
import type { Providers } from './ports/providers';
import { startServer } from './server';

const drainTimeoutMs = 25_000;

/** Serves with the settings of the environment until SIGINT or SIGTERM. */
export async function runServer(providers: Providers = {}): Promise<void> {
  try {
    const server = await startServer(parseSettings(loadEnvironment()), providers);
    // graphile-worker leaves a rejection unhandled when a job ends while PostgreSQL is down.
    process.on('unhandledRejection', (error) =>
      server.services.logger.error({ err: error }, 'unhandled rejection'),
    );
    await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    await Promise.race([server.stop(), setTimeout(drainTimeoutMs)]);
    process.exit(0);
  } catch (error) {
    exitWithError(error);
  }
}
