import type { WeightUnit } from '@/src/types/core';
import type { BarAndPlates, Exercise } from '@/src/types/training';
import { roundToStep, stepOf, usesBarbell } from './exercise-rules';
import { loadBar } from './plates';
import type { Target } from './progression';

/** Shares of the working weight; 0 is the empty bar. */
const BARBELL_RAMP = [
  { share: 0, reps: 10 },
  { share: 0.5, reps: 6 },
  { share: 0.7, reps: 4 },
  { share: 0.85, reps: 2 },
];
const OTHER_RAMP = [
  { share: 0.5, reps: 8 },
  { share: 0.75, reps: 4 },
];

/** Rising, loadable weights below the working weight, in the display unit. */
export function warmUpsFor(
  working: number,
  exercise: Exercise,
  unit: WeightUnit,
  plates: BarAndPlates,
): Target[] {
  const barbell = usesBarbell(exercise);
  return (barbell ? BARBELL_RAMP : OTHER_RAMP)
    .map(({ share, reps }) => ({
      load: barbell
        ? loadBar(working * share, plates).total
        : roundToStep(working * share, stepOf(exercise, unit)),
      reps,
    }))
    .filter(({ load }, index, ramp) => load > (ramp[index - 1]?.load ?? 0) && load < working);
}
