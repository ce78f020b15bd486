import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { useSettings } from '@/hooks/settings/use-settings';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import * as store from '@/services/body/goals';
import { readPhaseReport } from '@/services/body/phase-report';
import type { Goal } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import type { PhaseReport } from '@/src/utils/body/phases';
import { fromKg } from '@/src/utils/units';
import { goalSchema, type GoalForm } from '@/src/validators/bodyweight';
import { useWeightStatus } from './use-weigh-ins';

export const saveGoal = defineAction(['goals'], store.saveGoal);
export const deleteGoal = defineAction(['goals'], store.deleteGoal);

export const useGoals = (): UseQueryResult<Goal[]> =>
  useLocalQuery({ key: ['goals'], reads: ['goals'], load: ({ db }) => db.read(store.readGoals) });

export function usePhaseReport(from: LocalDate): UseQueryResult<PhaseReport | null> {
  const today = useToday();
  return useLocalQuery({
    key: ['phaseReport', from, today],
    reads: ['goals', 'weighIns', 'diary', 'workouts', 'exercises'],
    load: ({ db }) => db.read((tx) => readPhaseReport(tx, from, today)),
  });
}

/** Starts at the values of `shown`, from the given date. */
export function useGoalForm(shown: Goal | null, fromDate: LocalDate): UseFormReturn<GoalForm, unknown, Goal> {
  const format = useFormat();
  const { units: unit } = useSettings();
  const today = useToday();
  const trendKg = useWeightStatus(today).data?.trend?.trendKg ?? null;
  const editable = (kg: number | null | undefined): string =>
    format.editable(kg ? fromKg(Math.abs(kg), unit) : null);
  return useForm({
    resolver: zodResolver(goalSchema({ unit, today, shown, trendKg })),
    defaultValues: {
      kind: shown?.kind ?? 'lose',
      fromDate,
      rate: editable(shown?.kgPerWeek),
      target: editable(shown?.targetKg),
    },
  });
}
