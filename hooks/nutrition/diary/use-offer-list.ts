import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useFoodSearch } from '@/hooks/nutrition/use-food-search';
import type { Edible, Offer } from '@/src/types/diary';
import type { FoodHit, Meal } from '@/src/types/nutrition';
import { insertAt } from '@/src/utils/collections';
import { basisOf, idOf, usualQuantity } from '@/src/utils/nutrition/helpings';
import { useFavourites, useHabits } from './use-offers';
import { useRecipes } from './use-recipes';

export const SHELVES = ['usual', 'favourites', 'recipes'] as const;
export type Shelf = (typeof SHELVES)[number];

/** An offer, or the heading between this meal's foods and the rest. */
export type OfferItem = Offer | 'otherMeals';

interface OfferList {
  /** Undefined while loading. */
  items?: OfferItem[];
  failed?: { error: unknown; refetch: () => unknown };
  offerFor(edible: Edible): Offer;
}

const idOfHit = (hit: FoodHit): string => (hit.kind === 'food' ? hit.food.id : hit.id);

/** Logging a hit raises its rank. The first order of a query holds, so that a second tap meets the same row. */
function useFirstOrder(
  query: string,
  { data: hits, isPlaceholderData, isFetching }: UseQueryResult<FoodHit[]>,
): FoodHit[] | undefined {
  const [first, setFirst] = useState<{ query: string; ids: string[] } | null>(null);
  if (hits && !isPlaceholderData && !isFetching && first?.query !== query)
    setFirst({ query, ids: hits.map(idOfHit) });
  const ids = first?.query === query || isPlaceholderData ? first?.ids : undefined;
  return useMemo(
    () => (hits && ids ? [...hits].sort((a, b) => ids.indexOf(idOfHit(a)) - ids.indexOf(idOfHit(b))) : hits),
    [hits, ids],
  );
}

/** The search hits, or without a query one shelf, each at the amount last used. */
export function useOfferList(meal: Meal, shelf: Shelf, query: string): OfferList {
  const queries = [useHabits(meal), useFavourites(), useRecipes(), useFoodSearch(query)] as const;
  const [{ data: habits }, { data: favourites }, { data: recipes }, search] = queries;
  const hits = useFirstOrder(query, search);
  const searching = query.trim() !== '';
  const offerFor = useCallback(
    (edible: Edible): Offer => ({
      edible,
      quantity: usualQuantity(basisOf(edible), habits?.lastAmounts[idOf(edible)] ?? null),
    }),
    [habits],
  );
  const shelved = useMemo((): OfferItem[] | undefined => {
    if (!habits) return undefined;
    if (shelf === 'favourites') return favourites?.map((food) => offerFor({ kind: 'food', food }));
    if (shelf === 'recipes') return recipes?.map((recipe) => offerFor({ kind: 'recipe', recipe }));
    const firstOther = habits.usual.findIndex(({ atThisMeal }) => !atThisMeal);
    return firstOther < 0 ? habits.usual : insertAt<OfferItem>(habits.usual, firstOther, 'otherMeals');
  }, [habits, shelf, favourites, recipes, offerFor]);
  const found = useMemo(
    () =>
      hits?.flatMap((hit) => {
        if (hit.kind === 'food') return [offerFor(hit)];
        const recipe = recipes?.find(({ id }) => id === hit.id);
        return recipe ? [offerFor({ kind: 'recipe', recipe })] : [];
      }),
    [hits, recipes, offerFor],
  );
  const awaitsHits = !habits || (search.isPlaceholderData && found?.length === 0);
  return {
    items: searching ? (awaitsHits ? undefined : found) : shelved,
    failed: queries.find(({ isError }) => isError),
    offerFor,
  };
}
