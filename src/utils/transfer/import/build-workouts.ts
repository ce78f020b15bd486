import type { ExerciseFacts } from '@/src/types/exercise-catalog';
import type { DraftLift, DraftSet, DraftWorkout, KnownExercise } from '@/src/types/imports';
import type { Equipment, Tracking, Workout } from '@/src/types/training';
import { placeInTime } from './dates';
import { liftKey } from './match-names';

const ASSISTED = /assist|unterstützt|asistid|destekli/i;
const EQUIPMENT_WORDS: [Equipment, RegExp][] = [
  ['smith', /smith|multipresse/i],
  ['ezBar', /\b(ez|sz)\b/i],
  ['dumbbell', /dumbbell|\bdb\b|kurzhantel/i],
  ['kettlebell', /kettlebell/i],
  ['barbell', /barbell|\bbb\b|langhantel/i],
  ['cable', /cable|kabel/i],
  ['machine', /machine|maschine|m[aá]quina|plate loaded/i],
  ['band', /\bband\b/i],
];

function guessTracking(name: string, sets: readonly DraftSet[]): Tracking {
  const mostHave = (field: keyof DraftSet): boolean =>
    sets.filter((set) => set[field]).length * 2 > sets.length;
  if (!mostHave('reps') && mostHave('distanceM')) return 'distance';
  if (!mostHave('reps') && mostHave('durationSec')) return 'time';
  if (ASSISTED.test(name)) return 'assisted';
  return mostHave('weightKg') ? 'weight' : 'bodyweight';
}

/** The custom exercise for an unmatched name, tracked the way that its sets were logged. */
export function describeExercise(lifts: readonly DraftLift[]): ExerciseFacts {
  const { name, original, tracking: stated } = lifts[0]!;
  if (original) {
    const { id: _id, source: _source, ...facts } = original;
    return facts;
  }
  const sets = lifts.flatMap((lift) => lift.sets);
  const tracking = stated ?? guessTracking(name, sets);
  const isLoaded = tracking === 'weight' || (tracking === 'distance' && sets.some((set) => set.weightKg));
  const equipment =
    EQUIPMENT_WORDS.find(([, words]) => words.test(name))?.[0] ?? (isLoaded ? 'other' : 'bodyweight');
  return { name, primaryMuscles: [], secondaryMuscles: [], equipment, tracking, liftsWholeBody: false };
}

/** Files have one weight column, which on an assisted lift is the help, and write 0 for what does not apply. */
function fitSet(set: DraftSet, tracking: Tracking): DraftSet {
  const load = set.weightKg ?? set.assistanceKg;
  const countsReps = tracking !== 'time' && tracking !== 'distance';
  return {
    ...set,
    weightKg: tracking === 'weight' ? load : (tracking !== 'assisted' && load) || null,
    assistanceKg: tracking === 'assisted' ? load : null,
    reps: countsReps ? set.reps : set.reps || null,
  };
}

export type ExerciseTargets = ReadonlyMap<string, Pick<KnownExercise, 'id' | 'tracking'>>;

/** `targets` holds an exercise for each `liftKey`, and the draft's start must be valid. */
export function buildWorkout(draft: DraftWorkout, targets: ExerciseTargets, newId: () => string): Workout {
  const { startedAt, utcOffsetMin } = placeInTime(draft.start!);
  const endedAt = draft.durationSec === null ? null : startedAt + Math.round(draft.durationSec * 1000);
  return {
    id: newId(),
    name: draft.name,
    routineId: null,
    note: draft.note,
    status: 'finished',
    source: 'import',
    startedAt,
    utcOffsetMin,
    date: draft.start!.date,
    endedAt,
    restStartedAt: null,
    restEndsAt: null,
    stopwatchStartedAt: null,
    lifts: draft.lifts.map((lift) => {
      const { name: _name, tracking: _tracking, original, sets, ...plan } = lift;
      const { id: exerciseId, tracking } = targets.get(liftKey(lift))!;
      return {
        ...plan,
        id: newId(),
        exerciseId,
        sets: sets.map((set) => ({
          id: newId(),
          done: true,
          completedAt: endedAt ?? startedAt,
          ...(original?.tracking === tracking ? set : fitSet(set, tracking)),
        })),
      };
    }),
  };
}
