import { act, screen, waitFor } from '@testing-library/react-native';
import { profile } from './support/fakeApi';
import { pressButton, renderApp } from './support/renderApp';

const report = {
  id: 'report-1',
  userId: profile.id,
  owner: profile,
  title: 'London trip',
  status: 'approved',
  currency: 'EUR',
  totalCents: 1000,
  reimbursableCents: 1000,
  rejectReason: null,
  flags: [],
  actions: [],
  lines: [],
  history: [],
};

function createFakeGateway() {
  return {
    register: jest.fn(),
    unregister: jest.fn(),
    onReceive: jest.fn(() => jest.fn()),
    onOpen: jest.fn(() => jest.fn()),
  };
}

test('tapping a push opens its target', async () => {
  const pushGateway = createFakeGateway();
  await renderApp({ pushGateway, responses: { 'GET /expense-reports/report-1': report } });
  const [handleOpen] = pushGateway.onOpen.mock.lastCall;
  await act(async () =>
    handleOpen({ id: 'notification-1', targetType: 'expense_report', targetId: 'report-1' }),
  );
  expect(await screen.findByText('London trip')).toBeOnTheScreen();
});

test('the gateway is registered with the session token', async () => {
  const pushGateway = createFakeGateway();
  await renderApp({ pushGateway });
  expect(pushGateway.register).toHaveBeenCalledWith('stored-token');
});

test('the gateway is unregistered when push is turned off', async () => {
  const pushGateway = createFakeGateway();
  await renderApp({ pushGateway, responses: { 'GET /me': { ...profile, pushEnabled: false } } });
  await waitFor(() => expect(pushGateway.unregister).toHaveBeenCalled());
});

test('Profile has no push switch without a gateway', async () => {
  await renderApp();
  await pressButton('My profile');
  await screen.findByRole('switch', { name: 'E-mail alerts' });
  expect(screen.queryByRole('switch', { name: 'Push alerts' })).toBeNull();
});
