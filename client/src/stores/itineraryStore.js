import { createStore } from 'zustand/vanilla';

/** `planningDate` is the day that the visitor went looking for a stop for. */
export function createItineraryStore(repository) {
  return createStore((set, get) => ({
    stops: [],
    planningDate: null,
    setPlanningDate: (planningDate) => set({ planningDate }),

    async loadState() {
      set({ stops: await repository.listStops() });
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
