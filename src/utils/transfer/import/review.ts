import { NAME_MAX_LENGTH, NOTE_MAX_LENGTH } from '@/constants/limits';
import type { Instant, LocalDate } from '@/src/types/core';
import type {
  DraftItem,
  DraftSet,
  DraftWorkout,
  ImportResult,
  NameMatch,
  ReviewedItem,
  StoredLog,
} from '@/src/types/imports';
import { unique } from '../../collections';
import { MINUTE_MS } from '../../local-day';
import { isWithinLimits } from '../../training/volume';
import { placeInTime } from './dates';
import { liftKey } from './match-names';

type Origin = NonNullable<ReviewedItem['duplicateOf']>;

/** Starts by exercises and minute, so that a look-up reads three minutes instead of the whole history. */
class WorkoutStarts {
  private readonly minutes = new Map<string, Map<Instant, Origin>>();

  /** Returns what the workout repeats, if anything. */
  add(startedAt: Instant, exercises: readonly string[], origin: Origin): Origin | null {
    const prefix = JSON.stringify(unique(exercises).sort());
    const minute = Math.floor(startedAt / MINUTE_MS);
    const [repeated] = [-1, 0, 1]
      .flatMap((step) => [...(this.minutes.get(prefix + (minute + step)) ?? [])])
      .filter(([start]) => Math.abs(start - startedAt) <= MINUTE_MS)
      .map(([, earlier]) => earlier)
      .sort((one, other) => (one === 'stored' ? -1 : other === 'stored' ? 1 : one - other));
    const starts = this.minutes.get(prefix + minute) ?? new Map<Instant, Origin>();
    if (!starts.has(startedAt)) this.minutes.set(prefix + minute, starts.set(startedAt, origin));
    return repeated ?? null;
  }
}

const readingKey = (date: LocalDate, { site, value }: { site: string; value: number }): string =>
  `${date} ${site} ${value.toFixed(2)}`;

/**
 * A workout repeats one that starts within 60 seconds of it and has the same exercises. A reading repeats one with
 * the same value: stored on that day, or earlier in the file at that time.
 */
export function reviewItems(
  items: readonly DraftItem[],
  matches: readonly NameMatch[],
  log: StoredLog,
): ReviewedItem[] {
  const exerciseOf = new Map(matches.map(({ key, exercise }) => [key, exercise?.id ?? `new ${key}`]));
  const starts = new WorkoutStarts();
  for (const { startedAt, exerciseIds } of log.workouts) starts.add(startedAt, exerciseIds, 'stored');
  const readings = new Map<string, Origin>(
    log.readings.map((reading) => [readingKey(reading.date, reading), 'stored']),
  );

  const repeatedBy = (item: DraftItem, index: number): Origin | null => {
    if (!item.start) return null;
    if (item.kind === 'workout') {
      return starts.add(
        placeInTime(item.start).startedAt,
        item.lifts.map((lift) => exerciseOf.get(liftKey(lift))!),
        index,
      );
    }
    const onDay = readingKey(item.start.date, item);
    const atTime = `${onDay} ${item.start.second}`;
    const repeated = readings.get(onDay) ?? readings.get(atTime) ?? null;
    if (repeated === null) readings.set(atTime, index);
    return repeated;
  };
  return items.map((item, index) => ({ index, item, duplicateOf: repeatedBy(item, index) }));
}

export const isTickedByDefault = ({ item, duplicateOf }: ReviewedItem): boolean =>
  item.start !== null && duplicateOf === null;

export const draftSetsOf = ({ lifts }: DraftWorkout): DraftSet[] => lifts.flatMap(({ sets }) => sets);

export const setsOutOfRange = (workout: DraftWorkout): DraftSet[] =>
  draftSetsOf(workout).filter((set) => !isWithinLimits(set));

const hasLongText = (workout: DraftWorkout): boolean =>
  [workout, ...workout.lifts].some(
    ({ name, note }) => (name?.length ?? 0) > NAME_MAX_LENGTH || (note?.length ?? 0) > NOTE_MAX_LENGTH,
  );

export type Flag = 'duplicate' | 'invalidDate' | 'outOfRange' | 'unread' | 'longText';

export function flagsOf({ item, duplicateOf }: ReviewedItem): Flag[] {
  const isWorkout = item.kind === 'workout';
  const raised: Record<Flag, boolean> = {
    duplicate: duplicateOf !== null,
    invalidDate: item.start === null,
    outOfRange: isWorkout && setsOutOfRange(item).length > 0,
    unread: isWorkout && item.unread.length > 0,
    longText: isWorkout && hasLongText(item),
  };
  return (Object.keys(raised) as Flag[]).filter((flag) => raised[flag]);
}

/** Why the items that were not ticked were left out. */
export function skippedCounts(left: readonly ReviewedItem[], rows: number): ImportResult['skipped'] {
  const duplicates = left.filter(({ duplicateOf }) => duplicateOf !== null).length;
  const invalidDates = left.filter(({ item }) => item.start === null).length;
  return { duplicates, invalidDates, unticked: left.length - duplicates - invalidDates, rows };
}
