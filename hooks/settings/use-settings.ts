import { QueryObserver, queryOptions } from '@tanstack/react-query';
import { create } from 'zustand';
import { defineAction } from '@/hooks/data/action';
import { queryClient } from '@/hooks/data/query-client';
import { getRuntime } from '@/services/runtime';
import { readSettings, writeSettings } from '@/services/settings/settings';
import { settingsSchema, type Settings } from '@/src/validators/settings';

const settingsQuery = queryOptions({
  queryKey: ['settings'],
  queryFn: () => getRuntime().db.read(readSettings),
  meta: { reads: ['settings'] },
  gcTime: Infinity,
});

// Nearly every row reads the settings, so one observer feeds a store instead of each having its own.
const useStoredSettings = create<Settings>(() => settingsSchema.parse({}));
let observer: QueryObserver<Settings, Error, Settings, Settings, string[]> | undefined;

export async function preloadSettings(): Promise<Settings> {
  const settings = await queryClient.fetchQuery(settingsQuery);
  useStoredSettings.setState(settings, true);
  observer?.destroy();
  observer = new QueryObserver(queryClient, settingsQuery);
  observer.subscribe(({ data }) => data && useStoredSettings.setState(data, true));
  return settings;
}

/** Loaded before the first screen, so it is never pending. */
export const useSettings = (): Settings => useStoredSettings();

export const changeSettings = defineAction(['settings'], ({ db }, changes: Partial<Settings>) =>
  db.write((tx) => writeSettings(tx, changes)),
);
