import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useId, useRef } from 'react';

import type { Database } from '@/src/data/database';
import type { QueryStatus } from '@/src/shared/feedback/QueryErrorState';

import { useDatabase } from './DatabaseProvider';

interface LiveQueryOptions {
  /** Shows the previous key's result until the new one has loaded, instead of a skeleton. */
  keepPreviousResult?: boolean;
}

/** Reads from the database, and again after each write. A covered screen waits until it is shown. */
export function useLiveQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
  { keepPreviousResult = false }: LiveQueryOptions = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => read(database),
    enabled: useIsFocused(),
    placeholderData: keepPreviousResult ? keepPreviousData : undefined,
  });
}

export interface PagedQuery<Page> extends QueryStatus {
  /** Undefined until the first page has loaded. */
  pages: Page[] | undefined;
  hasNextPage: boolean;
  loadNextPage(): void;
}

/** A live query that reads pages until one has a null `nextCursor`. `previousPage` is null for the first page. */
export function usePagedQuery<Page extends { nextCursor: object | null }>(
  queryKey: QueryKey,
  readPage: (database: Database, previousPage: Page | null) => Promise<Page>,
  { keepPreviousResult = false }: LiveQueryOptions = {},
): PagedQuery<Page> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const { data, error, isStale, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database, pageParam as Page | null),
    initialPageParam: null as Page | null,
    getNextPageParam: (page) => (page.nextCursor ? page : null),
    enabled: isFocused,
    placeholderData: keepPreviousResult ? keepPreviousData : undefined,
  });
  // A page appended between a write and its refetch would mark the outdated pages as fresh, so its request waits.
  const arePagesFresh = isFocused && !isStale && !error;
  const hasDeferredRequest = useRef(false);

  useEffect(() => {
    if (!arePagesFresh || !hasDeferredRequest.current) return;
    hasDeferredRequest.current = false;
    void fetchNextPage({ cancelRefetch: false });
  }, [arePagesFresh, fetchNextPage]);

  function loadNextPage(): void {
    if (!hasNextPage) return;
    if (arePagesFresh) void fetchNextPage({ cancelRefetch: false });
    else hasDeferredRequest.current = true;
  }

  return { pages: data?.pages, error, refetch, hasNextPage, loadNextPage };
}

/** Reads once when the component mounts, and never from a cache. A form takes its initial values from this. */
export function useSnapshotQuery<Data>(read: (database: Database) => Promise<Data>): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({ queryKey: ['snapshot', useId()], queryFn: () => read(database), staleTime: 'static' });
}
