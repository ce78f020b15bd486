import type { WeightUnit } from '@/src/types/core';
import type { BarAndPlates, Exercise, Lift, SetType, SetValues, WorkoutSet } from '@/src/types/training';
import { insertAt, moveItem } from '../collections';
import { UserError } from '../messages';
import { editedKg, fromKg, toKg } from '../units';
import { repsInReserve } from './effort';
import { plannedSet } from './prefill';
import { isMainSet, loadFieldOf, type Suggestion } from './progression';
import { warmUpsFor } from './warm-ups';

export const changeSets = (lift: Lift, ids: readonly string[], changes: Partial<WorkoutSet>): Lift => ({
  ...lift,
  sets: lift.sets.map((set) => (ids.includes(set.id) ? { ...set, ...changes } : set)),
});

/** The later unticked sets that share this value, and so take over a change to it. Warm-ups keep to themselves. */
export function followersOf(lift: Lift, leader: WorkoutSet, field: keyof SetValues): string[] {
  return lift.sets
    .slice(lift.sets.findIndex(({ id }) => id === leader.id) + 1)
    .filter(
      (set) =>
        !set.done && set[field] === leader[field] && (set.type === 'warmup') === (leader.type === 'warmup'),
    )
    .map(({ id }) => id);
}

/** A set to failure leaves nothing in reserve, unless it has been rated otherwise. */
export const changeType = (lift: Lift, set: WorkoutSet, type: SetType): Lift =>
  changeSets(lift, [set.id], type === 'failure' && repsInReserve(set) === null ? { type, rir: 0 } : { type });

/** Another working set like the last one. */
export const addSet = (lift: Lift, id: string): Lift => ({
  ...lift,
  sets: [...lift.sets, plannedSet(id, 'working', lift.sets.filter(isMainSet).at(-1))],
});

export const removeSet = (lift: Lift, setId: string): Lift => ({
  ...lift,
  sets: lift.sets.filter(({ id }) => id !== setId),
});

export function moveSet(lift: Lift, setId: string, by: 1 | -1): Lift {
  const from = lift.sets.findIndex(({ id }) => id === setId);
  return { ...lift, sets: moveItem(lift.sets, from, from + by) };
}

/** Replaces the unticked warm-ups with a ramp to the first working set. */
export function withWarmUps(
  lift: Lift,
  exercise: Exercise,
  unit: WeightUnit,
  plates: BarAndPlates,
  newId: () => string,
): Lift {
  const kept = lift.sets.filter(({ type, done }) => type !== 'warmup' || done);
  const loadOf = (set?: WorkoutSet): number => fromKg(set?.weightKg ?? 0, unit);
  const reached = Math.max(0, ...kept.filter(({ type }) => type === 'warmup').map(loadOf));
  const added = warmUpsFor(loadOf(kept.find(isMainSet)), exercise, unit, plates)
    .filter(({ load }) => load > reached)
    .map(({ load, reps }) => plannedSet(newId(), 'warmup', { weightKg: toKg(load, unit), reps }));
  if (added.length === 0) throw new UserError('workout.lift.tooLightToWarmUp');
  return { ...lift, sets: insertAt(kept, kept.findIndex(isMainSet), ...added) };
}

/** Fills the unticked working sets. Returns the same lift when they already hold the suggestion. */
export function withSuggestion(
  lift: Lift,
  { sets: targets }: Suggestion,
  exercise: Exercise,
  unit: WeightUnit,
): Lift {
  const field = loadFieldOf(exercise);
  const main = lift.sets.filter(isMainSet);
  const sets = lift.sets.map((set) => {
    if (set.done || !isMainSet(set)) return set;
    const { load, reps } = targets[main.indexOf(set)] ?? targets.at(-1)!;
    const kg = load === 0 && set[field] === null ? null : editedKg(load, unit, set[field]);
    return kg === set[field] && reps === set.reps ? set : { ...set, [field]: kg, reps };
  });
  return sets.some((set, index) => set !== lift.sets[index]) ? { ...lift, sets } : lift;
}
