import type { BundledRow, Food } from '@/src/types/nutrition';
import { bestMatches, createMatcherInSlices, type Match, type Matcher } from './matcher';

export type BlsName = Pick<Food, 'id' | 'name' | 'nameDe'>;

/** A food or recipe that the user made, saved or ate lately. */
export interface PersonalName {
  id: string;
  isRecipe: boolean;
  texts: string[];
  keywords: string;
  uses: number;
}

export interface FoodIndexes {
  personal: Matcher<PersonalName>;
  bundled: Matcher<BundledRow>;
  bls: Matcher<BlsName>;
}

/** More than a catalog food can earn from its name and boost together. */
const PERSONAL_BOOST = 3;
const HABIT_BOOST = 0.25;
/** BLS codes that begin with X or Y are composite dishes. */
const BLS_DISH = /(^|\W)[XY]\w{6}$/;

/** The "2" of "2 eggs" would otherwise find only names that hold a 2. */
const LEADING_AMOUNT = /^\s*[\d.,/]+ ?(g|ml|oz|x)? +(?=[a-zäöü])/i;

export const indexPersonal = (names: readonly PersonalName[]): Promise<Matcher<PersonalName>> =>
  createMatcherInSlices(names, {
    textsOf: ({ texts }) => texts,
    keywordsOf: ({ keywords }) => keywords,
    boostOf: ({ uses }) => PERSONAL_BOOST + HABIT_BOOST * Math.log2(1 + uses),
  });

export const indexBls = (names: readonly BlsName[]): Promise<Matcher<BlsName>> =>
  createMatcherInSlices(names, {
    textsOf: ({ name, nameDe }) => [name, nameDe ?? ''],
    boostOf: ({ id }) => (BLS_DISH.test(id) ? 0 : 0.1),
  });

/** The ids of the best foods and recipes of all three indexes. */
export function rankFoods({ personal, bundled, bls }: FoodIndexes, query: string, limit: number): string[] {
  const idsFrom = <T>(index: Matcher<T>, idOf: (item: T) => string): Match<string>[] =>
    index
      .match(query.replace(LEADING_AMOUNT, ''), limit)
      .map((match) => ({ ...match, item: idOf(match.item) }));
  const matches = [
    ...idsFrom(personal, ({ id }) => id),
    ...idsFrom(bundled, (row) => row[0]),
    ...idsFrom(bls, ({ id }) => id),
  ];
  return bestMatches(matches, limit).map(({ item }) => item);
}
