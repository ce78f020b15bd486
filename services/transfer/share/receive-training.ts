import { insertAll } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { exercises } from '@/src/db/schema/exercises';
import type { ExerciseFacts } from '@/src/types/exercise-catalog';
import type { Arrival, TrainingParcel } from '@/src/types/share';
import type { Exercise } from '@/src/types/training';
import { tidySupersets } from '@/src/utils/training/supersets';
import type { SharedExercise, SharedTraining } from '@/src/validators/share';
import type { Core } from '../../core';
import { exerciseColumns } from '../../training/exercises';
import { writePlan } from '../../training/plans';
import { writeRoutine } from '../../training/routines';

const NEW_EXERCISE = {
  source: 'custom',
  nameDe: null,
  note: null,
  restSec: null,
  unit: null,
  stepKg: null,
  stepLb: null,
  suggestsProgression: true,
  archived: false,
} as const;

const identityOf = (facts: ExerciseFacts): string =>
  JSON.stringify([
    facts.name.toLowerCase(),
    [...facts.primaryMuscles].sort(),
    [...facts.secondaryMuscles].sort(),
    facts.equipment,
    facts.tracking,
    facts.liftsWholeBody,
  ]);

/** An exercise is the catalog's with its id, else an identical one, else new. Writes nothing. */
export async function matchTraining(
  tx: Tx,
  content: SharedTraining,
  newId: Core['newId'],
): Promise<Arrival<TrainingParcel>> {
  const stored = await tx.select(exerciseColumns).from(exercises).orderBy(exercises.archived);
  const catalog = new Map<string | null, Exercise>(
    stored.filter(({ source }) => source === 'catalog').map((exercise) => [exercise.id, exercise]),
  );
  // Reversed, so that one in use wins over an archived twin.
  const identical = new Map<string, Exercise>(stored.reverse().map((known) => [identityOf(known), known]));
  const used: Record<string, Exercise> = {};
  const newIds = new Set<string>();

  const idOf = ({ catalogId, ...facts }: SharedExercise): string => {
    let exercise = catalog.get(catalogId) ?? identical.get(identityOf(facts));
    if (!exercise) {
      exercise = { ...facts, ...NEW_EXERCISE, id: newId() };
      identical.set(identityOf(facts), exercise);
      newIds.add(exercise.id);
    }
    used[exercise.id] = exercise;
    return exercise.id;
  };
  const routines = (content.kind === 'plan' ? content.routines : [content]).map(({ name, note, items }) => ({
    name,
    note,
    items: tidySupersets(
      items.map(({ exercise, ...targets }) => ({ ...targets, exerciseId: idOf(exercise) })),
    ),
  }));
  return { parcel: { kind: content.kind, name: content.name, routines, exercises: used }, newIds };
}

/** A plan arrives unfollowed, so that what Train offers next does not change unasked. */
export async function storeTraining(
  tx: Tx,
  { parcel, newIds }: Arrival<TrainingParcel>,
  { clock, newId }: Pick<Core, 'clock' | 'newId'>,
): Promise<void> {
  const createdAt = clock.now();
  await insertAll(
    tx,
    exercises,
    [...newIds].map((id) => parcel.exercises[id]!),
  );
  const routineIds: string[] = [];
  for (const draft of parcel.routines) {
    const id = newId();
    await writeRoutine(tx, { ...draft, id, createdAt });
    routineIds.push(id);
  }
  if (parcel.kind === 'plan')
    await writePlan(tx, { id: newId(), name: parcel.name, active: false, createdAt, routineIds });
}
