import { createStore } from 'zustand';

/** The search, chip filter and selection of one parts list. A null selection means not selecting. */
export function createPartListStore() {
  return createStore((set) => ({
    searchText: '',
    /** `{}`, `{ isLowStock: true }` or `{ categoryId }`. */
    chipFilter: {},
    selectedIds: null,

    setSearchText: (searchText) => set({ searchText }),
    setChipFilter: (chipFilter) => set({ chipFilter }),
    clearFilters: () => set({ searchText: '', chipFilter: {} }),
    addToSelection: (partIds) =>
      set(({ selectedIds }) => ({ selectedIds: new Set([...(selectedIds ?? []), ...partIds]) })),
    toggleSelection: (partId) =>
      set((state) => {
        const selectedIds = new Set(state.selectedIds);
        if (!selectedIds.delete(partId)) selectedIds.add(partId);
        return { selectedIds };
      }),
    endSelection: () => set({ selectedIds: null }),
  }));
}
