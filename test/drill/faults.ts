import { setTimeout } from 'node:timers/promises';
import type { Round } from './round';

const outageMs = 1500;

async function killNode({ cluster, drawInteger }: Round) {
  const node = cluster.nodes[drawInteger(cluster.nodes.length)];
  await node.kill();
  await node.restart();
}

async function cutDatabaseConnections({ cluster }: Round) {
  cluster.databaseProxy.setAvailable(false);
  await setTimeout(outageMs);
  cluster.databaseProxy.setAvailable(true);
}

async function hangPaymentProvider({ cluster }: Round) {
  cluster.paymentProvider.behavior = 'hang';
  await setTimeout(outageMs);
  cluster.paymentProvider.behavior = 'pay';
}

/** Injects each fault once, in a seeded order and at seeded times. SMTP is down throughout. */
export async function injectFaults(round: Round) {
  const { cluster, drawInteger } = round;
  const faults = [killNode, hangPaymentProvider, cutDatabaseConnections];
  cluster.smtpProxy.setAvailable(false);
  while (faults.length > 0) {
    await setTimeout(500 + drawInteger(1500));
    const [injectFault] = faults.splice(drawInteger(faults.length), 1);
    await injectFault(round);
  }
  cluster.smtpProxy.setAvailable(true);
  await setTimeout(outageMs);
}
