import { Alert } from 'react-native';
import { dialogs } from '../../src/services/dialogs';

function showDialog(overrides) {
  const showAlert = jest.spyOn(Alert, 'alert').mockImplementation(jest.fn());
  const result = dialogs.confirm({
    title: 'Delete all my data?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    ...overrides,
  });
  const [, , buttons, options] = showAlert.mock.lastCall;
  return { result, options, getButton: (label) => buttons.find(({ text }) => text === label) };
}

test('resolves to true when the confirm button is pressed', async () => {
  const { result, getButton } = showDialog();

  getButton('Delete').onPress();

  await expect(result).resolves.toBe(true);
});

test('resolves to false when the cancel button is pressed', async () => {
  const { result, getButton } = showDialog();

  getButton('Keep').onPress();

  await expect(result).resolves.toBe(false);
});

test("resolves to false when Android's back button dismisses the dialog", async () => {
  const { result, options } = showDialog();

  options.onDismiss();

  expect(options.cancelable).toBe(true);
  await expect(result).resolves.toBe(false);
});

test('styles a destructive confirm button', () => {
  const { getButton } = showDialog({ isDestructive: true });

  expect(getButton('Delete').style).toBe('destructive');
});
