import { muscleGroupsOf, type MuscleGroup } from '@/constants/muscles';
import { STARTER_ROUTINES } from '@/constants/starter-plans';
import type { Instant } from '@/src/types/core';
import type { ListedExercise } from '@/src/types/exercise-catalog';
import type { Equipment, Exercise } from '@/src/types/training';
import { createMatcher } from '../search/matcher';
import { exerciseName } from './exercise-rules';

export interface ExerciseFilter {
  query: string;
  muscle: MuscleGroup | null;
  equipment: Equipment | null;
  trainedOnly: boolean;
  /** Shows the archived exercises in place of the others. */
  archived: boolean;
}

export const NO_FILTER: ExerciseFilter = {
  query: '',
  muscle: null,
  equipment: null,
  trainedOnly: false,
  archived: false,
};

export interface ExerciseLibrary {
  exercises: readonly ListedExercise[];
  lastTrained: Record<string, Instant>;
}

interface SearchOptions {
  locale: string;
  /** Words that find an exercise without naming it, such as its muscles. */
  keywordsOf(exercise: Exercise): string;
  /** Is left out, and exercises for the same muscle come first. */
  replacing?: Exercise;
}

const TRAINED_BOOST = 0.25;
const FAMILIAR_BOOST = 0.03;
const SAME_MUSCLE_BOOST = 0.15;

const STAPLES = new Set<string>(Object.values(STARTER_ROUTINES).flatMap((items) => items.map(([id]) => id)));

const groupsOf = ({ primaryMuscles }: Exercise): MuscleGroup[] => muscleGroupsOf(primaryMuscles);

/** "Bench Press" for "Bench Press (Barbell)". */
const movementOf = ({ name }: Exercise): string => name.replace(/ \(.*$/, '');

/** Without a query: the latest trained first, then the user's own, the common lifts, and the rest by name. */
export function createExerciseSearch(
  { exercises, lastTrained }: ExerciseLibrary,
  { locale, keywordsOf, replacing }: SearchOptions,
): (filter: ExerciseFilter) => ListedExercise[] {
  const replaced = replacing ? groupsOf(replacing) : [];
  const { compare } = new Intl.Collator(locale);
  const ordered = exercises
    .filter(({ id }) => id !== replacing?.id)
    .map((exercise) => ({
      exercise,
      name: exerciseName(exercise, locale),
      sameMuscle: Number(groupsOf(exercise).some((group) => replaced.includes(group))),
      sameMovement: Number(replacing !== undefined && movementOf(exercise) === movementOf(replacing)),
      trainedAt: lastTrained[exercise.id] ?? 0,
      familiarity: exercise.source === 'custom' ? 2 : Number(STAPLES.has(exercise.id)),
    }))
    .sort(
      (a, b) =>
        b.sameMuscle - a.sameMuscle ||
        b.trainedAt - a.trainedAt ||
        b.sameMovement - a.sameMovement ||
        b.familiarity - a.familiarity ||
        compare(a.name, b.name),
    );
  const index = () =>
    createMatcher(ordered, {
      textsOf: ({ exercise, name }) => [
        ...new Set([name, exercise.name, exercise.nameDe ?? '', ...exercise.aliases]),
      ],
      keywordsOf: ({ exercise }) => keywordsOf(exercise),
      boostOf: ({ trainedAt, sameMuscle, familiarity }) =>
        (trainedAt ? TRAINED_BOOST : 0) + sameMuscle * SAME_MUSCLE_BOOST + familiarity * FAMILIAR_BOOST,
    });
  // Built at the first keystroke, so that the list opens at once.
  let matcher: ReturnType<typeof index> | undefined;
  return ({ query, muscle, equipment, trainedOnly, archived }) =>
    (query.trim() === '' ? ordered : (matcher ??= index()).search(query))
      .filter(
        ({ exercise, trainedAt }) =>
          exercise.archived === archived &&
          (!trainedOnly || trainedAt > 0) &&
          (!equipment || exercise.equipment === equipment) &&
          (!muscle || groupsOf(exercise).includes(muscle)),
      )
      .map(({ exercise }) => exercise);
}
