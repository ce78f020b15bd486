import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getRuntime, type Runtime } from '@/services/runtime';
import type { Topic } from './query-client';

interface LocalQuery<T> {
  key: QueryKey;
  reads: readonly Topic[];
  /** Returns null for "none"; undefined is not allowed. */
  load(runtime: Runtime): Promise<T>;
  enabled?: boolean;
  /** Shows the last key's data while a new key loads. */
  keepPrevious?: boolean;
}

/** Reads the database. A screen that is covered or on another tab does no work until it is shown again. */
export function useLocalQuery<T>({
  key,
  reads,
  load,
  enabled,
  keepPrevious,
}: LocalQuery<T>): UseQueryResult<T> {
  return useQuery({
    queryKey: key,
    queryFn: () => load(getRuntime()),
    meta: { reads },
    enabled,
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
