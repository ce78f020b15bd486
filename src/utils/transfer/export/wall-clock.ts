import type { Workout } from '@/src/types/training';
import { MINUTE_MS } from '../../local-day';

/** "2024-03-04T18:02:11.000": the start as the clock showed it there. */
export const wallClockOf = ({ startedAt, utcOffsetMin }: Workout): string =>
  new Date(startedAt + utcOffsetMin * MINUTE_MS).toISOString().slice(0, -1);

/** "07:05" */
export const clockText = (minutes: number): string =>
  new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);

export const durationSecOf = ({ startedAt, endedAt }: Workout): number | null =>
  endedAt === null ? null : Math.max(0, endedAt - startedAt) / 1000;
