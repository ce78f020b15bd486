import type { WeightUnit } from '@/src/types/core';
import type { WorkoutBundle } from '@/src/types/exports';
import { unitOf } from '../../training/exercise-rules';
import { fromKg, toKg } from '../../units';
import type { CsvRow } from './csv';
import { durationSecOf, wallClockOf } from './wall-clock';

/** In the user's unit where that loses nothing, and otherwise in kg as stored. */
export function weightCells(kg: number | null, unit: WeightUnit): CsvRow {
  if (kg === null) return { weight: null, unit: null };
  const shown = fromKg(kg, unit);
  return toKg(shown, unit) === kg ? { weight: shown, unit } : { weight: kg, unit: 'kg' };
}

/** One row per ticked set. A note stands on the first row of its exercise or workout. */
export const workoutRows = ({ workouts, exercises }: WorkoutBundle, units: WeightUnit): CsvRow[] =>
  workouts.flatMap((workout, workoutIndex) => {
    const date = wallClockOf(workout).slice(0, 19).replace('T', ' ');
    const durationSec = durationSecOf(workout);
    return workout.lifts
      .flatMap((lift) => lift.sets.filter(({ done }) => done).map((set, index) => ({ lift, set, index })))
      .map(({ lift, set, index }, rowIndex) => {
        const exercise = exercises[lift.exerciseId]!;
        return {
          date,
          workout: workout.name,
          exercise: exercise.name,
          set: index + 1,
          set_type: set.type,
          ...weightCells(set.weightKg ?? set.assistanceKg, unitOf(exercise, units)),
          reps: set.reps,
          rpe: set.rpe,
          rir: set.rir,
          seconds: set.durationSec,
          distance_m: set.distanceM,
          notes: index === 0 ? lift.note : null,
          workout_notes: rowIndex === 0 ? workout.note : null,
          superset: lift.supersetGroup,
          rest_sec: lift.restSec,
          tracking: exercise.tracking,
          workout_id: workoutIndex + 1,
          workout_duration_sec: durationSec && Math.round(durationSec),
          utc_offset_min: workout.utcOffsetMin,
        };
      });
  });
