import { gte } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { weighIns } from '@/src/db/schema/bodyweight';
import { foodEntries } from '@/src/db/schema/diary';
import { intakeEntries } from '@/src/db/schema/intake';
import type { LocalDate } from '@/src/types/core';
import type { CsvExport, WorkoutBundle, WorkoutFormat } from '@/src/types/exports';
import type { TextFile } from '@/src/types/outbox';
import { localDateOf } from '@/src/utils/local-day';
import { UserError } from '@/src/utils/messages';
import { csvOf, type CsvRow } from '@/src/utils/transfer/export/csv';
import { clockText } from '@/src/utils/transfer/export/wall-clock';
import { weightCells, workoutRows } from '@/src/utils/transfer/export/workout-rows';
import { roundTo } from '@/src/utils/units';
import type { Core } from '../../core';
import { readSettings } from '../../settings/settings';
import { readBundle, type WorkoutScope } from './read-bundle';

/** An unknown amount stays an empty cell. */
const rounded = (value: number | null): number | null => value && roundTo(value, 2);

const TABLES: Record<CsvExport, { name: string; read(tx: Tx, from: LocalDate): Promise<CsvRow[]> }> = {
  workouts: {
    name: 'workouts',
    read: async (tx, from) => workoutRows(await readBundle(tx, { from }), (await readSettings(tx)).units),
  },
  food: {
    name: 'food-log',
    async read(tx, from) {
      const entries = await tx
        .select()
        .from(foodEntries)
        .where(gte(foodEntries.date, from))
        .orderBy(foodEntries.date, foodEntries.createdAt);
      return entries.map(({ date, meal, name, grams, servings, kcal, protein, carbs, fat, origin }) => ({
        date,
        meal,
        food: name,
        grams: rounded(grams),
        servings: rounded(servings),
        kcal: rounded(kcal),
        protein_g: rounded(protein),
        carbs_g: rounded(carbs),
        fat_g: rounded(fat),
        origin,
      }));
    },
  },
  intake: {
    name: 'intakes',
    async read(tx, from) {
      const entries = await tx
        .select()
        .from(intakeEntries)
        .where(gte(intakeEntries.date, from))
        .orderBy(intakeEntries.date, intakeEntries.minute, intakeEntries.createdAt);
      return entries.map(({ date, minute, kind, supplementName, amount, unit }) => ({
        date,
        time: minute === null ? null : clockText(minute),
        kind,
        name: supplementName,
        amount,
        unit,
      }));
    },
  },
  weighIns: {
    name: 'weigh-ins',
    async read(tx, from) {
      const { units } = await readSettings(tx);
      const entries = await tx
        .select()
        .from(weighIns)
        .where(gte(weighIns.date, from))
        .orderBy(weighIns.date, weighIns.recordedAt);
      return entries.map(({ date, weightKg }) => ({ date, ...weightCells(weightKg, units) }));
    },
  },
};

export async function exportCsv({ db, clock }: Core, kind: CsvExport, from: LocalDate): Promise<TextFile> {
  const { name, read } = TABLES[kind];
  const rows = await db.read((tx) => read(tx, from));
  if (rows.length === 0) throw new UserError('imports.export.nothing');
  return { name: `${name}-${localDateOf(clock.now())}`, extension: 'csv', text: csvOf(rows) };
}

export async function exportWorkouts(
  { db, clock }: Core,
  scope: WorkoutScope,
  extension: WorkoutFormat,
  write: (bundle: WorkoutBundle) => string,
): Promise<TextFile> {
  const bundle = await db.read((tx) => readBundle(tx, scope));
  const [first] = bundle.workouts;
  if (!first) throw new UserError('imports.export.nothing');
  const name = 'id' in scope ? `workout-${first.date}` : `workouts-${localDateOf(clock.now())}`;
  return { name, extension, text: write(bundle) };
}
