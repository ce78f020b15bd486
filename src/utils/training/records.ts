import {
  RECORD_KINDS,
  type Bests,
  type Exercise,
  type RecordKind,
  type WorkoutSet,
} from '@/src/types/training';
import { isWorkSet } from './volume';

export type RecordRules = Pick<Exercise, 'tracking' | 'liftsWholeBody'>;

export const NO_BESTS: Bests = {
  oneRepMaxKg: null,
  topWeightKg: null,
  mostReps: null,
  leastAssistanceKg: null,
  longestSec: null,
  farthestM: null,
};

/** Above this many reps an estimated 1RM is labelled rough. */
export const RELIABLE_ESTIMATE_REPS = 12;

/** Under a hundredth of a pound: the noise of unit conversion is a tie. */
const TIE = 0.004;

export const epley = (loadKg: number, reps: number): number => loadKg * (1 + reps / 30);

const positive = (value: number | null): number | null => (value !== null && value > 0 ? value : null);

/** What one set scores for each kind of record. */
export function scoresOf(set: WorkoutSet, exercise: RecordRules, bodyweightKg: number | null): Bests {
  if (!isWorkSet(set)) return NO_BESTS;
  if (exercise.tracking === 'time' || exercise.tracking === 'distance') {
    const measured = positive(set.durationSec) ?? positive(set.distanceM);
    return {
      ...NO_BESTS,
      topWeightKg: measured === null ? null : positive(set.weightKg),
      longestSec: exercise.tracking === 'time' ? positive(set.durationSec) : null,
      farthestM: exercise.tracking === 'distance' ? positive(set.distanceM) : null,
    };
  }
  const reps = positive(set.reps);
  if (reps === null) return NO_BESTS;
  const estimate = (loadKg: number | null): number | null => (loadKg ? positive(epley(loadKg, reps)) : null);
  const topWeightKg = positive(set.weightKg);
  if (exercise.tracking === 'weight') return { ...NO_BESTS, oneRepMaxKg: estimate(topWeightKg), topWeightKg };

  const assistanceKg = set.assistanceKg ?? 0;
  const usesBodyweight = exercise.liftsWholeBody && bodyweightKg !== null;
  return {
    ...NO_BESTS,
    oneRepMaxKg: usesBodyweight ? estimate(bodyweightKg + (set.weightKg ?? 0) - assistanceKg) : null,
    topWeightKg,
    mostReps: usesBodyweight ? null : reps,
    leastAssistanceKg: exercise.tracking === 'assisted' ? assistanceKg : null,
  };
}

export function isBetter(kind: RecordKind, value: number, than: number): boolean {
  return (kind === 'leastAssistanceKg' ? than - value : value - than) > TIE;
}

export function mergeBests(earlier: Bests, later: Bests): Bests {
  const merged = { ...earlier };
  for (const kind of RECORD_KINDS) {
    const [held, value] = [earlier[kind], later[kind]];
    if (value !== null && (held === null || isBetter(kind, value, held))) merged[kind] = value;
  }
  return merged;
}

export const bestsOf = (
  sets: readonly WorkoutSet[],
  exercise: RecordRules,
  bodyweightKg: number | null,
): Bests => sets.reduce((bests, set) => mergeBests(bests, scoresOf(set, exercise, bodyweightKg)), NO_BESTS);

/** The kinds in which `scores` beats what stood before. A first result has nothing to beat; a tie is no record. */
export const recordsBroken = (scores: Bests, before: Bests): RecordKind[] =>
  RECORD_KINDS.filter((kind) => {
    const [held, value] = [before[kind], scores[kind]];
    return held !== null && value !== null && isBetter(kind, value, held);
  });
