import { exitWithError } from './platform/errors';
import { loadEnvironment, parseSettings } from './platform/settings';
import type { Providers } from './ports/providers';
import { startServer } from './server';

/** Serves with the settings of the environment until SIGINT or SIGTERM. */
export async function runServer(providers: Providers = {}): Promise<void> {
  try {
    const server = await startServer(parseSettings(loadEnvironment()), providers);
    await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    await server.stop();
    process.exit(0);
  } catch (error) {
    exitWithError(error);
  }
}
