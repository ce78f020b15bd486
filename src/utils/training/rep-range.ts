export interface RepRange {
  min: number;
  max: number;
}

export const DEFAULT_REP_RANGE: RepRange = { min: 8, max: 12 };
export const DEFAULT_TARGET_REPS = `${DEFAULT_REP_RANGE.min}-${DEFAULT_REP_RANGE.max}`;

/** Reads "5", "8-12", "8–12", "8 to 12" or "8 bis 12"; null for anything else. */
export function parseRepRange(text: string): RepRange | null {
  const match = /^(\d{1,3})(?:\s*(?:[-–—]|to|bis)\s*(\d{1,3}))?$/i.exec(text.trim());
  if (!match) return null;
  const ends = [Number(match[1]), Number(match[2] ?? match[1])];
  return ends.includes(0) ? null : { min: Math.min(...ends), max: Math.max(...ends) };
}

export const repRangeOf = (targetReps: string | null): RepRange =>
  parseRepRange(targetReps ?? '') ?? DEFAULT_REP_RANGE;

/** A target as shown: "8–12", or the user's own words when they are no range. */
export function formatTargetReps(targetReps: string): string {
  const range = parseRepRange(targetReps);
  if (!range) return targetReps;
  return range.min === range.max ? String(range.min) : `${range.min}–${range.max}`;
}
