import { createStore } from 'zustand/vanilla';

/** `excludedIds` lists the members left out of results and totals, until the app restarts. */
export function createGroupStore(repository) {
  return createStore((set, get) => ({
    members: [],
    excludedIds: [],

    async loadState() {
      const members = await repository.listMembers();
      const excludedIds = get().excludedIds.filter((id) => members.some((row) => row.id === id));
      set({ members, excludedIds: excludedIds.length < members.length ? excludedIds : [] });
    },

    async saveMember(member) {
      await repository.saveMember(member);
      await get().loadState();
    },

    async deleteMember(memberId) {
      await repository.deleteMember(memberId);
      await get().loadState();
    },

    setExcludedIds: (excludedIds) => set({ excludedIds }),
  }));
}
