import { router } from 'expo-router';
import { defineAction } from '@/hooks/data/action';
import { queryClient } from '@/hooks/data/query-client';
import { goBack } from '@/hooks/ui/go-back';
import { ask, askToConfirm } from '@/hooks/ui/use-dialog';
import { currentTime } from '@/hooks/ui/use-now';
import { deleteWorkout } from '@/services/training/delete-workout';
import { i18n } from '@/src/i18n/i18n';
import type { Instant } from '@/src/types/core';
import type { Workout, WorkoutSet } from '@/src/types/training';
import { formatterFor } from '@/src/utils/format';
import { localDateOf, minuteOfDay } from '@/src/utils/local-day';
import { setsOf } from '@/src/utils/training/volume';
import { finished, isForgotten, lastActivityOf, tickAll } from '@/src/utils/training/workout-edits';
import { syncRestAlert } from './rest-alert';
import { summaryKey } from './use-workout-summary';
import { editWorkout } from './workout-store';

const removeWorkout = defineAction(
  ['workouts', 'activeWorkout', 'photos'],
  async (runtime, workout: Workout) => {
    await deleteWorkout(runtime, workout.id);
    if (workout.status === 'active') void syncRestAlert(null);
  },
);

/** An edit that changes nothing waits for those under way, and returns their result. */
const settledWorkout = (id: string): Promise<Workout | null> => editWorkout(id, (current) => current);

export async function discardWorkout(id: string): Promise<boolean> {
  const workout = await settledWorkout(id);
  if (!workout) return false;
  const count = setsOf(workout).filter(({ done }) => done).length;
  const confirmed = await askToConfirm({
    title: i18n.t('workout.discard.title'),
    message:
      count > 0 ? i18n.t('workout.discard.message', { count }) : i18n.t('workout.discard.nothingLogged'),
    confirmLabel: i18n.t('workout.discard.action'),
    cancelLabel: i18n.t('workout.finish.keepGoing'),
    destructive: true,
  });
  return confirmed && (await removeWorkout(workout)).ok;
}

export function describeMoment(at: Instant): string {
  const format = formatterFor(i18n.language);
  return `${format.date(localDateOf(at))}, ${format.time(minuteOfDay(at))}`;
}

/** Null when cancelled. */
async function chooseEnd(workout: Workout): Promise<Instant | null> {
  const [now, lastSetAt] = [currentTime(), lastActivityOf(workout)];
  if (!isForgotten(lastSetAt, now)) return now;
  const choice = await ask({
    title: i18n.t('workout.forgotten.title'),
    message: i18n.t('workout.forgotten.message', { moment: describeMoment(lastSetAt) }),
    choices: [
      { value: 'lastSet', label: i18n.t('workout.forgotten.endAtLastSet') },
      { value: 'now', label: i18n.t('workout.forgotten.endNow'), variant: 'secondary' },
    ],
  });
  return choice && { lastSet: lastSetAt, now }[choice];
}

const isFilled = (set: WorkoutSet): boolean => Boolean(set.reps || set.durationSec || set.distanceM);

function askAboutUnticked(count: number, othersTicked: boolean): Promise<'skip' | 'tick' | 'discard' | null> {
  return ask({
    title: i18n.t('workout.finish.unticked', { count }),
    message: i18n.t('workout.finish.onlyTicked'),
    choices: [
      othersTicked
        ? { value: 'skip', label: i18n.t('workout.finish.skip', { count }) }
        : { value: 'discard', label: i18n.t('workout.discard.action'), variant: 'danger' },
      { value: 'tick', label: i18n.t('workout.finish.tick', { count }), variant: 'secondary' },
    ],
    cancelLabel: i18n.t('workout.finish.keepGoing'),
  });
}

/** Asks only what is open: unticked sets, an empty workout, or one that was left running. */
export async function finishWorkout(id: string, endAt?: Instant): Promise<'finished' | 'discarded' | null> {
  const workout = await settledWorkout(id);
  if (workout?.status !== 'active') return null;
  const anyTicked = setsOf(workout).some(({ done }) => done);
  const open = setsOf(workout).filter((set) => !set.done && isFilled(set));
  if (!anyTicked && open.length === 0) return (await discardWorkout(id)) ? 'discarded' : null;

  const answer = open.length > 0 ? await askAboutUnticked(open.length, anyTicked) : 'skip';
  if (answer === null) return null;
  if (answer === 'discard') return (await removeWorkout(workout)).ok ? 'discarded' : null;
  const endedAt = endAt ?? (await chooseEnd(workout));
  if (endedAt === null) return null;
  const ticked = answer === 'tick' ? open.map((set) => set.id) : [];
  return (
    (await editWorkout(id, (current) => finished(tickAll(current, ticked, endedAt), endedAt))) && 'finished'
  );
}

export async function finishAndShowSummary(id: string, endAt?: Instant): Promise<void> {
  const outcome = await finishWorkout(id, endAt);
  if (outcome === 'discarded') goBack();
  if (outcome !== 'finished') return;
  // A workout that was resumed must not show its earlier summary while the new one loads.
  queryClient.removeQueries({ queryKey: summaryKey(id) });
  router.replace(`/session/summary?id=${id}`);
}
