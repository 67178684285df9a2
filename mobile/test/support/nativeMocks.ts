import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

process.env.EXPO_PUBLIC_API_URL = 'https://parvis.test';
configure({ asyncUtilTimeout: 10_000 });
jest.useFakeTimers();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

jest.mock('expo-image', () => {
  const { createElement } = jest.requireActual('react');
  function Image(props) {
    return createElement('ExpoImage', props);
  }
  return { Image: Object.assign(Image, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }) };
});

jest.mock('expo-audio', () => {
  const mockRecorder = {
    uri: 'file:///recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(async () => {}),
    getStatus: jest.fn(() => ({ durationMillis: 0 })),
  };
  return {
    RecordingPresets: {},
    getRecordingPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setAudioModeAsync: jest.fn(),
    useAudioRecorder: () => mockRecorder,
    mockRecorder,
  };
});

// A socket that never connects.
jest.mock('socket.io-client', () => {
  const socket = { connected: false };
  for (const name of ['on', 'off', 'emit', 'connect', 'disconnect']) socket[name] = () => socket;
  return { io: () => socket };
});

// Keeps the real axios, but answers from `fakeApi` instead of the network.
jest.requireActual('axios').defaults.adapter = jest.requireActual('./fakeApi').handleRequest;
