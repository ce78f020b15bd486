import { Mutex } from 'async-mutex';
import { invalidateTopics, queryClient, type Topic } from '@/hooks/data/query-client';
import { showError } from '@/hooks/ui/use-toast';
import { getRuntime } from '@/services/runtime';
import { readWorkout } from '@/services/training/read-workouts';
import { updateWorkout } from '@/services/training/write-workouts';
import type { Workout } from '@/src/types/training';
import { unique } from '@/src/utils/collections';
import { syncRestAlert } from './rest-alert';

export const workoutKey = (id: string | null): unknown[] => ['open-workout', id];

export const contextKey = ({ id, startedAt, routineId, lifts }: Workout): unknown[] => [
  'workout-context',
  id,
  startedAt,
  routineId,
  unique(lifts.map(({ exerciseId }) => exerciseId)).sort(),
];

/** Returning the same workout changes nothing. */
export type WorkoutEdit = (workout: Workout) => Workout | Promise<Workout>;

const edits = new Mutex();

function topicsChanged(before: Workout, after: Workout): Topic[] {
  if (before.status !== after.status) return ['workouts', 'activeWorkout'];
  return after.status === 'finished' ? ['workouts'] : ['activeSets'];
}

/**
 * Stores an edit, then shows it. Edits run in turn, each on the result of the one before, so quick taps
 * never overwrite each other. Resolves to the stored workout, or to null once a failure has been shown.
 */
export function editWorkout(id: string, edit: WorkoutEdit): Promise<Workout | null> {
  return edits.runExclusive(async () => {
    try {
      const { db } = getRuntime();
      const cached = queryClient.getQueryState<Workout>(workoutKey(id));
      const before = (!cached?.isInvalidated && cached?.data) || (await db.read((tx) => readWorkout(tx, id)));
      const after = await edit(before);
      if (after === before) return after;
      await db.write((tx) => updateWorkout(tx, before, after));
      queryClient.setQueryData(workoutKey(id), after);
      void invalidateTopics(topicsChanged(before, after));
      if (before.restEndsAt !== after.restEndsAt) void syncRestAlert(after.restEndsAt);
      return after;
    } catch (error) {
      showError(error);
      return null;
    }
  });
}
