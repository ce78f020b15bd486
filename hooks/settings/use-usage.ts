import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { defineAction } from '@/hooks/data/action';
import { getRuntime } from '@/services/runtime';
import * as service from '@/services/settings/usage';
import type { UsageCounts, UsageEvent } from '@/src/types/usage';
import { MINUTE_MS } from '@/src/utils/local-day';
import { useSettings } from './use-settings';

const REPORT_EVERY_MS = 10 * MINUTE_MS;

const SCREEN_EVENTS: Record<string, UsageEvent> = {
  '/': 'train_opened',
  '/nutrition': 'nutrition_opened',
  '/stats': 'stats_opened',
  '/transfer/import': 'import_opened',
  '/transfer/backup': 'backup_opened',
  '/food/scan': 'scanner_opened',
};

// In memory only, so nothing waits on the disk to be sent later.
let pending: UsageCounts = {};

function count(event: UsageEvent): void {
  pending[event] = (pending[event] ?? 0) + 1;
}

function takePending(): UsageCounts {
  const counts = pending;
  pending = {};
  return counts;
}

const report = (): void => void service.reportUsage(getRuntime(), takePending()).catch(console.warn);

export const hasUsageEndpoint = (): boolean => getRuntime().usage !== null;

export const setUsageConsent = defineAction(['settings'], service.setUsageConsent);
export const retryErasure = defineAction(['settings'], service.retryErasure);
export const requestErasure = defineAction(['settings'], (runtime) => {
  takePending();
  return service.requestErasure(runtime);
});

/** Counts only while the user has opted in, and forgets what is unsent when they opt out. */
export function useUsageCounting(): void {
  const { statsOptIn } = useSettings();
  const screenEvent = SCREEN_EVENTS[usePathname()];
  useEffect(() => {
    if (statsOptIn && screenEvent) count(screenEvent);
  }, [statsOptIn, screenEvent]);
  useEffect(() => {
    if (!statsOptIn) return;
    count('app_opened');
    const timer = setInterval(report, REPORT_EVERY_MS);
    const states = AppState.addEventListener('change', (state) => {
      if (state === 'active') count('app_opened');
      if (state === 'background') report();
    });
    return () => {
      clearInterval(timer);
      states?.remove();
      takePending();
    };
  }, [statsOptIn]);
}
