import assert from 'node:assert/strict';
import { parseArgs } from 'node:util';
import { exitWithError } from '@parvis/server/platform/errors';
import { type Cluster, startCluster } from './cluster';
import { injectFaults } from './faults';
import { createRound, retryUntilSuccess, type Workload } from './round';
import { createMailWorkload, createSignOutWorkload } from './workloads/accounts';
import { createCardWorkload } from './workloads/cards';
import { createChatWorkload } from './workloads/chat';
import { createExpenseWorkload } from './workloads/expenses';
import { createPayoutWorkload } from './workloads/payouts';
import { createPoolWorkload } from './workloads/pools';

const workloadFactories = {
  reports: createExpenseWorkload,
  payouts: createPayoutWorkload,
  charges: createCardWorkload,
  contributions: createPoolWorkload,
  messages: createChatWorkload,
  signOuts: createSignOutWorkload,
  mail: createMailWorkload,
};

const { values: options } = parseArgs({
  options: { rounds: { type: 'string', default: '1' }, seed: { type: 'string', default: '1' } },
});

/** Returns the number of steps that each workload completed. */
async function runRound(cluster: Cluster, seed: number) {
  const round = await createRound(cluster, seed);
  const workloads: Workload[] = [];
  for (const createWorkload of Object.values(workloadFactories)) workloads.push(await createWorkload(round));

  let isInjectingFaults = true;
  const faults = injectFaults(round).finally(() => (isInjectingFaults = false));

  async function runWorkload({ runStep }: Workload) {
    let stepCount = 0;
    for (; isInjectingFaults; stepCount += 1) await runStep();
    return stepCount;
  }

  // Also waits after a failure, so that no node is restarted once the cluster has stopped.
  const stepCounts = await Promise.all(workloads.map(runWorkload)).finally(() => faults);
  for (const node of cluster.nodes) assert.equal(node.getCrashOutput(), null);
  await Promise.all(workloads.map(({ verify }) => retryUntilSuccess(verify)));
  for (const workload of workloads) workload.dispose?.();
  return stepCounts;
}

async function runDrill() {
  const cluster = await startCluster();
  try {
    for (let roundIndex = 0; roundIndex < Number(options.rounds); roundIndex += 1) {
      const seed = Number(options.seed) + roundIndex;
      const stepCounts = await runRound(cluster, seed);
      console.log(
        `Seed ${seed} passed. Steps: ${Object.keys(workloadFactories)
          .map((name, index) => `${name} ${stepCounts[index]}`)
          .join(', ')}`,
      );
    }
  } finally {
    await cluster.stop();
  }
}

await runDrill().catch(exitWithError);
process.exit(0);
