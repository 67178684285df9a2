import { extname } from 'node:path';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';

type Tasks = Record<string, (input: never) => unknown>;

export type ChildWorker<WorkerTasks extends Tasks> = <Name extends keyof WorkerTasks & string>(
  name: Name,
  input: Parameters<WorkerTasks[Name]>[0],
) => Promise<Awaited<ReturnType<WorkerTasks[Name]>>>;

const idleTimeoutMs = 30_000;
const poolByFilename = new Map<string, Tinypool>();

function createPool(filename: string): Tinypool {
  const pool = new Tinypool({
    filename,
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: idleTimeoutMs,
    execArgv: filename.endsWith('.ts') ? ['--import', 'tsx'] : [],
  });
  // Emitted when the child exits while it is starting or idle. Without a listener it ends the server.
  pool.on('error', () => {
    if (poolByFilename.get(filename) !== pool) return;
    poolByFilename.delete(filename);
    // Rejects the task that was waiting for the child to start.
    void pool.destroy();
  });
  return pool;
}

function getPool(filename: string): Tinypool {
  const pool = poolByFilename.get(filename) ?? createPool(filename);
  poolByFilename.set(filename, pool);
  return pool;
}

/**
 * Runs the exports of `<workerName>.worker.ts`, a sibling of `moduleUrl`, one at a time in a child process
 * that has no environment variables and ends when idle. A crash or a timeout fails only the current task.
 */
export function createChildWorker<WorkerTasks extends Tasks>(
  moduleUrl: string,
  workerName: string,
  timeoutMs: number,
): ChildWorker<WorkerTasks> {
  const filename = new URL(`./${workerName}.worker${extname(moduleUrl)}`, moduleUrl).href;
  // Queued here, so the timeout starts with the task.
  const runExclusively = pLimit(1);
  return (name, input) =>
    runExclusively(() => getPool(filename).run(input, { name, signal: AbortSignal.timeout(timeoutMs) }));
}

export async function stopChildWorkers(): Promise<void> {
  const pools = [...poolByFilename.values()];
  poolByFilename.clear();
  await Promise.all(pools.map((pool) => pool.destroy()));
}
