import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { useClockValue } from '@/hooks/ui/use-now';
import { readRecovery } from '@/services/stats/recovery';
import type { Instant } from '@/src/types/core';
import type { Recovery } from '@/src/types/stats';
import { MINUTE_MS } from '@/src/utils/local-day';

const CHECK_MS = 5000;

/** Readiness moves by less than a point in a quarter of an hour, and every zone's midnight begins one. */
const quarterHourOf = (now: Instant): number => Math.floor(now / (15 * MINUTE_MS));

export function useRecovery(): UseQueryResult<Recovery> {
  return useLocalQuery({
    key: ['recovery', useClockValue(quarterHourOf, CHECK_MS)],
    reads: ['workouts', 'activeWorkout', 'activeSets', 'exercises', 'vitals'],
    load: ({ db, clock }) => db.read((tx) => readRecovery(tx, clock.now())),
    keepPrevious: true,
  });
}
