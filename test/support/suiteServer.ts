import { afterAll, afterEach } from 'vitest';
import type { LocalServerOptions } from '../../dev/server/localServer';
import { startTestServer } from './testServer';

/** Starts one server for a Vitest file. Each test creates its own company in it. */
export async function startSuiteServer(options?: LocalServerOptions) {
  const server = await startTestServer(options);
  afterEach(() => server.clock.resetTime());
  afterAll(() => server.stop());
  return server;
}
