import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { muscleGroupsOf } from '@/constants/muscles';
import { defineAction, type Outcome } from '@/hooks/data/action';
import { queryClient } from '@/hooks/data/query-client';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import * as service from '@/services/training/exercises';
import type { ExerciseFacts, ListedExercise } from '@/src/types/exercise-catalog';
import type { Exercise } from '@/src/types/training';
import {
  createExerciseSearch,
  type ExerciseFilter,
  type ExerciseLibrary,
} from '@/src/utils/training/exercise-search';
import { useMuscleName } from './use-muscle-name';

export type EditedExercise = service.EditedExercise;

export const saveCustomExercise = defineAction(['exercises'], service.saveCustomExercise);
export const updateExercise = defineAction(['exercises'], service.updateExercise);
export const removeCustomExercise = defineAction(['exercises'], service.removeCustomExercise);

const LIBRARY_KEY = ['exercises', 'library'];

/** Resolves once the library on screen holds the new exercise, so that it can be picked at once. */
export async function createExercise(facts: ExerciseFacts): Promise<Outcome<string>> {
  const created = await saveCustomExercise(facts);
  if (created.ok) await queryClient.refetchQueries({ queryKey: LIBRARY_KEY }, { cancelRefetch: false });
  return created;
}

export const useExerciseLibrary = (): UseQueryResult<ExerciseLibrary> =>
  useLocalQuery({
    key: LIBRARY_KEY,
    reads: ['exercises', 'workouts'],
    load: ({ db }) =>
      db.read(async (tx) => ({
        exercises: await service.listExercises(tx),
        lastTrained: await service.readLastTrained(tx),
      })),
  });

/** Null without an id, for a new exercise. */
export const useCustomExercise = (id?: string): UseQueryResult<EditedExercise | null> =>
  useLocalQuery({
    key: ['exercises', 'custom', id],
    reads: ['exercises', 'workouts', 'activeWorkout', 'activeSets'],
    load: async ({ db }) => (id ? db.read((tx) => service.readCustomExercise(tx, id)) : null),
  });

/** "Chest, Triceps · Barbell" */
export function useExerciseSummary(): (exercise: Exercise) => string {
  const { t } = useTranslation();
  const muscleName = useMuscleName();
  return useCallback(
    ({ primaryMuscles, equipment }) =>
      [muscleGroupsOf(primaryMuscles).map(muscleName).join(', '), t(`exercises.equipment.${equipment}`)]
        .filter(Boolean)
        .join(' · '),
    [t, muscleName],
  );
}

export function useExerciseSearch(
  library: ExerciseLibrary,
  filter: ExerciseFilter,
  replacing?: Exercise,
): ListedExercise[] {
  const locale = useTranslation().i18n.language;
  const keywordsOf = useExerciseSummary();
  const search = useMemo(
    () => createExerciseSearch(library, { locale, keywordsOf, replacing }),
    [library, locale, keywordsOf, replacing],
  );
  return useMemo(() => search(filter), [search, filter]);
}
