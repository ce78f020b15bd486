import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { useToday } from '@/hooks/ui/use-now';
import * as store from '@/services/body/weigh-ins';
import { listWeighIns, readWeightHistory, readWeightStatus } from '@/services/body/weight-history';
import type { ListedWeighIn, WeighIn, WeightHistory, WeightStatus } from '@/src/types/body';
import type { LocalDate, TimeRange } from '@/src/types/core';

/** Pull-ups and dips are scored with bodyweight. */
const CHANGES = ['weighIns', 'workouts'] as const;

export const saveWeighIn = defineAction(CHANGES, store.saveWeighIn);
export const deleteWeighIn = defineAction(CHANGES, store.deleteWeighIn);
export const restoreWeighIns = defineAction(CHANGES, ({ db }, deleted: WeighIn[]) =>
  db.write((tx) => store.addWeighIns(tx, deleted)),
);

/** It names its date, since the last date's status stays up while another loads. */
export const useWeightStatus = (date: LocalDate): UseQueryResult<WeightStatus & { date: LocalDate }> =>
  useLocalQuery({
    key: ['weightStatus', date],
    reads: ['weighIns'],
    load: ({ db }) => db.read(async (tx) => ({ date, ...(await readWeightStatus(tx, date)) })),
    keepPrevious: true,
  });

export function useWeightHistory(range: TimeRange): UseQueryResult<WeightHistory> {
  const today = useToday();
  return useLocalQuery({
    key: ['weightHistory', range, today],
    reads: ['weighIns', 'goals'],
    load: ({ db }) => db.read((tx) => readWeightHistory(tx, range, today)),
    keepPrevious: true,
  });
}

export const useWeighInList = (limit: number): UseQueryResult<ListedWeighIn[]> =>
  useLocalQuery({
    key: ['weighIns', limit],
    reads: ['weighIns'],
    load: ({ db }) => db.read((tx) => listWeighIns(tx, limit)),
    keepPrevious: true,
  });
