import type { DatedSet, PersonalRecord } from '@/src/types/history';
import type { RecordKind } from '@/src/types/training';
import { groupBy } from '../collections';
import { isBetter, scoresOf, type RecordRules } from './records';
import { isWorkSet } from './volume';

/** The first of the items to reach the best score, since a tie is no record. */
export function holderOf<T>(
  kind: RecordKind,
  items: readonly T[],
  scoreOf: (item: T) => number | null,
): T | undefined {
  let best: { item: T; score: number } | undefined;
  for (const item of items) {
    const score = scoreOf(item);
    if (score !== null && (!best || isBetter(kind, score, best.score))) best = { item, score };
  }
  return best?.item;
}

/** The best of one workout's sets in one kind of record. At least one of them must score in it. */
export function recordAmong(
  kind: RecordKind,
  sets: readonly DatedSet[],
  exercise: RecordRules,
  bodyweightKg: number | null,
): PersonalRecord {
  const scoreOf = ({ set }: DatedSet): number | null => scoresOf(set, exercise, bodyweightKg)[kind];
  const source = holderOf(kind, sets, scoreOf)!;
  const usesBodyweight = kind === 'oneRepMaxKg' && exercise.tracking !== 'weight';
  return { ...source, kind, value: scoreOf(source)!, bodyweightKg: usesBodyweight ? bodyweightKg : null };
}

/** For each rep count, the heaviest or least assisted of these sets, which come oldest first. */
export function repBestsOf(sets: readonly DatedSet[]): DatedSet[] {
  const counted = sets.filter(({ set }) => isWorkSet(set) && set.reps);
  const loadOf = ({ set }: DatedSet): number => (set.weightKg ?? 0) - (set.assistanceKg ?? 0);
  return [...groupBy(counted, ({ set }) => set.reps!)]
    .sort(([a], [b]) => a - b)
    .map(([, sameReps]) => holderOf('topWeightKg', sameReps, loadOf)!);
}
