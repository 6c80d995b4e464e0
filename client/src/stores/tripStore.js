import { createStore } from 'zustand/vanilla';

export function createTripStore(repository) {
  return createStore((set) => ({
    trip: null,

    async loadState() {
      set({ trip: await repository.getTrip() });
    },

    async saveTrip(trip) {
      await repository.saveTrip(trip);
      set({ trip });
    },

    async clearTrip() {
      await repository.deleteTrip();
      set({ trip: null });
    },
  }));
}
