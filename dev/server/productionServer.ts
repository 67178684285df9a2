import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export type ProductionServer = {
  process: ChildProcess;
  url: string;
  /** The most recent log output. */
  getOutput: () => string;
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

const builtEntryPath = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));
const maxOutputLength = 100_000;

/** Runs the output of `npm run build` as `npm start` does, on a free port unless `PORT` is given. */
export async function startProductionServer(
  environment: Record<string, string>,
  nodeArguments = ['--heap-growing-percent=60', builtEntryPath],
): Promise<ProductionServer> {
  const child = spawn(process.execPath, nodeArguments, {
    // Outside the repository's root, so a developer's `.env` is not read.
    cwd: new URL('.', import.meta.url),
    env: {
      MALLOC_ARENA_MAX: '2',
      MAIL_FROM: 'parvis@localhost.example',
      PUBLIC_URL: 'http://localhost',
      PORT: '0',
      ...environment,
    },
  });
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (output = (output + chunk.toString()).slice(-maxOutputLength)));
  }

  async function stopServer(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  while (child.exitCode === null) {
    const url = /Server listening at ([^"]+)/.exec(output)?.[1];
    if (url) return { process: child, url, getOutput: () => output, stop: stopServer };
    await setTimeout(10);
  }
  await exit;
  throw new Error(`server exited with code ${child.exitCode}: ${output}`);
}
