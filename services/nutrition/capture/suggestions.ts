import type { MealItem, Suggestion } from '@/src/types/capture';
import type { Food } from '@/src/types/nutrition';
import type { Product } from '@/src/types/products';
import { foodOfLabel, identityOfProduct, reasonToReview } from '@/src/utils/nutrition/food-label';
import { createMatcher } from '@/src/utils/search/matcher';
import type { Core } from '../../core';
import { searchFoods } from '../food-search';
import { findFoodByBarcode } from '../own-foods';

const HITS_PER_NAME = 5;
const PRODUCTS_PER_ITEM = 5;
/** Of two foods that fit alike, the local one comes first. */
const LOCAL_BOOST = 0.5;
/** The preselected food and its first alternative stay where the user has seen them. */
const SETTLED_PLACES = 2;

const distinct = (foods: Food[]): Food[] =>
  foods.filter((food, at) => foods.findIndex(({ id }) => id === food.id) === at);

async function foodsNamed(core: Core, name: string): Promise<Food[]> {
  const hits = await searchFoods(core, name, HITS_PER_NAME);
  return hits.flatMap((hit) => (hit.kind === 'food' ? [hit.food] : []));
}

/** The best food for the name, then the best for each alternative, then the name's other matches. */
async function suggest(core: Core, item: MealItem): Promise<Suggestion> {
  const found = await Promise.all([item.name, ...item.alternatives].map((name) => foodsNamed(core, name)));
  return { ...item, candidates: distinct([...found.flatMap((foods) => foods.slice(0, 1)), ...found[0]!]) };
}

export const suggestFoods = (core: Core, items: MealItem[]): Promise<Suggestion[]> =>
  Promise.all(items.map((item) => suggest(core, item)));

/** Ranks online products among the local candidates. A stored product keeps the user's edits. */
export async function rankWithProducts(
  { db }: Core,
  { name, candidates }: Suggestion,
  products: Product[],
): Promise<Food[]> {
  const usable = products.filter((product) => !reasonToReview(product)).slice(0, PRODUCTS_PER_ITEM);
  const online = await db.read((tx) =>
    Promise.all(
      usable.map(
        async (product) =>
          (await findFoodByBarcode(tx, product.barcode)) ?? foodOfLabel(product, identityOfProduct(product)),
      ),
    ),
  );
  const matcher = createMatcher(distinct([...candidates, ...online]), {
    textsOf: (food) => [food.name, food.nameDe ?? '', food.brand ?? ''],
    boostOf: (food) => (candidates.includes(food) ? LOCAL_BOOST / (1 + candidates.indexOf(food)) : 0),
  });
  return distinct([...candidates.slice(0, SETTLED_PLACES), ...matcher.search(name), ...candidates]);
}
