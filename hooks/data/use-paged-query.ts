import { keepPreviousData, useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getRuntime, type Runtime } from '@/services/runtime';
import type { Topic } from './query-client';

interface PagedQuery<T> {
  key: QueryKey;
  reads: readonly Topic[];
  pageSize: number;
  load(runtime: Runtime, limit: number, offset: number): Promise<T[]>;
}

export interface Pages<T> {
  /** Undefined until the first page has loaded. */
  items: T[] | undefined;
  error: Error | null;
  retry(): unknown;
  /** Undefined once everything has loaded. */
  loadMore: (() => void) | undefined;
}

const flatten = <T>({ pages }: InfiniteData<T[]>): T[] => pages.flat();

/** `useLocalQuery` for a list of any length: it reads a page at a time. */
export function usePagedQuery<T>({ key, reads, pageSize, load }: PagedQuery<T>): Pages<T> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => load(getRuntime(), pageSize, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length < pageSize ? null : offset + pageSize),
    select: flatten<T>,
    meta: { reads },
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return {
    items: data,
    error,
    retry: refetch,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
