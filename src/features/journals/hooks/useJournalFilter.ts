import { useEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { ExpenseFilter } from '@/src/data/repositories/expenseFilter';

import { createEmptyFilter } from '../lib/emptyFilter';

/** A search reads the whole journal, so it waits for a pause in typing instead of queueing one for each key. */
export const SEARCH_DEBOUNCE_MS = 150;

export type FilterChanges = Partial<Omit<ExpenseFilter, 'currencyCode'>>;

interface JournalFilterState {
  filter: ExpenseFilter;
  /** The text of the search field. It becomes `filter.searchQuery` after `SEARCH_DEBOUNCE_MS`. */
  typedQuery: string;
  setTypedQuery(typedQuery: string): void;
  updateFilter(changes: FilterChanges): void;
  clearFilter(): void;
}

function createFilterStore(initialFilter: ExpenseFilter): StoreApi<JournalFilterState> {
  return createStore((set) => ({
    filter: initialFilter,
    typedQuery: initialFilter.searchQuery,
    setTypedQuery: (typedQuery) => set({ typedQuery }),
    updateFilter: (changes) => set(({ filter }) => ({ filter: { ...filter, ...changes } })),
    clearFilter: () => set({ filter: createEmptyFilter(initialFilter.currencyCode), typedQuery: '' }),
  }));
}

/** Each open journal has its own store, so a filter never outlives its screen and hides expenses later. */
export function useJournalFilter(initialFilter: ExpenseFilter): JournalFilterState {
  const [store] = useState(() => createFilterStore(initialFilter));
  const state = useStore(store);
  const { typedQuery, updateFilter } = state;

  useEffect(() => {
    const timeout = setTimeout(() => updateFilter({ searchQuery: typedQuery }), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [typedQuery, updateFilter]);

  return state;
}
