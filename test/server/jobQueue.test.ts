import { createPool } from '@parvis/server/platform/database/pool';
import { createJobQueue } from '@parvis/server/platform/jobs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

test('a delayed job that started late can enqueue itself again', async () => {
  const pool = await createPool(server.services.settings.databaseUrl);
  const queue = createJobQueue(pool);
  onTestFinished(async () => {
    await queue.stop();
    // The last job's completion may still be waiting for a connection.
    await pool.query('select');
    await pool.end();
  });
  const releaseFunctions = [];
  const blocker = { name: 'block', run: () => new Promise((resolve) => releaseFunctions.push(resolve)) };
  const job = { name: 'poll', delayMs: 300, run: vi.fn(() => queue.enqueue(job, 'company')) };
  await queue.start(server.services, [blocker, job]);
  for (const companyId of 'abcdef') await queue.enqueue(blocker, companyId);
  await expect.poll(() => releaseFunctions).toHaveLength(6);

  await queue.enqueue(job, 'company');
  await new Promise((resolve) => setTimeout(resolve, job.delayMs));
  await queue.enqueue(job, 'company');
  for (const release of releaseFunctions) release();

  await expect.poll(() => job.run.mock.calls.length).toBeGreaterThan(1);
});
