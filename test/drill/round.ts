import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { addCompany } from '@parvis/server/modules/onboarding/companies';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describeSampleCompany } from '../../dev/server/sampleCompany';
import { HttpClient } from '../../dev/server/httpClient';
import type { Cluster } from './cluster';

const retryDelayMs = 100;
const retryTimeoutMs = 90_000;
const lostReplyPercent = 20;

/** Repeats `attempt` until it stops throwing, and rethrows its last error after the timeout. */
export async function retryUntilSuccess(attempt) {
  const deadline = Date.now() + retryTimeoutMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(retryDelayMs);
    }
  }
}

function createRandomSource(seed: number) {
  const values = fc.sample(fc.nat(), { seed, numRuns: 20_000, unbiased: true });
  let index = 0;
  return (limit: number) => values[index++ % values.length] % limit;
}

async function signIn({ nodes, inbox }: Cluster, email: string) {
  const client = new HttpClient(nodes[0].url);
  const [code] = await Promise.all([
    inbox.waitForCode(email),
    client.call('POST /auth/code', { body: { email } }),
  ]);
  const { token, user } = await client.call('POST /auth/verify', { body: { email, code } });
  return { ...user, token };
}

/** A new company, and the unreliable transport through which the workloads use it. */
export async function createRound(cluster: Cluster, seed: number) {
  const drawInteger = createRandomSource(seed);
  const domain = `round${seed}.example`;
  const company = describeSampleCompany(domain);
  const { companyId } = await addCompany(cluster.database, company);
  const hr = await signIn(cluster, company.hrEmail);

  function dropSomeReplies() {
    if (drawInteger(100) < lostReplyPercent) throw new Error('reply dropped');
  }

  /** Sends to a random node until a reply arrives. A 4xx with one of `toleratedCodes` gives `null`. */
  async function sendReliably(sendToNode, toleratedCodes: string[] = []) {
    const { status, text } = await retryUntilSuccess(async () => {
      const response = await sendToNode(cluster.nodes[drawInteger(cluster.nodes.length)]);
      const reply = { status: response.status, text: await response.text() };
      assert.notEqual(reply.status, 503);
      dropSomeReplies();
      return reply;
    });
    const body = JSON.parse(text || '{}');
    if (toleratedCodes.includes(body.code)) return null;
    assert(status < 300, `unexpected status ${status}: ${text}`);
    return body;
  }

  function callApi({ token }, key: string, input = {}, toleratedCodes: string[] = []) {
    return sendReliably((node) => new HttpClient(node.url, token).sendRequest(key, input), toleratedCodes);
  }

  return {
    cluster,
    companyId,
    hr,
    drawInteger,
    dropSomeReplies,
    sendReliably,
    callApi,
    async addUser(name: string, fields = {}) {
      const { email } = await callApi(hr, 'POST /users', {
        body: { id: randomUUID(), name, email: `${name}@${domain}`, ...fields },
      });
      return signIn(cluster, email);
    },
    runSql: (text: string) =>
      cluster.database.transaction().execute(async (db) => {
        await sql`select select_company(${companyId})`.execute(db);
        return (await sql.raw(text).execute(db)).rows;
      }),
  };
}

export type Round = Awaited<ReturnType<typeof createRound>>;

/** `runStep` repeats while faults are injected. `verify` is retried, since some state converges. */
export type Workload = { runStep: () => Promise<void>; verify: () => Promise<void>; dispose?: () => void };
