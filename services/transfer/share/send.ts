import type { Tx } from '@/src/db/client';
import type { Food } from '@/src/types/nutrition';
import type { RoutineDraft } from '@/src/types/routines';
import type { Parcel, ShareKind } from '@/src/types/share';
import type { Exercise } from '@/src/types/training';
import { byId } from '@/src/utils/collections';
import { foodName } from '@/src/utils/nutrition/food-name';
import { exerciseName } from '@/src/utils/training/exercise-rules';
import type { SharedContent, SharedExercise, SharedFood, SharedRoutine } from '@/src/validators/share';
import { readRecipes } from '../../nutrition/recipes';
import { readExercises } from '../../training/exercises';
import { readPlans } from '../../training/plans';
import { readRoutine, readRoutines } from '../../training/routines';

async function readNamedRoutines(
  tx: Tx,
  kind: 'routine' | 'plan',
  id: string,
): Promise<{ name: string; routines: RoutineDraft[] } | null> {
  if (kind === 'routine') {
    const routine = await readRoutine(tx, id);
    return routine && { name: routine.name, routines: [routine] };
  }
  const plan = (await readPlans(tx)).find((candidate) => candidate.id === id);
  const known = byId(await readRoutines(tx));
  return plan ? { name: plan.name, routines: plan.routineIds.map((routineId) => known[routineId]!) } : null;
}

/** Null when it has been deleted. */
export async function readParcel(tx: Tx, kind: ShareKind, id: string): Promise<Parcel | null> {
  if (kind === 'recipe') {
    const [recipe] = await readRecipes(tx, [id]);
    return recipe ? { ...recipe, kind } : null;
  }
  const found = await readNamedRoutines(tx, kind, id);
  if (!found) return null;
  const ids = found.routines.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId));
  return { ...found, kind, exercises: await readExercises(tx, ids) };
}

const sharedExercise = (exercise: Exercise, locale: string): SharedExercise => ({
  catalogId: exercise.source === 'catalog' ? exercise.id : null,
  name: exerciseName(exercise, locale),
  primaryMuscles: exercise.primaryMuscles,
  secondaryMuscles: exercise.secondaryMuscles,
  equipment: exercise.equipment,
  tracking: exercise.tracking,
  liftsWholeBody: exercise.liftsWholeBody,
});

function sharedFood(food: Food, locale: string): SharedFood {
  const { id, name, nameDe, source, archived, ...label } = food;
  return { catalogId: source === 'custom' ? null : id, name: foodName(food, locale), ...label };
}

/** What leaves the device: no ids but a catalog's, no dates, and none of the user's notes on an exercise itself. */
export function contentOf(parcel: Parcel, locale: string): SharedContent {
  if (parcel.kind === 'recipe') {
    const { kind, name, servings, cookedWeightG } = parcel;
    const ingredients = parcel.ingredients.map(({ food, grams }) => ({
      food: sharedFood(food, locale),
      grams,
    }));
    return { kind, name, servings, cookedWeightG, ingredients };
  }
  const routines = parcel.routines.map(({ name, note, items }): SharedRoutine => ({
    name,
    note,
    items: items.map(({ exerciseId, ...targets }) => ({
      exercise: sharedExercise(parcel.exercises[exerciseId]!, locale),
      ...targets,
    })),
  }));
  return parcel.kind === 'plan'
    ? { kind: 'plan', name: parcel.name, routines }
    : { kind: 'routine', ...routines[0]! };
}
