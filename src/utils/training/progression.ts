import { setLimits } from '@/constants/limits';
import type { LocalDate, WeightUnit } from '@/src/types/core';
import type { Equipment, Exercise, WorkoutSet } from '@/src/types/training';
import { sumBy } from '../collections';
import { clamp, fromKg, limitsIn } from '../units';
import { repsInReserve } from './effort';
import { countsReps, roundToStep, stepOf, usesBarbell } from './exercise-rules';
import { repRangeOf, type RepRange } from './rep-range';
import { isWorkSet } from './volume';

/** The ticked sets of one exercise in one earlier workout. */
export interface PastLift {
  date: LocalDate;
  sets: WorkoutSet[];
}

export interface ProgressionInput {
  exercise: Exercise;
  unit: WeightUnit;
  /** Newest first. */
  history: readonly PastLift[];
  /** Since the exercise was last trained, in any routine. */
  daysOff: number;
  targetSets: number | null;
  targetReps: string | null;
  cutting: boolean;
}

/** The load is in the display unit: the weight, the added load or the assistance. */
export interface Target {
  load: number;
  reps: number;
}

export type Reason =
  | 'shortLayoff'
  | 'layoff'
  | 'increase'
  | 'noReserve'
  | 'ceiling'
  | 'misses'
  | 'stall'
  | 'stallInCut'
  | 'setsMissing'
  | 'bigStep'
  | 'addRep';

export interface Suggestion {
  reason: Reason;
  /** One for each working set of last time, in order. */
  sets: Target[];
  /** The first top set. */
  top: Target;
  /** From last time's top load. */
  loadChange: number;
  goalReps: number;
  range: RepRange;
  daysOff: number;
}

/** How many past workouts the rules look at. */
export const HISTORY_DEPTH = 4;

const EMPTY_BAR: Record<WeightUnit, number> = { kg: 20, lb: 45 };
const COARSE_EQUIPMENT: Equipment[] = ['dumbbell', 'kettlebell', 'cable', 'machine'];
const BIG_STEP_SHARE = 0.1;
const BIG_STEP_EXTRA_REPS = 3;

/** Working and failure sets: warm-ups and drop sets do not steer progression. */
export const isMainSet = ({ type }: WorkoutSet): boolean => type === 'working' || type === 'failure';

export const loadFieldOf = ({ tracking }: Exercise): 'assistanceKg' | 'weightKg' =>
  tracking === 'assisted' ? 'assistanceKg' : 'weightKg';

interface Session {
  sets: Target[];
  topLoad: number;
  topSets: (Target & { reserve: number | null })[];
  topReps: number;
}

function sessionsOf({ history, exercise, unit }: ProgressionInput): Session[] {
  return history.flatMap((past) => {
    const sets = past.sets
      .filter((set) => isWorkSet(set) && isMainSet(set) && set.reps !== null)
      .map((set) => ({
        load: fromKg(set[loadFieldOf(exercise)] ?? 0, unit),
        reps: set.reps!,
        reserve: repsInReserve(set),
      }));
    if (sets.length === 0) return [];
    const topLoad = (exercise.tracking === 'assisted' ? Math.min : Math.max)(...sets.map(({ load }) => load));
    const topSets = sets.filter(({ load }) => load === topLoad);
    return {
      sets: sets.map(({ load, reps }) => ({ load, reps })),
      topLoad,
      topSets,
      topReps: sumBy(topSets, ({ reps }) => reps),
    };
  });
}

/** The loads that an exercise can move to from last time's top load. One that cannot move stays. */
function loadLadder({ exercise, unit }: ProgressionInput, topLoad: number) {
  const step = stepOf(exercise, unit);
  const assisted = exercise.tracking === 'assisted';
  const stepsDown = (load: number): number => roundToStep(Math.floor(load / step + 1e-9) * step, step);
  const lightest = usesBarbell(exercise)
    ? -stepsDown(-EMPTY_BAR[unit])
    : exercise.tracking === 'weight'
      ? step
      : 0;
  const heaviest = stepsDown(limitsIn(setLimits.weightKg, unit).max);
  const above = (load: number): number => Math.max(topLoad, Math.min(heaviest, load));
  const below = (load: number): number => Math.min(topLoad, Math.max(lightest, load));
  return {
    step,
    harder: (steps: number): number =>
      assisted
        ? below(roundToStep(topLoad - steps * step, step))
        : above(roundToStep(topLoad + steps * step, step)),
    easier: (share: number): number =>
      assisted
        ? above(-stepsDown(-topLoad - step))
        : below(Math.min(roundToStep(topLoad * share, step), stepsDown(topLoad - step))),
    /** Where a ramp or back-off set goes when the top moves. */
    follow(load: number, newTop: number): number {
      const moved = roundToStep(assisted ? load + newTop - topLoad : (load * newTop) / topLoad, step);
      return load < lightest && moved < lightest ? load : clamp(moved, { min: lightest, max: heaviest });
    },
  };
}

/** What to lift next, or null without history. The first rule that matches wins. */
export function suggestNext(input: ProgressionInput): Suggestion | null {
  const { exercise, daysOff, targetSets } = input;
  if (!exercise.suggestsProgression || !countsReps(exercise)) return null;
  const [last, ...earlier] = sessionsOf(input);
  if (!last) return null;

  const ladder = loadLadder(input, last.topLoad);
  const range = repRangeOf(input.targetReps);
  const isSmall = (change: number): boolean => change <= last.topLoad * BIG_STEP_SHARE + 1e-9;
  const bigStep =
    exercise.tracking === 'weight' && COARSE_EQUIPMENT.includes(exercise.equipment) && !isSmall(ladder.step);
  const goalReps = Math.min(range.max + (bigStep ? BIG_STEP_EXTRA_REPS : 0), setLimits.reps.max);

  const suggest = (reason: Reason, load: number, repsFor: (lastReps: number) => number): Suggestion => {
    const sets = last.sets.map((set) => {
      if (set.load === last.topLoad) return { load, reps: repsFor(set.reps) };
      return load === last.topLoad ? set : { load: ladder.follow(set.load, load), reps: set.reps };
    });
    const top = { load, reps: repsFor(last.topSets[0]!.reps) };
    return { reason, sets, top, loadChange: load - last.topLoad, goalReps, range, daysOff };
  };
  const repeat = (reason: Reason): Suggestion => suggest(reason, last.topLoad, (reps) => reps);
  const restart = (reason: Reason, load: number): Suggestion => suggest(reason, load, () => range.min);

  if (daysOff >= 28) return restart('layoff', ladder.easier(daysOff >= 56 ? 0.8 : 0.9));
  if (daysOff >= 14) return repeat('shortLayoff');

  const atThisLoad = (session: Session | undefined): session is Session => session?.topLoad === last.topLoad;
  const atGoal = ({ topSets }: Session): boolean => topSets.every(({ reps }) => reps >= goalReps);
  const qualifies = (session: Session): boolean =>
    atGoal(session) && session.sets.length >= (targetSets ?? 0);
  const [previous] = earlier;
  if (qualifies(last)) {
    const ground = last.topSets.some(({ reserve }) => reserve !== null && reserve < 1);
    if (ground && !(atThisLoad(previous) && qualifies(previous))) return repeat('noReserve');
    const easy = last.topSets.every(({ reserve }) => reserve !== null && reserve >= 4);
    const load = ladder.harder(easy && isSmall(2 * ladder.step) ? 2 : 1);
    return load === last.topLoad ? repeat('ceiling') : restart('increase', load);
  }

  const missed = ({ topSets }: Session): boolean => topSets.some(({ reps }) => reps < range.min);
  if (atThisLoad(previous) && missed(last) && missed(previous) && last.topReps <= previous.topReps) {
    return restart('misses', ladder.easier(0.9));
  }

  const baseline = earlier[2];
  const stalled =
    atThisLoad(baseline) &&
    [last, ...earlier.slice(0, 2)].every(
      (session) => atThisLoad(session) && session.topReps <= baseline.topReps,
    );
  if (stalled) return input.cutting ? repeat('stallInCut') : restart('stall', ladder.easier(0.9));

  const pastRange = last.topSets.every(({ reps }) => reps >= range.max);
  const reason = atGoal(last) ? 'setsMissing' : pastRange ? 'bigStep' : 'addRep';
  return suggest(reason, last.topLoad, (reps) => clamp(reps + 1, { min: range.min, max: goalReps }));
}
