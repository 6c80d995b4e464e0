import * as SplashScreen from 'expo-splash-screen';
import { splashScreen } from '../../src/services/splashScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

test('holds the splash screen from import until hide is called', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  splashScreen.hide();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
