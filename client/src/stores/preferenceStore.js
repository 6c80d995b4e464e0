import { createStore } from 'zustand/vanilla';

const DEFAULT_PREFERENCES = { unitSystem: 'metric', isGroupFilterOn: true };

export function createPreferenceStore(repository) {
  return createStore((set) => ({
    ...DEFAULT_PREFERENCES,

    async loadState() {
      set({ ...DEFAULT_PREFERENCES, ...(await repository.getPreferences()) });
    },

    /** Updates the state first, so that a switch moves without delay. Rejects if the write fails. */
    async savePreference(name, value) {
      set({ [name]: value });
      await repository.savePreference(name, value);
    },
  }));
}
