import type { Lift, WorkoutSet } from '@/src/types/training';
import { supersetRuns } from './supersets';

export interface Slot {
  lift: Lift;
  set: WorkoutSet;
  /** Which exercise or superset it belongs to. */
  run: number;
  /** Sets of one round follow each other without rest. */
  round: number;
}

/** The order in which sets are meant to be done: a superset's warm-ups, then its exercises in turn, each set with its drops. */
export function setSequence(lifts: readonly Lift[]): Slot[] {
  return supersetRuns(lifts).flatMap((members, run) => {
    let warmUpRound = -members.flatMap(({ sets }) => sets).length;
    const slots = members.flatMap((lift) => {
      let round = 0;
      return lift.sets.map((set) => {
        if (set.type === 'warmup' && round === 0) return { lift, set, run, round: warmUpRound++ };
        if (set.type !== 'drop' || round === 0) round += 1;
        return { lift, set, run, round };
      });
    });
    // The index breaks ties, since not every Hermes sorts stably.
    return slots
      .map((slot, index) => ({ slot, index }))
      .sort((a, b) => a.slot.round - b.slot.round || a.index - b.index)
      .map(({ slot }) => slot);
  });
}

/** The set for the dock. It stays with the exercise that was logged last, and leaves skipped sets to the end. */
export function nextSlot(sequence: readonly Slot[]): Slot | null {
  const done = sequence.filter(({ set }) => set.done);
  const latest = done.reduce<Slot | undefined>(
    (last, slot) => ((slot.set.completedAt ?? 0) >= (last?.set.completedAt ?? 0) ? slot : last),
    undefined,
  );
  const open = sequence.filter(({ set }) => !set.done);
  const follows = (slot: Slot, earlier: Slot): boolean =>
    slot.run === earlier.run && sequence.indexOf(slot) > sequence.indexOf(earlier);
  return (
    (latest && open.find((slot) => follows(slot, latest))) ??
    open.find((slot) => !done.some((later) => follows(later, slot))) ??
    open[0] ??
    null
  );
}

/** False while the round goes on: before a drop set, or before the next exercise of a superset. */
export function endsRound(sequence: readonly Slot[], setId: string): boolean {
  const { run, round } = sequence.find(({ set }) => set.id === setId)!;
  return !sequence.some(
    (slot) => slot.run === run && slot.round === round && slot.set.id !== setId && !slot.set.done,
  );
}
