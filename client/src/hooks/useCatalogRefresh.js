import { useState } from 'react';
import { useCatalogStore } from './useStores';

/** Returns pull-to-refresh props. The spinner shows only for a refresh that the visitor started. */
export function useCatalogRefresh() {
  const refreshCatalog = useCatalogStore((state) => state.refreshCatalog);
  const [refreshing, setRefreshing] = useState(false);

  async function handleRefresh() {
    setRefreshing(true);
    await refreshCatalog();
    setRefreshing(false);
  }

  return { refreshing, onRefresh: handleRefresh };
}
