import { createCatalogRepository } from '../storage/catalogRepository';
import { clearDatabase } from '../storage/clearDatabase';
import { openEntitlementDatabase } from '../storage/entitlementDatabase';
import { createFavoriteRepository } from '../storage/favoriteRepository';
import { createMemberRepository } from '../storage/memberRepository';
import { createPreferenceRepository } from '../storage/preferenceRepository';
import { createStopRepository } from '../storage/stopRepository';
import { createTripRepository } from '../storage/tripRepository';
import { openVisitorDatabase } from '../storage/visitorDatabase';
import { createAccessStore } from './accessStore';
import { createCatalogStore } from './catalogStore';
import { createDeletionStore } from './deletionStore';
import { createDeviceStore } from './deviceStore';
import { createFavoriteStore } from './favoriteStore';
import { createFilterStore } from './filterStore';
import { createGroupStore } from './groupStore';
import { createItineraryStore } from './itineraryStore';
import { createLocationStore } from './locationStore';
import { createPreferenceStore } from './preferenceStore';
import { createToastStore } from './toastStore';
import { createTripStore } from './tripStore';

/** Opens the databases and returns every store, loaded. It does not wait for the network. */
export async function createStores(services) {
  const visitorDatabase = await openVisitorDatabase(services.database);
  const entitlementDatabase = await openEntitlementDatabase(services.database);

  const visitorStores = {
    group: createGroupStore(createMemberRepository(visitorDatabase)),
    trip: createTripStore(createTripRepository(visitorDatabase)),
    favorites: createFavoriteStore(createFavoriteRepository(visitorDatabase)),
    itinerary: createItineraryStore(createStopRepository(visitorDatabase)),
    preferences: createPreferenceStore(createPreferenceRepository(visitorDatabase)),
  };

  function loadVisitorStores() {
    return Promise.all(Object.values(visitorStores).map((store) => store.getState().loadState()));
  }

  await loadVisitorStores();
  const access = await createAccessStore({ services, entitlementDatabase });
  const { installId } = access.getState();
  const catalogRepository = createCatalogRepository(services.database);

  return {
    ...visitorStores,
    access,
    deletion: await createDeletionStore({ services, entitlementDatabase, installId }),
    catalog: await createCatalogStore({ services, repository: catalogRepository }),
    device: createDeviceStore(services),
    filters: createFilterStore(),
    location: createLocationStore(services),
    toast: createToastStore(),

    async deleteVisitorData() {
      await clearDatabase(visitorDatabase);
      await loadVisitorStores();
    },
  };
}
