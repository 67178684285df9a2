import { newMessageSchema } from '@parvis/core/api/chat';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { buildMessage, createGroup, emitEvents } from '../support/chat';
import { invalidValues } from '../support/invalidValues';
import { startSuiteServer } from '../support/suiteServer';
import { openTestSocket } from '../support/testServer';

const server = await startSuiteServer();
const [team, otherTeam] = await Promise.all([server.seedTeam(), server.seedTeam()]);
const group = await createGroup(team.employee, [team.colleague]);
const otherGroup = await createGroup(otherTeam.employee, [], { kind: 'open' });

const payloadBuilderByEvent = { join: ({ id }) => id, 'message:send': buildMessage };
const events = Object.keys(payloadBuilderByEvent);

async function listPayloadsWithServerError(event: string, payloads: unknown[]) {
  const results = await emitEvents(team.employee, event, payloads);
  return payloads.filter((_payload, index) =>
    ['internal_error', 'unavailable'].includes(results[index].code),
  );
}

test('every event that the server handles has a case', async () => {
  const client = await openTestSocket(team.employee);
  onTestFinished(() => client.close());
  const handledEvents = server.services.sockets.sockets.sockets.get(client.id).eventNames();
  expect(handledEvents.filter((name) => name !== 'error')).toEqual(events);
});

test.each(events)('%s answers each invalid payload without a server error', async (event) => {
  expect(await listPayloadsWithServerError(event, invalidValues)).toEqual([]);
});

test('message:send answers invalid fields without a server error', async () => {
  const invalidFields = fc.dictionary(
    fc.constantFrom(...Object.keys(newMessageSchema.shape)),
    fc.constantFrom(...invalidValues),
    { minKeys: 1, maxKeys: 2 },
  );
  const payloads = fc
    .sample(invalidFields, { numRuns: 300, unbiased: true })
    .map((fields) => buildMessage(group, fields));
  expect(await listPayloadsWithServerError('message:send', payloads)).toEqual([]);
});

test.each(events)('%s does not find another company’s group', async (event) => {
  const [result] = await emitEvents(team.employee, event, [payloadBuilderByEvent[event](otherGroup)]);
  expect(result.code).toBe('not_found');
});
