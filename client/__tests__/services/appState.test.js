import { AppState } from 'react-native';
import { appState } from '../../src/services/appState';

test('calls the listener only when the app becomes active', () => {
  const listener = jest.fn();
  appState.subscribeToForeground(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => handleChange(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribes from AppState', () => {
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValueOnce(subscription);

  appState.subscribeToForeground(jest.fn())();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
