import { createStore } from 'zustand/vanilla';

export function createFavoriteStore(repository) {
  return createStore((set, get) => ({
    favorites: [],

    async loadState() {
      set({ favorites: await repository.listFavorites() });
    },

    async saveFavorite(favorite) {
      await repository.saveFavorite(favorite);
      await get().loadState();
    },

    async deleteFavorite(placeId) {
      await repository.deleteFavorite(placeId);
      await get().loadState();
    },
  }));
}

export function findFavorite(state, placeId) {
  return state.favorites.find((favorite) => favorite.placeId === placeId) ?? null;
}
