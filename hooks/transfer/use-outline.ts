import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiaryText } from '@/hooks/nutrition/diary/use-diary-text';
import { targetText } from '@/hooks/training/target-text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { RoutineItem } from '@/src/types/training';
import type { Outline, OutlineLine, Parcel, RecipeParcel, TrainingParcel } from '@/src/types/share';
import { formatClock } from '@/src/utils/format';
import { foodName } from '@/src/utils/nutrition/food-name';
import { nutrientsOfIngredients } from '@/src/utils/nutrition/helpings';
import { scaleNutrients } from '@/src/utils/nutrition/nutrient-sums';
import { supersetLabels } from '@/src/utils/training/supersets';

const facts = (...parts: (string | 0 | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export function useOutline(parcel: Parcel): Outline {
  const { t } = useTranslation();
  const format = useFormat();
  const training = useTrainingText();
  const diary = useDiaryText();

  return useMemo(() => {
    const kindName = t(`sharing.outline.kinds.${parcel.kind}`);

    function ofTraining({ kind, name, routines, exercises }: TrainingParcel): Outline {
      const linesOf = (items: RoutineItem[]): OutlineLine[] => {
        const supersets = supersetLabels(items);
        return items.map((item, index) => ({
          id: item.exerciseId,
          title: training.exercise(exercises[item.exerciseId]!),
          amount: targetText(t, item),
          detail: facts(
            supersets[index] && t('workout.lift.superset', { label: supersets[index] }),
            item.restSec !== null && t('sharing.outline.rest', { time: formatClock(item.restSec) }),
          ),
          note: item.note,
        }));
      };
      const sections = routines.map(({ name: title, note, items }) => ({
        title,
        note,
        lines: linesOf(items),
      }));
      if (kind === 'plan') {
        const summary = facts(kindName, t('sharing.outline.routines', { count: routines.length }));
        return { title: name, summary, note: null, sections };
      }
      const { note, lines } = sections[0]!;
      const summary = facts(kindName, t('sharing.outline.exercises', { count: lines.length }));
      return { title: name, summary, note, sections: [{ title: null, note: null, lines }] };
    }

    function ofRecipe({ name, servings, cookedWeightG, ingredients }: RecipeParcel): Outline {
      const { kcal } = scaleNutrients(nutrientsOfIngredients(ingredients), 1 / servings);
      const lines = ingredients.map(({ food, grams }) => ({
        id: food.id,
        title: foodName(food, format.locale),
        amount: `${format.number(grams, 1)} g`,
        detail: facts(food.brand, diary.kcal(nutrientsOfIngredients([{ food, grams }]).kcal)),
        note: null,
      }));
      const summary = facts(
        kindName,
        t('diary.amount.servings', { count: servings, amount: format.number(servings) }),
        t('diary.recipes.kcalPerServing', { kcal: diary.kcal(kcal) }),
        cookedWeightG && t('diary.recipes.cooked', { grams: format.number(cookedWeightG) }),
      );
      return { title: name, summary, note: null, sections: [{ title: null, note: null, lines }] };
    }

    return parcel.kind === 'recipe' ? ofRecipe(parcel) : ofTraining(parcel);
  }, [parcel, t, format, training, diary]);
}
