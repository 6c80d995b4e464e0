import { createStore } from 'zustand/vanilla';

const DEFAULT_PREFERENCES = { unitSystem: 'metric', isGroupFilterOn: true };

export function createPreferenceStore(repository) {
  return createStore((set) => ({
    ...DEFAULT_PREFERENCES,

    async loadState() {
      set({ ...DEFAULT_PREFERENCES, ...(await repository.getPreferences()) });
    },

    /** Takes effect at once, so that switches follow the finger; rejects if it cannot be stored. */
    async savePreference(name, value) {
      set({ [name]: value });
      await repository.savePreference(name, value);
    },
  }));
}
