import { createStore } from 'zustand/vanilla';

const OFF_STATE = { status: 'off', position: null };

/** `status` is 'off', 'locating', 'found', or why it failed: 'denied', 'disabled' or 'timeout'. */
export function createLocationStore({ location, errorReporter }) {
  return createStore((set, get) => {
    // Keeps the previous position, if any, until there is a new result.
    async function updatePosition(options) {
      set({ status: 'locating' });
      const result = await location.getPosition(options).catch((error) => {
        errorReporter.reportError(error);
        return { status: 'timeout' };
      });
      if (get().status === 'locating') set({ ...OFF_STATE, ...result });
    }

    return {
      ...OFF_STATE,
      startNearMe: () => updatePosition({ mayPrompt: true }),
      stopNearMe: () => set(OFF_STATE),

      async refreshPosition() {
        if (get().status === 'found') await updatePosition({ mayPrompt: false });
      },
    };
  });
}

export function hasLocationFailed({ status }) {
  return ['denied', 'disabled', 'timeout'].includes(status);
}
