import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { StartupError } from '@parvis/server/platform/errors';

const pollIntervalMs = 300;

type ExpoOptions = { port: number; apiUrl: string; lanHost: string | undefined };

export function startExpo({ port, apiUrl, lanHost }: ExpoOptions): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [cliPath, 'start', '--port', String(port), lanHost ? '--lan' : '--localhost'],
    {
      cwd: new URL('..', import.meta.url),
      // Expo would print its address before the first bundle is ready.
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost ?? 'localhost',
      },
    },
  );
}

export async function waitForWebBundle(expo: ChildProcess, port: number): Promise<void> {
  const origin = `http://127.0.0.1:${port}`;
  while (expo.exitCode === null) {
    const html = await fetch(origin).then(
      (response) => response.text(),
      () => '',
    );
    const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
    if (bundlePath) {
      const response = await fetch(origin + bundlePath);
      const body = await response.text();
      if (response.ok) return;
      throw new StartupError(`The app failed to bundle: ${body}`);
    }
    await setTimeout(pollIntervalMs);
  }
  throw new StartupError(
    `Expo exited with code ${expo.exitCode}. If port ${port} is taken, pass --app-port.`,
  );
}
