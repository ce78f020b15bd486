import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { usePagedQuery, type Pages } from '@/hooks/data/use-paged-query';
import {
  readDescribedExercise,
  readExerciseProgress,
  readPastLifts,
} from '@/services/training/exercise-progress';
import type { DescribedExercise, ExerciseProgress } from '@/src/types/history';
import type { Exercise, Workout } from '@/src/types/training';

export const useExerciseProgress = (exercise: Exercise): UseQueryResult<ExerciseProgress> =>
  useLocalQuery({
    key: ['history', 'progress', exercise.id, exercise.tracking, exercise.liftsWholeBody],
    reads: ['workouts', 'exercises', 'weighIns', 'settings'],
    load: ({ db }) => db.read((tx) => readExerciseProgress(tx, exercise)),
  });

export const usePastLifts = (exerciseId: string, pageSize: number): Pages<Workout> =>
  usePagedQuery({
    key: ['history', 'pastLifts', exerciseId, pageSize],
    reads: ['workouts'],
    pageSize,
    load: ({ db }, limit, offset) => db.read((tx) => readPastLifts(tx, exerciseId, limit, offset)),
  });

export const useDescribedExercise = (id: string): UseQueryResult<DescribedExercise> =>
  useLocalQuery({
    key: ['history', 'exercise', id],
    reads: ['exercises'],
    load: ({ db }) => db.read((tx) => readDescribedExercise(tx, id)),
  });
