import NetInfo from '@react-native-community/netinfo';
import { connectivity } from '../../src/services/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

// NetInfo calls a new listener with the current state, then on every change of any field.
function collectValues(states) {
  const values = [];
  connectivity.subscribe((isConnected) => values.push(isConnected));
  const [handleState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach((state) => handleState(state));
  return values;
}

test("disables NetInfo's reachability requests", () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('reports the current state and each change', () => {
  expect(collectValues([{ isConnected: false }, { isConnected: true }])).toEqual([false, true]);
});

test('does not report a change from Wi-Fi to cellular', () => {
  const states = ['wifi', 'cellular'].map((type) => ({ type, isConnected: true }));

  expect(collectValues(states)).toEqual([true]);
});

test('treats an unknown state as connected', () => {
  expect(collectValues([{ isConnected: null }])).toEqual([true]);
});

test('ignores isInternetReachable, which is always false on iOS', () => {
  expect(collectValues([{ isConnected: true, isInternetReachable: false }])).toEqual([true]);
});

test('unsubscribes from NetInfo', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);

  connectivity.subscribe(jest.fn())();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
