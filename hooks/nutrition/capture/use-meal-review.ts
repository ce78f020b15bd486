import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { showToast, showUndo } from '@/hooks/ui/use-toast';
import { rankWithProducts } from '@/services/nutrition/capture/suggestions';
import { i18n } from '@/src/i18n/i18n';
import type { Suggestion } from '@/src/types/capture';
import type { MealSlot, Offer } from '@/src/types/diary';
import type { Food } from '@/src/types/nutrition';
import { GRAM } from '@/src/utils/nutrition/helpings';
import { mealFormSchema } from '@/src/validators/capture';
import { logFoods } from '../diary/use-diary';
import { useIsOnline, useProductSearch } from '../use-products';

export type MealControl = Control<z.input<typeof mealFormSchema>, unknown, z.output<typeof mealFormSchema>>;

interface MealReview {
  control: MealControl;
  rows: { id: string; suggestion: Suggestion }[];
  remove(index: number): void;
  save(slot: MealSlot, onSaved: () => void): Promise<void>;
}

/** Each item starts on its best local match. Nothing is stored before `save`. */
export function useMealReview(suggestions: Suggestion[]): MealReview {
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(mealFormSchema),
    mode: 'onChange',
    defaultValues: {
      items: suggestions.map(({ grams, candidates }, position) => ({
        position,
        grams: String(Math.max(1, Math.round(grams))),
        food: candidates[0] ?? null,
      })),
    },
  });
  const { fields, remove, insert } = useFieldArray({ control, name: 'items' });
  return {
    control,
    rows: fields.map(({ id, position }) => ({ id, suggestion: suggestions[position]! })),
    remove(index) {
      const item = getValues('items')[index]!;
      remove(index);
      showUndo(i18n.t('capture.review.removed', { name: suggestions[item.position]!.name }), () =>
        insert(index, item, { shouldFocus: false }),
      );
    },
    save: (slot, onSaved) =>
      handleSubmit(
        async ({ items }) => {
          const offers = items.map(({ food, grams }): Offer => ({
            edible: { kind: 'food', food },
            quantity: { count: grams, unit: GRAM },
          }));
          if (await logFoods({ ...slot, origin: 'ai', items: offers })) onSaved();
        },
        () => showToast(i18n.t('foods.form.checkFields'), 'error'),
      )(),
  };
}

/** The local candidates at once, and Open Food Facts' among them if its one search answers. */
export function useCandidates(suggestion: Suggestion): Food[] {
  const { data: products } = useProductSearch(suggestion.name, { atOnce: useIsOnline() });
  const { data: ranked } = useLocalQuery({
    key: ['meal-candidates', suggestion.name, suggestion.candidates.map(({ id }) => id), products?.length],
    reads: ['foods', 'diary'],
    enabled: Boolean(products?.length),
    load: (runtime) => rankWithProducts(runtime, suggestion, products!),
  });
  return ranked ?? suggestion.candidates;
}
