import { createStore } from 'zustand/vanilla';

const OFF_STATE = { status: 'off', position: null };

/** `status` is 'off', 'locating', 'found', or why it failed: 'denied', 'disabled' or 'timeout'. */
export function createLocationStore({ location, errorReporter }) {
  return createStore((set, get) => ({
    ...OFF_STATE,

    async startNearMe() {
      set({ status: 'locating', position: null });
      const result = await location.getPosition().catch((error) => {
        errorReporter.reportError(error);
        return { status: 'timeout' };
      });
      if (get().status === 'locating') set(result);
    },

    stopNearMe: () => set(OFF_STATE),
  }));
}
