import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address on iOS. configure() also removes every listener, so it
// runs before the first subscription.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Calls `listener(isConnected)` with the current state and on each change. */
  subscribe(listener) {
    let wasConnected;
    return NetInfo.addEventListener((state) => {
      // An unknown state (null) counts as connected, so that requests are still attempted.
      const isConnected = state.isConnected !== false;
      if (isConnected === wasConnected) return;
      wasConnected = isConnected;
      listener(isConnected);
    });
  },
};
