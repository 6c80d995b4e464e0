import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  /** Calls `listener(isOn)` with the current state and on each change. Returns an unsubscribe function. */
  subscribe(listener) {
    AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
