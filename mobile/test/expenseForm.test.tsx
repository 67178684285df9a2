import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, renderApp } from './support/renderApp';

jest.mock('expo-camera', () => ({ useCameraPermissions: () => [null, async () => ({ granted: false })] }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'file:///receipt.jpg', mimeType: 'image/jpeg', fileSize: 1000 }],
  }),
}));

async function pickDate(date: Date) {
  await pressButton(/^Date:/);
  if (Platform.OS === 'android')
    return act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  await pressButton('Done');
}

beforeEach(async () => {
  await renderApp();
  await pressButton('New expense');
});

test('the gallery still attaches a receipt when the camera is denied', async () => {
  await pressButton('Camera');
  expect(await screen.findByText(/^Camera access is off/)).toBeOnTheScreen();
  await pressButton('Gallery');
  expect(await screen.findByLabelText('Receipt, page 1')).toHaveProp('source', 'file:///receipt.jpg');
});

test('the system date picker sets the local day', async () => {
  await pickDate(new Date(2025, 9, 17, 23, 30));
  expect(await screen.findByRole('button', { name: 'Date: 17 Oct 2025' })).toBeOnTheScreen();
});
