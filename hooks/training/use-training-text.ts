import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useSettings } from '@/hooks/settings/use-settings';
import { useFormat } from '@/hooks/ui/use-format';
import { i18n } from '@/src/i18n/i18n';
import type { WeightUnit } from '@/src/types/core';
import type { Exercise, RecordKind, SetType, SetValues, Workout, WorkoutSet } from '@/src/types/training';
import { formatClock, formatterFor } from '@/src/utils/format';
import { MINUTE_MS } from '@/src/utils/local-day';
import { exerciseName, unitOf } from '@/src/utils/training/exercise-rules';
import { distanceUnitOf, shownIn, shownValue, type Measure } from '@/src/utils/training/measures';

export interface TrainingText {
  exercise(exercise: Pick<Exercise, 'name' | 'nameDe'>): string;
  workoutTitle(workout: Pick<Workout, 'name'>): string;
  /** The unit that the exercise is shown in. */
  unit(exercise: Exercise): WeightUnit;
  /** "82.5 kg × 8", "+10 kg × 5", "12 reps", "1:30", "5 km · 25:00" */
  set(set: SetValues, exercise: Exercise): string;
  /** "82.5×8": no units, for a narrow column. */
  shortSet(set: SetValues, exercise: Exercise): string;
  /** "RPE 8" or "RIR 2"; null when unrated. */
  effort(set: Pick<WorkoutSet, 'rpe' | 'rir'>): string | null;
  setType(type: SetType): string;
  /** "W", "F" or "D", or the number of a working set. */
  setMark(type: SetType, number: number): string;
  /** "Set 2" or "Warm-up 1" */
  setTitle(type: SetType, number: number): string;
  /** The exercise and the set's title, for screen readers. */
  setName(exercise: Exercise, type: SetType, number: number): string;
  /** One of a set's two numbers, without its unit. */
  measure(set: SetValues, measure: Measure): string;
  /** "kg", "+kg" for added load, "−kg" for assistance, "reps"… */
  measureUnit(measure: Measure): string;
  /** "1 h 5 min" */
  duration(ms: number): string;
  /** In the app's own unit, without decimals. */
  volume(kg: number): string;
  recordKind(kind: RecordKind): string;
  recordValue(kind: RecordKind, value: number, exercise: Exercise): string;
}

function trainingText(t: TFunction, locale: string, units: WeightUnit): TrainingText {
  const format = formatterFor(locale);
  const distance = (metres: number, exercise: Exercise): string => {
    const unit = distanceUnitOf(exercise, unitOf(exercise, units));
    return `${format.number(shownValue(metres, unit), 2)}\u00a0${unit}`;
  };
  const describe = (set: SetValues, exercise: Exercise, short: boolean): string => {
    const unit = unitOf(exercise, units);
    const weight = (kg: number): string =>
      short ? format.editable(shownValue(kg, unit)) : format.weight(kg, unit);
    const isAdded = exercise.tracking !== 'weight' && exercise.tracking !== 'distance';
    const load = set.assistanceKg
      ? `−${weight(set.assistanceKg)}`
      : set.weightKg
        ? `${isAdded ? '+' : ''}${weight(set.weightKg)}`
        : null;
    const amounts = [
      set.reps !== null && (load ? String(set.reps) : t('workout.repCount', { count: set.reps })),
      set.distanceM && distance(set.distanceM, exercise),
      set.durationSec && formatClock(set.durationSec),
    ];
    return [load, amounts.filter(Boolean).join(' · ')].filter(Boolean).join(short ? '×' : ' × ') || '–';
  };
  const setTitle = (type: SetType, number: number): string =>
    `${type === 'warmup' || type === 'drop' ? t(`workout.setTypes.${type}`) : t('workout.columns.set')} ${number}`;
  return {
    setTitle,
    setName: (exercise, type, number) => `${exerciseName(exercise, locale)}, ${setTitle(type, number)}`,
    measure: (set, measure) => format.editable(shownIn(set, measure)) || '–',
    measureUnit: ({ kind, unit }) =>
      `${kind === 'added' ? '+' : kind === 'assistance' ? '−' : ''}${t(`workout.units.${unit}`)}`,
    exercise: (exercise) => exerciseName(exercise, locale),
    workoutTitle: ({ name }) => name ?? t('workout.untitled'),
    unit: (exercise) => unitOf(exercise, units),
    set: (set, exercise) => describe(set, exercise, false),
    shortSet: (set, exercise) => describe(set, exercise, true),
    effort: ({ rpe, rir }) =>
      rir !== null ? `RIR\u00a0${rir}` : rpe !== null ? `RPE\u00a0${format.number(rpe, 1)}` : null,
    setType: (type) => t(`workout.setTypes.${type}`),
    setMark: (type, number) => (type === 'working' ? String(number) : t(`workout.setLetters.${type}`)),
    duration(ms) {
      const minutes = Math.round(ms / MINUTE_MS);
      return minutes < 60
        ? t('common.minutes', { minutes })
        : t('common.hoursMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    },
    volume: (kg) => format.weight(kg, units, 0),
    recordKind: (kind) => t(`workout.recordKinds.${kind}`),
    recordValue(kind, value, exercise) {
      if (kind === 'mostReps') return t('workout.repCount', { count: value });
      if (kind === 'longestSec') return formatClock(value);
      if (kind === 'farthestM') return distance(value, exercise);
      return format.weight(value, unitOf(exercise, units), kind === 'oneRepMaxKg' ? 1 : 2);
    },
  };
}

export function useTrainingText(): TrainingText {
  const { locale } = useFormat();
  const { units } = useSettings();
  return useMemo(() => trainingText(i18n.t, locale, units), [locale, units]);
}
