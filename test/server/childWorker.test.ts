import { createChildWorker, stopChildWorkers } from '@parvis/server/platform/childWorker';
import { afterEach, expect, test } from 'vitest';
import type * as faultyTasks from '../support/faulty.worker';

const workerUrl = new URL('../support/faulty.worker.ts', import.meta.url).href;

function createWorker(timeoutMs = 50_000, workerName = 'faulty') {
  return createChildWorker<typeof faultyTasks>(workerUrl, workerName, timeoutMs);
}

function isRunning(pid: number) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

const runTask = createWorker();

afterEach(stopChildWorkers);

test('a crash fails its task and not the one queued behind it', async () => {
  const results = await Promise.allSettled([
    runTask('killProcess', undefined),
    runTask('getProcessId', undefined),
  ]);
  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

test('a timeout ends the blocked process', async () => {
  const pid = await runTask('getProcessId', undefined);
  await expect(createWorker(200)('blockEventLoop', undefined)).rejects.toThrow('aborted');
  await expect.poll(() => isRunning(pid)).toBe(false);
});

test('the task after a timeout runs in a new process', async () => {
  const pid = await runTask('getProcessId', undefined);
  await expect(createWorker(200)('blockEventLoop', undefined)).rejects.toThrow('aborted');
  expect(await runTask('getProcessId', undefined)).not.toBe(pid);
});

test('a process that is killed while idle is replaced', async () => {
  const pid = await runTask('getProcessId', undefined);
  process.kill(pid, 'SIGKILL');
  await expect.poll(() => isRunning(pid)).toBe(false);
  expect(await runTask('getProcessId', undefined)).not.toBe(pid);
});

test('a process that cannot start fails its task without waiting for the timeout', async () => {
  await expect(createWorker(50_000, 'exiting')('getProcessId', undefined)).rejects.toThrow('Terminating');
});
