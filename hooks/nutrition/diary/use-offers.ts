import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { currentTime } from '@/hooks/ui/use-now';
import * as offers from '@/services/nutrition/offers';
import type { Food, Meal } from '@/src/types/nutrition';

/** Read once for each visit and not after each entry, so that rows never move under the thumb. */
export function useHabits(meal: Meal): UseQueryResult<offers.Habits> {
  const [visit] = useState(currentTime);
  return useLocalQuery({
    key: ['habits', meal, visit],
    reads: ['foods', 'recipes'],
    load: ({ db }) => db.read((tx) => offers.readHabits(tx, meal)),
  });
}

export const useFavourites = (): UseQueryResult<Food[]> =>
  useLocalQuery({
    key: ['favourite-foods'],
    reads: ['foods'],
    load: ({ db }) => db.read(offers.readFavourites),
  });

export const setFavourite = defineAction(['foods'], offers.setFavourite);
