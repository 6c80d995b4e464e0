import { createStore } from 'zustand/vanilla';

/**
 * `toast` is null or `{ message, isError?, isAtTop?,  actionLabel?, onAction? }`. An Undo toast
 * also has `removedFavorites` (see useRemoveFavorite).
 */
export function createToastStore() {
  return createStore((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
