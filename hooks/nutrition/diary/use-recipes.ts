import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { currentTime } from '@/hooks/ui/use-now';
import { showUndo } from '@/hooks/ui/use-toast';
import * as recipes from '@/services/nutrition/recipes';
import { i18n } from '@/src/i18n/i18n';
import type { MealSlot, Recipe } from '@/src/types/diary';

export type RecipeStart = recipes.RecipeStart;

export const useRecipes = (): UseQueryResult<Recipe[]> =>
  useLocalQuery({
    key: ['recipes', 'all'],
    reads: ['recipes', 'foods'],
    load: ({ db }) => db.read((tx) => recipes.readRecipes(tx)),
  });

const BLANK = { draft: { name: '', servings: 1, cookedWeightG: null, ingredients: [] }, leftOut: [] };

/** What the editor opens with: a recipe, a logged meal or nothing. Null when the recipe is gone. */
export function useRecipeStart(
  id: string | undefined,
  slot: MealSlot | undefined,
): UseQueryResult<RecipeStart | null> {
  const [visit] = useState(currentTime);
  return useLocalQuery({
    key: ['recipes', 'start', id, slot, visit],
    reads: [],
    load: ({ db }) =>
      db.read(async (tx) => {
        if (id === undefined) return slot ? recipes.draftRecipeFromMeal(tx, slot) : BLANK;
        const [draft] = await recipes.readRecipes(tx, [id]);
        return draft ? { draft, leftOut: [] } : null;
      }),
  });
}

export const saveRecipe = defineAction(['recipes'], recipes.saveRecipe);
const setArchived = defineAction(['recipes'], recipes.setRecipeArchived);

export async function deleteRecipe({ id, name }: Recipe): Promise<void> {
  if ((await setArchived(id, true)).ok)
    showUndo(i18n.t('diary.entry.deleted', { name }), () => setArchived(id, false));
}
