import type { DatedValue } from './core';

export const VITAL_KINDS = ['steps', 'sleepMin', 'restingPulse'] as const;
export type VitalKind = (typeof VITAL_KINDS)[number];

/** A site is one of `MEASUREMENT_SITES`, or the name that the user gave it. */
export type Metric = { site: string } | { kind: VitalKind };

/** A measurement in cm, or a vital in steps, minutes or beats per minute. */
export interface Reading extends DatedValue {
  id: string;
  source: 'manual' | 'health';
}

export interface SiteSummary {
  site: string;
  latest: DatedValue;
  /** From the first to the last measurement in the range; null without two. */
  changeCm: number | null;
}

export interface VitalSummary {
  kind: VitalKind;
  /** Over the days in the range that have a value. */
  average: number;
  days: number;
}
