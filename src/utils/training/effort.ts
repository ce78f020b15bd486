import type { WorkoutSet } from '@/src/types/training';

export type EffortScale = 'rpe' | 'rir';
type Effort = Pick<WorkoutSet, EffortScale>;

/** Null when the set is unrated. */
export const repsInReserve = ({ rpe, rir }: Effort): number | null => rir ?? (rpe === null ? null : 10 - rpe);

/** Entering one scale clears the other; emptying one leaves the other alone. */
export const effortChange = (scale: EffortScale, value: number | null): Partial<Effort> =>
  value === null ? { [scale]: null } : { rpe: null, rir: null, [scale]: value };
