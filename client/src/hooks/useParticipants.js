import memoizeOne from 'memoize-one';
import { useGroupStore } from './useStores';

const selectParticipants = memoizeOne((members, excludedIds) =>
  members.filter(({ id }) => !excludedIds.includes(id)),
);

/** Returns the members who are not left out. Every caller receives the same array. */
export function useParticipants() {
  return useGroupStore(({ members, excludedIds }) => selectParticipants(members, excludedIds));
}
