import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { showUndo } from '@/hooks/ui/use-toast';
import { readFoods } from '@/services/nutrition/foods';
import { listOwnFoods, removeOwnFood, restoreOwnFood, saveOwnFood } from '@/services/nutrition/own-foods';
import { i18n } from '@/src/i18n/i18n';
import type { Food } from '@/src/types/nutrition';

export const useOwnFoods = (): UseQueryResult<Food[]> =>
  useLocalQuery({ key: ['ownFoods'], reads: ['foods'], load: ({ db }) => db.read(listOwnFoods) });

export const useFoodToEdit = (id: string): UseQueryResult<Food | null> =>
  useLocalQuery({
    key: ['foodToEdit', id],
    reads: ['foods'],
    load: async ({ db }) => (await db.read((tx) => readFoods(tx, [id])))[id] ?? null,
  });

export const saveFood = defineAction(['foods', 'recipes'], saveOwnFood);
export const restoreFood = defineAction(['foods'], restoreOwnFood);
const remove = defineAction(['foods'], removeOwnFood);

export async function removeFood(id: string): Promise<void> {
  const outcome = await remove(id);
  if (!outcome.ok) return;
  const { food, archived, wasFavourite } = outcome.value;
  showUndo(i18n.t(archived ? 'foods.mine.wasArchived' : 'foods.mine.wasDeleted', { name: food.name }), () =>
    restoreFood(food, wasFavourite),
  );
}
