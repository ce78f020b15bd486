import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { readWorkout } from '@/services/training/read-workouts';
import { readRoutines } from '@/services/training/routines';
import { deleteIfBlank } from '@/services/training/start-workout';
import { readWorkoutContext } from '@/services/training/workout-context';
import type { Routine, Workout } from '@/src/types/training';
import type { WorkoutContext } from '@/src/utils/training/workout-context';
import { contextKey, workoutKey } from './workout-store';

/** The workout that `editWorkout` keeps current. */
export const useOpenWorkout = (id: string): UseQueryResult<Workout> =>
  useLocalQuery({
    key: workoutKey(id),
    reads: ['workouts'],
    load: ({ db }) => db.read((tx) => readWorkout(tx, id)),
  });

export const useWorkoutContext = (workout: Workout): UseQueryResult<WorkoutContext> =>
  useLocalQuery({
    key: contextKey(workout),
    reads: ['workouts', 'exercises', 'routines', 'weighIns'],
    keepPrevious: true,
    load: ({ db }) =>
      db.read((tx) =>
        readWorkoutContext(
          tx,
          workout.lifts.map(({ exerciseId }) => exerciseId),
          workout,
        ),
      ),
  });

export const useRoutinesToFillFrom = (): UseQueryResult<Routine[]> =>
  useLocalQuery({
    key: ['routines-to-fill-from'],
    reads: ['routines'],
    load: ({ db }) => db.read((tx) => readRoutines(tx)),
  });

const dropBlank = defineAction(['workouts'], deleteIfBlank);

/** A past workout that was added and left untouched would otherwise stay in History. */
export function useDropIfLeftBlank({ id, lifts, status }: Workout): void {
  const blank = useRef(false);
  useEffect(() => {
    blank.current = status === 'finished' && lifts.length === 0;
  });
  useEffect(() => () => void (blank.current && dropBlank(id)), [id]);
}
