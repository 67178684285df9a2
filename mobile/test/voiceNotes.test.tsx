import { act, screen } from '@testing-library/react-native';
import * as audio from 'expo-audio';
import { pressButton, renderApp } from './support/renderApp';

const group = {
  id: 'group-1',
  kind: 'open',
  name: 'Lunch club',
  peer: null,
  revision: 0,
  unreadCount: 0,
  lastMessage: null,
  lastActivityAt: '2025-10-17T10:00:00Z',
  actions: ['read', 'send'],
};
const recordLabel = 'Record a voice note';
const { mockRecorder } = audio;

async function openConversation() {
  await renderApp({
    responses: {
      'GET /groups': { items: [group], nextCursor: null },
      'GET /groups/group-1': group,
      'GET /groups/group-1/messages': { items: [], nextCursor: null, revision: 0 },
    },
  });
  await pressButton('Community', 'tab');
  await pressButton(/Lunch club/);
  await screen.findByText('Say hello to get things started.');
  await advanceTimers();
}

function advanceTimers() {
  return act(() => jest.advanceTimersByTimeAsync(200));
}

async function recordVoiceNote(durationMillis: number) {
  mockRecorder.getStatus.mockReturnValue({ durationMillis });
  await pressButton(recordLabel);
  await screen.findByRole('button', { name: 'Discard the recording' });
  await advanceTimers();
}

beforeEach(() => {
  jest.clearAllMocks();
  audio.getRecordingPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
});

test('the voice button is hidden when the microphone was denied earlier', async () => {
  audio.getRecordingPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  await openConversation();
  expect(screen.queryByRole('button', { name: recordLabel })).toBeNull();
});

test('the voice button is shown after a one-time permission has expired', async () => {
  audio.getRecordingPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  await openConversation();
  expect(screen.getByRole('button', { name: recordLabel })).toBeOnTheScreen();
});

test('the voice button is hidden once the permission prompt is denied', async () => {
  audio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openConversation();
  await pressButton(recordLabel);
  await screen.findByText(/^Microphone access is off/);
  expect(screen.queryByRole('button', { name: recordLabel })).toBeNull();
});

test('recording stops at 60 s', async () => {
  await openConversation();
  await recordVoiceNote(60_000);
  expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
});

test('leaving the conversation stops the recording', async () => {
  await openConversation();
  await recordVoiceNote(2000);
  await pressButton('Back');
  await advanceTimers();
  expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
});

test('an empty recording shows an error and no bubble', async () => {
  await openConversation();
  await recordVoiceNote(0);
  await pressButton('Send');
  expect(await screen.findByText(/^This recording is empty/)).toBeOnTheScreen();
  expect(screen.queryByTestId('message')).toBeNull();
});
