import type { TFunction } from 'i18next';
import type { RoutineItem } from '@/src/types/training';
import { formatTargetReps } from '@/src/utils/training/rep-range';

/** "3 × 8–12", or "3 sets" without target reps. */
export const targetText = (t: TFunction, { targetSets, targetReps }: RoutineItem): string =>
  targetReps
    ? `${targetSets} × ${formatTargetReps(targetReps)}`
    : t('workout.setCount', { count: targetSets });
