import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import { storeSession } from '../../src/lib/sessionStore';
import { deleteToken } from '../../src/lib/tokenStore';
import { fakeApi, profile } from './fakeApi';

export async function renderApp({ signedIn = true, responses = {}, pushGateway = undefined } = {}) {
  Object.assign(fakeApi, { responses, requests: [] });
  await Promise.all([AsyncStorage.clear(), deleteToken()]);
  if (signedIn) await storeSession({ token: 'stored-token', user: profile });
  render(<App pushGateway={pushGateway} />);
  await screen.findByText(signedIn ? 'My drafts' : 'Sign in to Parvis');
}

export async function pressButton(name: string | RegExp, role = 'button') {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}
