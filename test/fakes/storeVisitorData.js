import { createFavoriteRepository } from '../../client/src/storage/favoriteRepository';
import { createMemberRepository } from '../../client/src/storage/memberRepository';
import { createStopRepository } from '../../client/src/storage/stopRepository';
import { createTripRepository } from '../../client/src/storage/tripRepository';
import { openVisitorDatabase } from '../../client/src/storage/visitorDatabase';

/** Writes what an earlier launch would have left. The app reads it when it next starts. */
export async function storeVisitorData(
  services,
  { members = [], trip, favorites = [], stops = [] },
) {
  const database = await openVisitorDatabase(services.database);
  for (const member of members) await createMemberRepository(database).saveMember(member);
  for (const favorite of favorites) await createFavoriteRepository(database).saveFavorite(favorite);
  for (const stop of stops) await createStopRepository(database).saveStop(stop);
  if (trip) await createTripRepository(database).saveTrip(trip);
}
