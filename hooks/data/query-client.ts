import { notifyManager, QueryClient } from '@tanstack/react-query';

/** What a query reads and an action changes. */
export type Topic =
  | 'settings'
  | 'exercises'
  | 'routines'
  | 'workouts'
  | 'activeWorkout'
  | 'activeSets'
  | 'photos'
  | 'foods'
  | 'recipes'
  | 'diary'
  | 'targets'
  | 'intake'
  | 'weighIns'
  | 'goals'
  | 'measurements'
  | 'vitals'
  | 'statsLayout'
  | 'transfer';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { reads: readonly Topic[] };
  }
}

// The default timer would put a frame between a commit and the screen that shows it.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    // Local data changes only when the app writes it, and needs no connection.
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Reloads what is on screen now, and the rest when it is next shown. */
export function invalidateTopics(changes: readonly Topic[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => meta?.reads.some((topic) => changes.includes(topic)) ?? false,
  });
}
