import { render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { storeSession } from '../src/lib/sessionStore';
import { fakeApi, profile } from './support/fakeApi';

jest.mock('../src/config/api', () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://parvis.test';
  globalThis.__DEV__ = false;
  const releaseConfig = jest.requireActual('../src/config/api');
  globalThis.__DEV__ = true;
  return releaseConfig;
});

test('a release build sends nothing to a plain-HTTP address', async () => {
  await storeSession({ token: 'stored-token', user: profile });
  render(<App />);
  await screen.findByText('This app cannot connect safely');
  expect(fakeApi.requests).toEqual([]);
});
