import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';

import type { Database } from '@/src/data/database';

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

/** Reads once when the component mounts, and never from a cache. A form takes its initial values from this. */
export function useSnapshotQuery<Data>(read: (database: Database) => Promise<Data>): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({ queryKey: ['snapshot', useId()], queryFn: () => read(database), staleTime: 'static' });
}
