import { z } from 'zod';
import { NAME_MAX_LENGTH, NOTE_MAX_LENGTH } from '@/constants/limits';
import { isMuscleId } from '@/constants/muscles';
import type { SqlConnection } from '@/src/types/sql';
import type { Equipment, Exercise, Tracking } from '@/src/types/training';
import { groupBy, unique } from '@/src/utils/collections';

export interface PublishedExercise extends Pick<
  Exercise,
  'name' | 'nameDe' | 'primaryMuscles' | 'secondaryMuscles' | 'equipment' | 'tracking'
> {
  externalId: string;
  /** The ids of exercises that the publisher merged into this one. */
  formerIds: string[];
  aliases: string[];
  instructions: string | null;
}

const EQUIPMENT = new Map<string | null, Equipment>([
  ['barbell', 'barbell'],
  ['trap_bar', 'barbell'],
  ['ez_bar', 'ezBar'],
  ['smith_machine', 'smith'],
  ['dumbbell', 'dumbbell'],
  ['kettlebell', 'kettlebell'],
  ['cable', 'cable'],
  ['machine', 'machine'],
  ['cardio_machine', 'machine'],
  ['bodyweight', 'bodyweight'],
  ['suspension_trainer', 'bodyweight'],
  ['resistance_band', 'band'],
]);

const TRACKING = new Map<string | null, Tracking>([
  ['bodyweight_reps', 'bodyweight'],
  ['time', 'time'],
  ['time_weight', 'time'],
  ['distance_time', 'distance'],
  ['distance_only', 'distance'],
]);

const READ_EXERCISES = `
  select cast(exercises.id as text), en.name, de.name, primary_equipment, tracking_type, load_mode,
    en.description, en.instructions, en.search_terms, en.license_author, en.license
  from exercises
  join exercise_translations en on en.exercise_id = exercises.id and en.language_code = 'en'
  left join exercise_translations de on de.exercise_id = exercises.id and de.language_code = 'de'
  where exercises.status = 'active' and trim(en.name) <> ''
  group by exercises.id
  order by exercises.id + 0`;

const optionalText = z.string().trim().nullable();
const jsonList = optionalText.transform((text) => z.array(z.string()).parse(JSON.parse(text || '[]')));
const rowSchema = z.tuple([
  z.string(),
  z.string().trim(),
  optionalText,
  optionalText,
  optionalText,
  optionalText,
  optionalText,
  jsonList,
  jsonList,
  optionalText,
  optionalText,
]);

/** The licence asks that each text names its own author. */
function instructionsOf(
  description: string | null,
  steps: string[],
  credit: (string | null)[],
): string | null {
  const numbered = steps.map((step, at) => `${at + 1}. ${step}`).join('\n');
  const text = [description, numbered].filter(Boolean).join('\n\n').slice(0, NOTE_MAX_LENGTH);
  return text ? `${text}\n\n${['OpenExerciseDB', ...credit].filter(Boolean).join(' · ')}` : null;
}

export async function readPublishedExercises(file: SqlConnection): Promise<PublishedExercise[]> {
  const rowsById = async (sql: string): Promise<Map<string, string[][]>> =>
    groupBy(
      (await file.query(sql, [])).map((row) => row.map(String)),
      ([id]) => id!,
    );
  const muscles = await rowsById('select exercise_id, muscle_id, role from exercise_muscles');
  const merged = await rowsById('select merged_into, id from exercises where merged_into is not null');

  return (await file.query(READ_EXERCISES, [])).map((row) => {
    const [id, name, nameDe, equipment, tracking, loadMode, description, steps, terms, ...credit] =
      rowSchema.parse(row);
    const musclesIn = (role: string): string[] =>
      unique(
        (muscles.get(id) ?? [])
          .filter((muscle) => muscle[2] === role)
          .map((muscle) => muscle[1]!)
          .filter(isMuscleId),
      );
    const primaryMuscles = musclesIn('primary');
    return {
      externalId: id,
      formerIds: (merged.get(id) ?? []).map((former) => former[1]!),
      name: name.slice(0, NAME_MAX_LENGTH),
      nameDe: nameDe?.slice(0, NAME_MAX_LENGTH) || null,
      aliases: terms,
      primaryMuscles,
      secondaryMuscles: musclesIn('secondary').filter((muscle) => !primaryMuscles.includes(muscle)),
      equipment: EQUIPMENT.get(equipment) ?? 'other',
      tracking: loadMode === 'assisted' ? 'assisted' : (TRACKING.get(tracking) ?? 'weight'),
      instructions: instructionsOf(description, steps, credit),
    };
  });
}
