import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { writeRoutine } from '@/services/training/routines';
import {
  readWorkoutSummary,
  type LiftReview,
  type WorkoutSummary,
} from '@/services/training/workout-summary';
import type { Routine } from '@/src/types/training';

export type { LiftReview, WorkoutSummary };

export const summaryKey = (id: string): string[] => ['workout-summary', id];

export const useWorkoutSummary = (id: string): UseQueryResult<WorkoutSummary> =>
  useLocalQuery({
    key: summaryKey(id),
    reads: ['workouts', 'routines', 'exercises', 'settings'],
    load: ({ db }) => db.read((tx) => readWorkoutSummary(tx, id)),
  });

export const reviseRoutine = defineAction(['routines'], ({ db }, routine: Routine) =>
  db.write((tx) => writeRoutine(tx, routine)),
);
