import { useMemo } from 'react';
import { useGroupStore, useMembers } from './useStores';

/** Returns the members who are not left out. */
export function useParticipants() {
  const members = useMembers();
  const excludedIds = useGroupStore((state) => state.excludedIds);
  return useMemo(
    () => members.filter((member) => !excludedIds.includes(member.id)),
    [members, excludedIds],
  );
}
