import type { Answers, StoredLog } from '@/src/types/imports';
import { sumBy } from '@/src/utils/collections';
import { catalogExercises } from '@/src/utils/training/exercise-catalog';
import { detectColumns } from '@/src/utils/transfer/import/columns';
import { readDraft } from '@/src/utils/transfer/import/draft';
import { matchNames } from '@/src/utils/transfer/import/match-names';
import { flagsOf, reviewItems } from '@/src/utils/transfer/import/review';
import { readTable } from '@/src/utils/transfer/import/table';

export interface ExportReading {
  ms: number;
  sets: number;
  matchedSets: number;
  workouts: { start: unknown; flags: string[] }[];
}

/** Reads and flags CSV files as the preview does on a fresh install. It runs on Hermes, so it needs no database. */
export function run({ texts, answers }: { texts: string[]; answers: Answers }): ExportReading[] {
  const exercises = catalogExercises().map((exercise) => ({ ...exercise, source: 'catalog' as const }));
  const log: StoredLog = { exercises, mappings: [], workouts: [], readings: [] };
  return texts.map((text) => {
    const began = Date.now();
    const table = readTable(text);
    const { items } = readDraft(table, detectColumns(table)!, answers);
    const matches = matchNames(items, log);
    const workouts = reviewItems(items, matches, log).map((row) => ({
      start: row.item.start,
      flags: flagsOf(row),
    }));
    return {
      ms: Date.now() - began,
      sets: sumBy(matches, ({ sets }) => sets),
      matchedSets: sumBy(matches, ({ sets, exercise }) => (exercise ? sets : 0)),
      workouts,
    };
  });
}
