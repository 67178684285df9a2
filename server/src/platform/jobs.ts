import { setTimeout } from 'node:timers/promises';
import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import { z } from 'zod';
import type { Context, Scope, Services } from './context';
import { createCompanyScope } from './scopes';

/**
 * Finishes whatever one company's rows say is still to do. Every job also runs each minute for every
 * company, so it must be idempotent, safe beside itself, and cheap when there is nothing to do.
 */
export type Job = {
  name: string;
  /** Requests within this delay share one run. */
  delayMs?: number;
  /** Runs each hour instead of each minute. */
  hourly?: true;
  run: (scope: Scope) => Promise<void>;
};

export type JobQueue = {
  start: (services: Services, jobs: Job[]) => Promise<void>;
  enqueue: (job: Job, companyId: string) => Promise<void>;
  stop: () => Promise<void>;
};

const payloadSchema = z.object({ companyId: z.string() });

async function runJobForAllCompanies(services: Services, job: Job): Promise<void> {
  const companies = await services.database.selectFrom('companyDomains').select('id').execute();
  for (const { id: companyId } of companies) {
    await job.run(createCompanyScope(services, companyId)).catch((error: unknown) => {
      services.logger.error({ err: error, job: job.name, companyId }, 'job failed');
    });
  }
}

function createTaskList(services: Services, jobs: Job[]): TaskList {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[`scheduled_${job.name}`] = () => runJobForAllCompanies(services, job);
    taskList[job.name] = (payload) =>
      job.run(createCompanyScope(services, payloadSchema.parse(payload).companyId));
  }
  return taskList;
}

export function createJobQueue(pool: pg.Pool): JobQueue {
  const delayedJobKeys = new Set<string>();
  let runner: Runner | undefined;

  return {
    async start(services, jobs) {
      runner = await run({
        pgPool: pool,
        concurrency: 6,
        noHandleSignals: true,
        taskList: createTaskList(services, jobs),
        crontab: jobs
          .map(({ name, hourly }) => `${hourly ? 17 : '*'} * * * * scheduled_${name} ?max=1&jobKey=${name}`)
          .join('\n'),
        logger: new Logger(() => (level, message) => {
          if (String(level) === 'error') services.logger.error(message);
        }),
      });
    },
    async enqueue({ name, delayMs = 0 }, companyId) {
      const jobKey = `${name}:${companyId}`;
      if (delayedJobKeys.has(jobKey)) return;
      // Not `runAt`: the job is added after the last request that it stands for, so it sees that request's rows.
      delayedJobKeys.add(jobKey);
      await setTimeout(delayMs, undefined, { ref: false });
      delayedJobKeys.delete(jobKey);
      await runner?.addJob(name, { companyId }, { jobKey, jobKeyMode: 'preserve_run_at', maxAttempts: 1 });
    },
    async stop() {
      const activeRunner = runner;
      runner = undefined;
      await activeRunner?.stop();
    },
  };
}

/** Runs `job` soon after the transaction commits, instead of at the next minute. */
export function enqueueJob(context: Context, job: Job): void {
  context.afterCommit(() => context.services.jobQueue.enqueue(job, context.company.id));
}
