import type { DraftItem, DraftLift, KnownExercise, NameMatch, StoredLog } from '@/src/types/imports';
import { findCatalogExercise } from '../../training/find-catalog-exercise';
import { workoutsIn } from './draft';

const importedNameKey = (name: string): string => name.trim().toLowerCase().replace(/\s+/g, ' ');

/** In the app's own JSON, two exercises may share a name. */
export const liftKey = ({ name, original }: DraftLift): string =>
  original ? `#${original.id}` : importedNameKey(name);

/** The user's picks by `liftKey`: an exercise id, or null for a new custom exercise. */
export type NameChoices = ReadonlyMap<string, string | null>;

/**
 * Each distinct name, most logged first. What the user picks now wins over an earlier pick, that over an exercise
 * of their own with the name, and that over the catalog.
 */
export function matchNames(
  items: readonly DraftItem[],
  log: StoredLog,
  choices: NameChoices = new Map(),
): NameMatch[] {
  const byId = new Map<string | null | undefined, KnownExercise>(
    log.exercises.map((exercise) => [exercise.id, exercise]),
  );
  const named = (source: KnownExercise['source']): Map<string, KnownExercise> =>
    new Map(
      log.exercises
        .filter((exercise) => exercise.source === source)
        .map((exercise) => [importedNameKey(exercise.name), exercise]),
    );
  const [custom, downloaded, remembered] = [named('custom'), named('catalog'), new Map(log.mappings)];

  const find = (key: string, { name, original }: DraftLift): KnownExercise | undefined => {
    if (choices.has(key)) return byId.get(choices.get(key));
    const own = byId.get(original?.id) ?? byId.get(remembered.get(key)) ?? custom.get(importedNameKey(name));
    if (own || original?.source === 'custom') return own;
    return byId.get(findCatalogExercise(name)?.id) ?? downloaded.get(importedNameKey(name));
  };

  const matches = new Map<string, NameMatch>();
  for (const lift of workoutsIn(items).flatMap(({ lifts }) => lifts)) {
    const key = liftKey(lift);
    const match = matches.get(key) ?? {
      key,
      name: lift.name,
      sets: 0,
      exercise: find(key, lift) ?? null,
      chosen: choices.has(key),
    };
    match.sets += lift.sets.length;
    matches.set(key, match);
  }
  return [...matches.values()].sort((one, other) => other.sets - one.sets);
}
