import type { CatalogExercise } from '@/src/types/exercise-catalog';
import { unique } from '../collections';
import { catalogExercises } from './exercise-catalog';

const SPELLINGS = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['kb', 'kettlebell'],
  ['flye', 'fly'],
  ['flie', 'fly'],
  ['crunche', 'crunch'],
  ['presse', 'press'],
]);

const COMPOUNDS = /\b(pull|push|chin|sit|step|skull|kick|cross)(up|down|apart|crusher|back|over)/g;

/** Equal for names that differ only in case, accents, punctuation, word order, plurals or "(Weighted)". */
export function exerciseNameKey(name: string): string {
  const words = name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(COMPOUNDS, '$1 $2')
    .split(/[\s!-/:-@[-`{-~–—]+/)
    .map((word) => word.replace(/([^s])s$/, '$1'))
    .map((word) => SPELLINGS.get(word) ?? word)
    .filter((word) => word !== '' && word !== 'weighted');
  return unique(words).sort().join(' ');
}

let index: Map<string, CatalogExercise> | undefined;

/** The bundled exercise that goes by this English name, German name or alias. It never guesses. */
export function findCatalogExercise(name: string): CatalogExercise | null {
  index ??= new Map(
    catalogExercises().flatMap((exercise) =>
      [exercise.name, exercise.nameDe, ...exercise.aliases].map(
        (known) => [exerciseNameKey(known), exercise] as const,
      ),
    ),
  );
  return index.get(exerciseNameKey(name)) ?? null;
}
