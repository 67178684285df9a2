import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { fakeApi, profile } from './support/fakeApi';
import { pressButton, renderApp } from './support/renderApp';

test('sign-in keeps the token in secure storage only', async () => {
  await renderApp({
    signedIn: false,
    responses: {
      'POST /auth/code': { channels: ['email'] },
      'POST /auth/verify': { token: 'secret-token', user: profile },
    },
  });
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), profile.email);
  await pressButton('Send me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
  await screen.findByText('My drafts');

  expect(await getItemAsync('parvis.token')).toBe('secret-token');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'secret-token',
  );
});

test('requests carry the stored token as a bearer header', async () => {
  await renderApp();
  expect(fakeApi.requests.find(({ key }) => key === 'GET /home').headers.Authorization).toBe(
    'Bearer stored-token',
  );
});

test('sign-out removes the token from secure storage', async () => {
  await renderApp();
  await pressButton('My profile');
  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByText('Sign in to Parvis');
  expect(await getItemAsync('parvis.token')).toBeNull();
});
