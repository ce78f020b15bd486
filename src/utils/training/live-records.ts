import type { Bests, WorkoutSet } from '@/src/types/training';
import { mergeBests, recordsBroken, scoresOf, type RecordRules } from './records';

/** For each set, whether it beat every earlier workout and every set above it. */
export function recordFlags(
  sets: readonly WorkoutSet[],
  exercise: RecordRules,
  bodyweightKg: number | null,
  before: Bests,
): boolean[] {
  let standing = before;
  return sets.map((set) => {
    const scores = scoresOf(set, exercise, bodyweightKg);
    const isRecord = recordsBroken(scores, standing).some((kind) => before[kind] !== null);
    standing = mergeBests(standing, scores);
    return isRecord;
  });
}
