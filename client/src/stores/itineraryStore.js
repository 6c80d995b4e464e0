import { createStore } from 'zustand/vanilla';

/** `planningDate` is the default date of the next stop. Any change to the stops clears it. */
export function createItineraryStore(repository) {
  return createStore((set, get) => ({
    stops: [],
    planningDate: null,
    setPlanningDate: (planningDate) => set({ planningDate }),

    async loadState() {
      set({ stops: await repository.listStops(), planningDate: null });
    },

    async saveStop(stop) {
      await repository.saveStop(stop);
      await get().loadState();
    },

    async deleteStop(stopId) {
      await repository.deleteStop(stopId);
      await get().loadState();
    },
  }));
}
