import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

export function useStores() {
  return useContext(StoresContext);
}

function createStoreHook(storeName) {
  return function useNamedStore(selector) {
    return useStore(useStores()[storeName], selector);
  };
}

export const useAccessStore = createStoreHook('access');
export const useCatalogStore = createStoreHook('catalog');
export const useDeletionStore = createStoreHook('deletion');
export const useDeviceStore = createStoreHook('device');
export const useFavoriteStore = createStoreHook('favorites');
export const useFilterStore = createStoreHook('filters');
export const useGroupStore = createStoreHook('group');
export const useItineraryStore = createStoreHook('itinerary');
export const useLocationStore = createStoreHook('location');
export const usePreferenceStore = createStoreHook('preferences');
export const useToastStore = createStoreHook('toast');
export const useTripStore = createStoreHook('trip');

/** Null only before the first download, when CatalogGate keeps the catalog's screens unmounted. */
export function useCatalogIndex() {
  return useCatalogStore((state) => state.catalogIndex);
}

export function useMembers() {
  return useGroupStore((state) => state.members);
}

export function useTrip() {
  return useTripStore((state) => state.trip);
}

/** Returns the date in Hawaii, as YYYY-MM-DD. */
export function useToday() {
  return useDeviceStore((state) => state.today);
}

export function useUnitSystem() {
  return usePreferenceStore((state) => state.unitSystem);
}

export function useShowToast() {
  return useToastStore((state) => state.showToast);
}
