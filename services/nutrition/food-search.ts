import { and, count, eq, gte, inArray, or, sql } from 'drizzle-orm';
import { isOneOf } from '@/src/db/bulk';
import type { Database, Tx } from '@/src/db/client';
import { foodEntries, recipes } from '@/src/db/schema/diary';
import { foods } from '@/src/db/schema/foods';
import type { LocalDate } from '@/src/types/core';
import type { FoodHit } from '@/src/types/nutrition';
import { addDays, localDateOf } from '@/src/utils/local-day';
import {
  indexBls,
  indexPersonal,
  rankFoods,
  type BlsName,
  type FoodIndexes,
  type PersonalName,
} from '@/src/utils/search/food-ranking';
import { createMatcherInSlices } from '@/src/utils/search/matcher';
import type { Core } from '../core';
import { BUNDLED_SEARCH, bundledRow, bundledRows } from './bundled-foods';
import { readFoods } from './foods';

const DEFAULT_LIMIT = 30;
const HABIT_DAYS = 60;

/** What is known of one database, and the state in which it was read. */
interface Snapshot {
  changes: number;
  recipeNames: Map<string, string>;
  personal: Promise<FoodIndexes['personal']>;
  blsSignature: string;
  bls: Promise<FoodIndexes['bls']>;
}

const snapshots = new WeakMap<Database, Snapshot>();
let bundledIndex: Promise<FoodIndexes['bundled']> | undefined;

const inUse = eq(foods.archived, false);
const isBls = and(eq(foods.source, 'bls'), inUse);

/** Own foods, saved products, recipes, and whatever else was eaten lately. */
async function readPersonalNames(tx: Tx, today: LocalDate): Promise<PersonalName[]> {
  const eatenId = sql<string>`coalesce(${foodEntries.foodId}, ${foodEntries.recipeId}, '')`;
  const eaten = await tx
    .select({ id: eatenId, times: count() })
    .from(foodEntries)
    .where(gte(foodEntries.date, addDays(today, -HABIT_DAYS)))
    .groupBy(eatenId);
  const uses = new Map(eaten.map(({ id, times }) => [id, times]));
  const ownFoods = await tx
    .select({ id: foods.id, name: foods.name, nameDe: foods.nameDe, brand: foods.brand })
    .from(foods)
    .where(and(or(inArray(foods.source, ['custom', 'off']), isOneOf(foods.id, [...uses.keys()])), inUse));
  const ownRecipes = await tx
    .select({ id: recipes.id, name: recipes.name })
    .from(recipes)
    .where(eq(recipes.archived, false));
  return [
    ...ownFoods.map(({ id, name, nameDe, brand }) => {
      const row = bundledRow(id);
      return {
        id,
        isRecipe: false,
        texts: row ? BUNDLED_SEARCH.textsOf(row) : [name, nameDe ?? '', brand ?? ''],
        keywords: row?.[4] ?? '',
        uses: uses.get(id) ?? 0,
      };
    }),
    ...ownRecipes.map(({ id, name }) => ({
      id,
      isRecipe: true,
      texts: [name],
      keywords: '',
      uses: uses.get(id) ?? 0,
    })),
  ];
}

/** Differs once BLS has been installed, updated or removed. */
async function readBlsSignature(tx: Tx): Promise<string> {
  const [row] = await tx
    .select({ rows: count(), letters: sql<number>`total(length(${foods.name}) + length(${foods.nameDe}))` })
    .from(foods)
    .where(isBls);
  return JSON.stringify(row);
}

const readBlsNames = (tx: Tx): Promise<BlsName[]> =>
  tx.select({ id: foods.id, name: foods.name, nameDe: foods.nameDe }).from(foods).where(isBls);

/** One cheap statement while nothing was written. The indexes are built after the queue is free again. */
async function currentSnapshot(tx: Tx, { db, clock }: Core): Promise<Snapshot> {
  const [[changes]] = (await tx.values(sql`select total_changes()`)) as [[number]];
  const last = snapshots.get(db);
  if (last?.changes === changes) return last;
  const names = await readPersonalNames(tx, localDateOf(clock.now()));
  const blsSignature = await readBlsSignature(tx);
  const snapshot = {
    changes,
    recipeNames: new Map(names.filter(({ isRecipe }) => isRecipe).map(({ id, texts }) => [id, texts[0]!])),
    personal: indexPersonal(names),
    blsSignature,
    bls: last?.blsSignature === blsSignature ? last.bls : indexBls(await readBlsNames(tx)),
  };
  snapshots.set(db, snapshot);
  return snapshot;
}

/** Own and often-eaten foods and recipes first, then plain staples, then the rest. An empty query finds nothing. */
export async function searchFoods(core: Core, query: string, limit = DEFAULT_LIMIT): Promise<FoodHit[]> {
  if (!query.trim()) return [];
  const snapshot = await core.db.read((tx) => currentSnapshot(tx, core));
  bundledIndex ??= createMatcherInSlices(bundledRows(), BUNDLED_SEARCH);
  const [personal, bundled, bls] = await Promise.all([snapshot.personal, bundledIndex, snapshot.bls]);
  const ids = rankFoods({ personal, bundled, bls }, query, limit);
  const found = await core.db.read((tx) => readFoods(tx, ids));
  return ids.flatMap((id): FoodHit[] => {
    const [food, name] = [found[id], snapshot.recipeNames.get(id)];
    if (name !== undefined) return [{ kind: 'recipe', id, name }];
    return food && !food.archived ? [{ kind: 'food', food }] : [];
  });
}
