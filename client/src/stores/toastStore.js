import { createStore } from 'zustand/vanilla';

/** `toast` is null or `{ message, isError?, actionLabel?, onAction? }`. */
export function createToastStore() {
  return createStore((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
