import AsyncStorage from '@react-native-async-storage/async-storage';
import { Outbox } from '../src/lib/outbox';
import { OutboxStore } from '../src/lib/outboxStore';
import { RequestError } from '../src/lib/requestError';

let controller: AbortController;

beforeEach(() => {
  controller = new AbortController();
  return AsyncStorage.clear();
});
afterEach(() => controller.abort());

async function createOutbox(sendEntry, ids: string[], ownerKey = 'owner') {
  const outbox = new Outbox(new OutboxStore(ownerKey), sendEntry, controller.signal);
  for (const id of ids) await outbox.enqueueEntry({ id, kind: 'test', payload: 'original', file: null });
  await jest.advanceTimersByTimeAsync(60_000);
  return outbox;
}

function listSentIds(sendEntry) {
  return sendEntry.mock.calls.map(([entry]) => entry.id);
}

test('a network error is retried before any later entry', async () => {
  const sendEntry = jest.fn().mockRejectedValueOnce(new RequestError('network', ''));
  await createOutbox(sendEntry, ['a', 'b']);
  expect(listSentIds(sendEntry)).toEqual(['a', 'a', 'b']);
});

test('network errors never fail an entry', async () => {
  const outbox = await createOutbox(jest.fn().mockRejectedValue(new RequestError('network', '')), ['a']);
  expect(outbox.getEntries()).toMatchObject([{ state: 'pending' }]);
});

test('a rejection fails its entry and lets the next one through', async () => {
  const outbox = await createOutbox(
    jest.fn().mockRejectedValueOnce(new RequestError('rejected', 'Too high')),
    ['a', 'b'],
  );
  expect(outbox.getEntries()).toMatchObject([{ id: 'a', state: 'failed', errorMessage: 'Too high' }]);
});

test('repeated server errors fail an entry', async () => {
  const outbox = await createOutbox(jest.fn().mockRejectedValue(new RequestError('server', 'Error')), ['a']);
  expect(outbox.getEntries()).toMatchObject([{ state: 'failed' }]);
});

test('an edit made while its entry is in flight is sent afterwards', async () => {
  const sendEntry = jest.fn().mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 90_000)));
  const outbox = await createOutbox(sendEntry, ['a']);
  await outbox.enqueueEntry({ id: 'a', kind: 'test', payload: 'edited', file: null });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sendEntry.mock.calls.map(([entry]) => entry.payload)).toEqual(['original', 'edited']);
});

test('another user’s outbox sends none of the stored entries', async () => {
  await createOutbox(jest.fn().mockRejectedValue(new RequestError('network', '')), ['a']);
  const sendEntry = jest.fn();
  await createOutbox(sendEntry, ['b'], 'other-owner');
  expect(listSentIds(sendEntry)).toEqual(['b']);
});
