import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { useToday } from '@/hooks/ui/use-now';
import { readSupplementMonth } from '@/services/nutrition/intake/supplement-history';
import * as service from '@/services/nutrition/intake/supplements';
import type { LocalDate } from '@/src/types/core';
import type { SupplementMonth, SupplementPlan } from '@/src/types/intake';

export function useSupplements(): UseQueryResult<SupplementPlan[]> {
  return useLocalQuery({
    key: ['supplements'],
    reads: ['intake'],
    load: ({ db }) => db.read(service.readSupplements),
  });
}

export function useSupplementMonth(id: string, month: LocalDate): UseQueryResult<SupplementMonth> {
  const today = useToday();
  return useLocalQuery({
    key: ['supplementMonth', id, month, today],
    reads: ['intake', 'workouts', 'activeWorkout'],
    load: ({ db }) => db.read((tx) => readSupplementMonth(tx, id, month, today)),
    keepPrevious: true,
  });
}

export const saveSupplement = defineAction(['intake'], service.saveSupplement);
export const setArchived = defineAction(['intake'], service.setArchived);
