import type { DatedValue, LocalDate, WeightUnit } from '@/src/types/core';
import type { LiftResult, ProgressMetric } from '@/src/types/history';
import { RECORD_KINDS, type Exercise } from '@/src/types/training';
import { distanceUnitOf, type MeasureUnit } from './measures';

/** A workout of only unloaded sets has no volume to chart. */
const valueOf = (result: LiftResult, metric: ProgressMetric): number | null =>
  metric === 'volumeKg' ? result.volumeKg || null : result[metric];

/** What there is something to chart of. */
export const metricsOf = (results: readonly LiftResult[]): ProgressMetric[] =>
  [...RECORD_KINDS, 'volumeKg' as const].filter((metric) =>
    results.some((result) => valueOf(result, metric) !== null),
  );

/** One point for each workout, as stored. */
export const pointsOf = (
  results: readonly LiftResult[],
  metric: ProgressMetric,
  from: LocalDate,
): DatedValue[] =>
  results.flatMap((result) => {
    const value = valueOf(result, metric);
    return value === null || result.date < from ? [] : { date: result.date, value };
  });

export function metricUnit(metric: ProgressMetric, exercise: Exercise, unit: WeightUnit): MeasureUnit {
  if (metric === 'mostReps') return 'reps';
  if (metric === 'longestSec') return 'sec';
  return metric === 'farthestM' ? distanceUnitOf(exercise, unit) : unit;
}
