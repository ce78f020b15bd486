import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { searchFoods } from '@/services/nutrition/food-search';
import type { FoodHit } from '@/src/types/nutrition';

/** Keeps the last hits on screen while the next load. An empty query gives no hits and does no work. */
export function useFoodSearch(query: string): UseQueryResult<FoodHit[]> {
  const wanted = query.trim();
  return useLocalQuery({
    key: ['food-search', wanted],
    reads: wanted ? ['foods', 'recipes', 'diary'] : [],
    load: (runtime) => searchFoods(runtime, wanted),
    keepPrevious: true,
  });
}
