import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { queryClient } from '@/hooks/data/query-client';
import { getRuntime } from '@/services/runtime';
import { readSettings, writeSettings } from '@/services/settings/settings';
import type { Settings } from '@/src/validators/settings';

const settingsQuery = queryOptions({
  queryKey: ['settings'],
  queryFn: () => getRuntime().db.read(readSettings),
  meta: { reads: ['settings'] },
  gcTime: Infinity,
});

export const preloadSettings = (): Promise<Settings> => queryClient.fetchQuery(settingsQuery);

/** Loaded before the first screen, so it is never pending. */
export const useSettings = (): Settings => useSuspenseQuery(settingsQuery).data;

export const changeSettings = defineAction(['settings'], ({ db }, changes: Partial<Settings>) =>
  db.write((tx) => writeSettings(tx, changes)),
);
