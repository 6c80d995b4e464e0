import { createStore } from 'zustand/vanilla';

export const NO_ACTIVITY_FILTERS = { category: null, region: null };
export const NO_FOOD_FILTERS = { cuisine: null, region: null, priceLevel: null, isOpenNow: false };

export function createFilterStore() {
  return createStore((set) => ({
    activityFilters: NO_ACTIVITY_FILTERS,
    foodFilters: NO_FOOD_FILTERS,
    updateActivityFilters: (changes) =>
      set((state) => ({ activityFilters: { ...state.activityFilters, ...changes } })),
    updateFoodFilters: (changes) =>
      set((state) => ({ foodFilters: { ...state.foodFilters, ...changes } })),
  }));
}
