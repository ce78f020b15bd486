import { router } from 'expo-router';
import { defineAction } from '@/hooks/data/action';
import { queryClient } from '@/hooks/data/query-client';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { ask } from '@/hooks/ui/use-dialog';
import { readActiveWorkout } from '@/services/training/read-workouts';
import * as service from '@/services/training/start-workout';
import { i18n } from '@/src/i18n/i18n';
import type { LocalDate } from '@/src/types/core';
import type { Workout } from '@/src/types/training';
import type { UseQueryResult } from '@tanstack/react-query';
import { discardWorkout, finishWorkout } from './finish-workout';
import { contextKey, workoutKey } from './workout-store';

const findActive = defineAction([], ({ db }) => db.read(readActiveWorkout));
const start = defineAction(['activeWorkout'], service.startWorkout);
const addPast = defineAction(['workouts'], service.addPastWorkout);
const resume = defineAction(['workouts', 'activeWorkout'], service.resumeWorkout);

export const openWorkout = (id: string): void => router.navigate(`/session/${id}`);

/** What was just written need not be read again. */
function showOpened({ workout, context }: service.OpenedWorkout): void {
  queryClient.setQueryData(workoutKey(workout.id), workout);
  queryClient.setQueryData(contextKey(workout), context);
  openWorkout(workout.id);
}

/** True once no workout is running. If one is, the user chooses what becomes of it. */
async function makeRoom(): Promise<boolean> {
  const found = await findActive();
  if (!found.ok) return false;
  const active = found.value;
  if (!active) return true;
  const choice = await ask({
    title: i18n.t('workout.running.title', { name: active.name ?? i18n.t('workout.untitled') }),
    message: i18n.t('workout.running.message'),
    choices: [
      { value: 'resume', label: i18n.t('workout.running.resume') },
      { value: 'finish', label: i18n.t('workout.running.finish'), variant: 'secondary' },
      { value: 'discard', label: i18n.t('workout.running.discard'), variant: 'secondary' },
    ],
  });
  if (choice === 'resume') openWorkout(active.id);
  if (choice === 'finish') return (await finishWorkout(active.id)) !== null;
  return choice === 'discard' && discardWorkout(active.id);
}

export async function startWorkout(source: service.WorkoutSource): Promise<void> {
  if (!(await makeRoom())) return;
  const started = await start(source);
  if (started.ok) showOpened(started.value);
}

export async function addPastWorkout(date: LocalDate): Promise<void> {
  const added = await addPast(date);
  if (added.ok) showOpened(added.value);
}

/** For a workout that was finished by mistake. It takes the place of the screen that offered this. */
export async function resumeWorkout(id: string): Promise<void> {
  if (!(await makeRoom())) return;
  const resumed = await resume(id);
  if (!resumed.ok) return;
  queryClient.setQueryData(workoutKey(id), resumed.value);
  router.replace(`/session/${id}`);
}

/** The running workout, or null. */
export function useActiveWorkout(): UseQueryResult<Workout | null> {
  return useLocalQuery({
    key: ['active-workout'],
    reads: ['activeWorkout', 'workouts', 'activeSets'],
    load: ({ db }) => db.read(readActiveWorkout),
  });
}
