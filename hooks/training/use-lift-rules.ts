import { useMemo } from 'react';
import { useSettings } from '@/hooks/settings/use-settings';
import type { WeightUnit } from '@/src/types/core';
import type { BarAndPlates, Exercise, Lift } from '@/src/types/training';
import { unitOf } from '@/src/utils/training/exercise-rules';
import { measuresOf, type Measure } from '@/src/utils/training/measures';

export interface LiftRules {
  unit: WeightUnit;
  measures: [Measure, Measure];
  restSec: number;
  plates: BarAndPlates;
}

/** How a lift is entered and rested, from its routine, its exercise and the settings, in that order. */
export function useLiftRules(lift: Lift, exercise: Exercise): LiftRules {
  const settings = useSettings();
  const unit = unitOf(exercise, settings.units);
  const restSec = lift.restSec ?? exercise.restSec ?? settings.defaultRestSec;
  const plates = unit === 'kg' ? settings.platesKg : settings.platesLb;
  return useMemo(
    () => ({ unit, measures: measuresOf(exercise, unit), restSec, plates }),
    [exercise, unit, restSec, plates],
  );
}
