import type { Exercise, SetType, WorkoutSet } from '@/src/types/training';
import { epley } from './records';
import type { RepRange } from './rep-range';

export type Verdict = 'better' | 'same' | 'worse';

const classOf = (type: SetType): SetType => (type === 'failure' ? 'working' : type);

/** For each set, its place among the sets of its own class: warm-ups, working sets or drop sets. */
export function ordinalsOf(sets: readonly WorkoutSet[]): number[] {
  const counts = new Map<SetType, number>();
  return sets.map(({ type }) => {
    const ordinal = counts.get(classOf(type)) ?? 0;
    counts.set(classOf(type), ordinal + 1);
    return ordinal;
  });
}

/** For each set, the one in the same place last time. An added warm-up does not shift the working sets. */
export function counterpartsOf(
  sets: readonly WorkoutSet[],
  lastTime: readonly WorkoutSet[],
): (WorkoutSet | undefined)[] {
  return ordinalsOf(sets).map(
    (ordinal, index) => lastTime.filter(({ type }) => classOf(type) === classOf(sets[index]!.type))[ordinal],
  );
}

/** Differences this small come from converting units. */
const NOISE = 0.01;

const verdictOf = (gain: number): Verdict =>
  Math.abs(gain) < NOISE ? 'same' : gain > 0 ? 'better' : 'worse';

const netLoad = (set: WorkoutSet): number => (set.weightKg ?? 0) - (set.assistanceKg ?? 0);

/** More weight wins as long as the reps stay in range, since an increase is meant to cost reps. */
export function compareSets(
  set: WorkoutSet,
  last: WorkoutSet,
  { tracking }: Exercise,
  range: RepRange,
): Verdict {
  const field = tracking === 'time' ? 'durationSec' : tracking === 'distance' ? 'distanceM' : 'reps';
  const [amount, lastAmount] = [set[field] ?? 0, last[field] ?? 0];
  const byLoad = verdictOf(netLoad(set) - netLoad(last));
  if (byLoad === 'same') {
    if (tracking !== 'distance' || verdictOf(amount - lastAmount) !== 'same')
      return verdictOf(amount - lastAmount);
    // Over the same distance the quicker run wins; with no distance, the longer one.
    const secondsGained =
      set.durationSec === null || last.durationSec === null ? 0 : set.durationSec - last.durationSec;
    return verdictOf(amount > 0 ? -secondsGained : secondsGained);
  }
  if (byLoad === 'better' && amount >= (field === 'reps' ? Math.min(lastAmount, range.min) : lastAmount))
    return 'better';
  if (tracking !== 'weight' || amount === 0) return 'worse';
  return verdictOf(epley(netLoad(set), amount) - epley(netLoad(last), lastAmount));
}
