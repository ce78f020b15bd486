import { eq } from 'drizzle-orm';
import { insertAll } from '@/src/db/bulk';
import { exercises } from '@/src/db/schema/exercises';
import type { Equipment } from '@/src/types/training';
import { exerciseNameKey, findCatalogExercise } from '@/src/utils/training/find-catalog-exercise';
import type { Catalog } from './catalog';
import { readPublishedExercises, type PublishedExercise } from './read-exercises';

type Stored = typeof exercises.$inferSelect;

const ID_PREFIX = 'oedb-';

/** Bundled names end in their equipment, which published names often leave out. */
const EQUIPMENT_WORDS: Partial<Record<Equipment, string>> = {
  barbell: 'Barbell',
  ezBar: 'EZ Bar',
  smith: 'Smith Machine',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  cable: 'Cable',
  machine: 'Machine',
  band: 'Band',
};

function bundledIdOf({ name, equipment }: PublishedExercise): string | undefined {
  const word = EQUIPMENT_WORDS[equipment];
  return ((word && findCatalogExercise(`${name} (${word})`)) || findCatalogExercise(name))?.id;
}

interface Merge {
  added: PublishedExercise[];
  linked: Map<Stored, PublishedExercise>;
}

/** Pairs each entry with the stored exercise that it is, if any. A second entry for the same exercise is dropped. */
function planMerge(stored: Stored[], entries: PublishedExercise[]): Merge {
  const byId = new Map(stored.map((exercise) => [exercise.id, exercise]));
  const byExternalId = new Map(stored.map((exercise) => [exercise.externalId, exercise]));
  const byName = new Map(stored.map((exercise) => [exerciseNameKey(exercise.name), exercise]));
  const { added, linked }: Merge = { added: [], linked: new Map() };

  const unlinked = entries.filter((entry) => {
    const known = [entry.externalId, ...entry.formerIds].map((id) => byExternalId.get(id)).find(Boolean);
    if (known) linked.set(known, entry);
    return !known;
  });
  const addedNames = new Set<string>();
  // Among doubles, one that has instructions wins.
  for (const entry of unlinked.sort((a, b) => Number(!a.instructions) - Number(!b.instructions))) {
    const key = exerciseNameKey(entry.name);
    const same =
      byId.get(bundledIdOf(entry) ?? '') ?? byName.get(key) ?? byId.get(ID_PREFIX + entry.externalId);
    if (same && !linked.has(same)) linked.set(same, entry);
    if (same || addedNames.has(key)) continue;
    addedNames.add(key);
    added.push(entry);
  }
  return { added, linked };
}

/** Ids, notes, preferences and how an exercise is tracked never change, so history stays as it is. */
export const exerciseCatalog: Catalog<PublishedExercise> = {
  tables: ['exercises', 'exercise_translations', 'exercise_muscles'],

  read: readPublishedExercises,

  async store(tx, entries, advance) {
    const { added, linked } = planMerge(await tx.select().from(exercises), entries);
    let done = 0;
    for (const [{ id, instructions: before }, { formerIds, tracking, ...published }] of linked) {
      advance(done++ / (linked.size + 1));
      const link = { externalId: published.externalId, instructions: published.instructions ?? before };
      await tx
        .update(exercises)
        .set(id.startsWith(ID_PREFIX) ? published : link)
        .where(eq(exercises.id, id));
    }
    await insertAll(
      tx,
      exercises,
      added.map(({ formerIds, ...entry }) => ({
        ...entry,
        id: ID_PREFIX + entry.externalId,
        source: 'catalog' as const,
      })),
    );
    advance(1);
  },
};
