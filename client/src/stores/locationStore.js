import { createStore } from 'zustand/vanilla';

const OFF_STATE = { status: 'off', position: null };

/** `status` is 'off', 'locating', 'found', or why it failed: 'denied', 'disabled' or 'timeout'. */
export function createLocationStore({ location, errorReporter }) {
  return createStore((set, get) => ({
    ...OFF_STATE,

    /** Keeps the previous position, if any, until there is a new result. */
    async startNearMe() {
      set({ status: 'locating' });
      const result = await location.getPosition().catch((error) => {
        errorReporter.reportError(error);
        return { status: 'timeout' };
      });
      if (get().status === 'locating') set({ ...OFF_STATE, ...result });
    },

    stopNearMe: () => set(OFF_STATE),
  }));
}
