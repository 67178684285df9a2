import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { RowMenu } from '../src/components/RowMenu';
import { TextField } from '../src/components/fields/TextField';
import { PreferencesProvider } from '../src/context/PreferencesContext';
import { useField } from '../src/lib/forms';
import { FormModal } from '../src/templates/FormModal';

// Only iOS has to wait, so both presets run these as iOS.
jest.replaceProperty(Platform, 'OS', 'ios');

function NameModal({ onClose }) {
  const form = useForm({ defaultValues: { name: '' } });
  return (
    <FormModal title="Rename" form={form} submitLabel="Save" onSubmit={jest.fn()} onClose={onClose}>
      <TextField label="Name" {...useField(form, 'name')} />
    </FormModal>
  );
}

async function pressButtons(names: string[]) {
  for (const name of names) fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await act(() => jest.runOnlyPendingTimersAsync());
}

test('a discarded form closes only after its confirmation has closed', async () => {
  const onClose = jest.fn(() => screen.queryAllByText('Discard your changes?').length);
  render(<NameModal onClose={onClose} />, { wrapper: PreferencesProvider });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Lunch club');
  await pressButtons(['Close', 'Discard']);
  expect(onClose).toHaveReturnedWith(0);
});

test('a menu action runs only after its confirmation has closed', async () => {
  const run = jest.fn(() => screen.queryAllByText('Delete this?').length);
  const confirmation = { title: 'Delete this?', message: 'This cannot be undone.' };
  render(<RowMenu title="Lunch club" actions={[{ label: 'Delete', confirmation, run }]} />, {
    wrapper: PreferencesProvider,
  });
  await pressButtons(['Actions for Lunch club', 'Delete', 'Delete']);
  expect(run).toHaveReturnedWith(0);
});
