import * as SplashScreen from 'expo-splash-screen';

// This must run at import: after the first render the splash screen is already hidden.
SplashScreen.preventAutoHideAsync();

export const splashScreen = {
  hide() {
    SplashScreen.hide();
  },
};
