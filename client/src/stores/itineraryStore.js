import { createStore } from 'zustand/vanilla';

export function createItineraryStore(repository) {
  return createStore((set, get) => ({
    stops: [],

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
