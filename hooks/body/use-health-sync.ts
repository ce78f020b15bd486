import { useMutation } from '@tanstack/react-query';
import { invalidateTopics } from '@/hooks/data/query-client';
import { changeSettings } from '@/hooks/settings/use-settings';
import { getRuntime } from '@/services/runtime';
import { HEALTH_SWITCHES, syncHealth } from '@/services/transfer/health/sync';
import type { HealthDirection, HealthReport } from '@/src/types/health';

interface HealthSync {
  report: HealthReport | undefined;
  busy: boolean;
  failed: boolean;
  sync(): void;
  setSwitch(direction: HealthDirection, on: boolean): unknown;
  /** Undefined where there is no store to give access to. */
  openSettings: (() => Promise<void>) | undefined;
}

export function useHealthSync(): HealthSync {
  const { data, isPending, isError, mutate, reset } = useMutation({
    mutationFn: (turningOn: HealthDirection | undefined) => syncHealth(getRuntime(), turningOn),
    // Syncs take turns, also when the page is left and opened again.
    scope: { id: 'health' },
    onError: (error) => console.warn(error),
    // A sync that fails halfway has still changed these.
    onSettled: () => invalidateTopics(['settings', 'vitals']),
  });
  return {
    report: data,
    busy: isPending,
    failed: isError,
    sync: () => mutate(undefined),
    setSwitch(direction, on) {
      if (on) return mutate(direction);
      reset();
      return changeSettings({ [HEALTH_SWITCHES[direction]]: false });
    },
    openSettings: getRuntime().health?.openSettings,
  };
}
