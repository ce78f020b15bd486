import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { useToday } from '@/hooks/ui/use-now';
import * as checkIn from '@/services/body/check-in';
import * as days from '@/services/body/day-marks';
import { loadMaintenance } from '@/services/body/maintenance';
import type { Maintenance } from '@/src/types/body';
import type { LocalDate, TimeRange } from '@/src/types/core';
import type { DayIntake } from '@/src/utils/body/usable-intake';

const ESTIMATE_READS = ['weighIns', 'diary', 'settings'] as const;

export const markDay = defineAction(['diary'], days.markDay);
export const answerCheckIn = defineAction(['targets', 'goals'], checkIn.answerCheckIn);

export function useMaintenance(range: TimeRange): UseQueryResult<Maintenance> {
  const today = useToday();
  return useLocalQuery({
    key: ['maintenance', range, today],
    reads: ESTIMATE_READS,
    load: (runtime) => loadMaintenance(runtime, range, today),
    keepPrevious: true,
  });
}

export function useDayIntakes(from: LocalDate, to: LocalDate): UseQueryResult<DayIntake[]> {
  const today = useToday();
  return useLocalQuery({
    key: ['dayIntakes', from, to, today],
    reads: ['diary'],
    load: ({ db }) => db.read((tx) => days.readDayIntakes(tx, from, to, today)),
    keepPrevious: true,
  });
}

export function useIsCheckInDue(): boolean {
  const today = useToday();
  const { data } = useLocalQuery({
    key: ['checkInDue', today],
    reads: ['goals', 'weighIns', 'diary'],
    load: ({ db }) => db.read((tx) => checkIn.isCheckInDue(tx, today)),
  });
  return data ?? false;
}

export const useCheckIn = (today: LocalDate): UseQueryResult<checkIn.CheckIn> =>
  useLocalQuery({
    key: ['checkIn', today],
    reads: [...ESTIMATE_READS, 'goals', 'targets'],
    load: (runtime) => checkIn.loadCheckIn(runtime, today),
  });
