import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { deleteWorkout } from '@/services/training/delete-workout';
import { writeRoutine } from '@/services/training/routines';
import { readWorkoutDetail } from '@/services/training/workout-detail';
import type { WorkoutDetail } from '@/src/types/history';
import type { Workout } from '@/src/types/training';
import { routineItemsFrom } from '@/src/utils/training/routine-from-workout';

export const useWorkoutDetail = (id: string): UseQueryResult<WorkoutDetail> =>
  useLocalQuery({
    key: ['history', 'detail', id],
    reads: ['workouts', 'activeWorkout', 'exercises', 'weighIns', 'settings'],
    load: ({ db }) => db.read((tx) => readWorkoutDetail(tx, id)),
  });

export const deleteFinishedWorkout = defineAction(['workouts', 'photos'], deleteWorkout);

export const saveWorkoutAsRoutine = defineAction(
  ['routines'],
  ({ db, clock, newId }, workout: Workout, name: string) =>
    db.write((tx) =>
      writeRoutine(tx, {
        id: newId(),
        name,
        note: null,
        createdAt: clock.now(),
        items: routineItemsFrom(workout),
      }),
    ),
);
