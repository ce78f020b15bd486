import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NutrientTiles } from '@/components/nutrition/add/NutrientTiles';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDiaryText } from '@/hooks/nutrition/diary/use-diary-text';
import { saveRecipe, type RecipeStart } from '@/hooks/nutrition/diary/use-recipes';
import { goBack } from '@/hooks/ui/go-back';
import { useFormat } from '@/hooks/ui/use-format';
import { showToast } from '@/hooks/ui/use-toast';
import { useUnsavedGuard } from '@/hooks/ui/use-unsaved-guard';
import { translateFieldError } from '@/src/i18n/i18n';
import { MAIN_NUTRIENTS, type Ingredient, type RecipeDraft } from '@/src/types/diary';
import { sumBy } from '@/src/utils/collections';
import { nutrientsOfIngredients } from '@/src/utils/nutrition/helpings';
import { scaleNutrients } from '@/src/utils/nutrition/nutrient-sums';
import { recipeSchema } from '@/src/validators/diary';
import { Ingredients } from './Ingredients';

function RecipeTotals({
  ingredients,
  servings,
}: {
  ingredients: Ingredient[];
  servings?: number;
}): ReactElement {
  const { t } = useTranslation();
  const whole = nutrientsOfIngredients(ingredients);
  return (
    <Card className="gap-3">
      <Text variant="label" tone="muted">
        {t('diary.recipes.perServing')}
      </Text>
      <NutrientTiles nutrients={servings ? scaleNutrients(whole, 1 / servings) : null} />
      <Text variant="small" tone="muted">
        {t('diary.recipes.whole', { kcal: useDiaryText().kcal(whole.kcal) })}
      </Text>
      {MAIN_NUTRIENTS.some((key) => whole[key] === null) && (
        <Notice hue="accent" text={t('diary.recipes.unknownValues')} />
      )}
    </Card>
  );
}

export function RecipeEditor({ start: { draft, leftOut } }: { start: RecipeStart }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm({
    resolver: zodResolver(recipeSchema),
    defaultValues: {
      name: draft.name,
      servings: format.editable(draft.servings),
      cookedWeightG: format.editable(draft.cookedWeightG),
      ingredients: draft.ingredients,
    },
  });
  const { control } = form;
  const {
    field: { value: ingredients, onChange },
    fieldState,
  } = useController({ control, name: 'ingredients' });
  const servings = recipeSchema.shape.servings.safeParse(useWatch({ control, name: 'servings' })).data;
  const releaseGuard = useUnsavedGuard(form.formState.isDirty);
  const save = async (values: RecipeDraft): Promise<void> => {
    if (!(await saveRecipe({ ...values, id: draft.id })).ok) return;
    showToast(t('diary.recipes.saved'));
    releaseGuard();
    goBack();
  };
  return (
    <Screen
      title={t(draft.id ? 'diary.recipes.edit' : 'diary.recipes.new')}
      footer={<Button title={t('common.save')} onPress={form.handleSubmit(save)} />}
    >
      {leftOut.length > 0 && (
        <Notice hue="accent" text={t('diary.recipes.leftOut', { names: leftOut.join(', ') })} />
      )}
      <Card className="gap-3">
        <FormField control={control} name="name" label={t('common.name')} />
        <FormField control={control} name="servings" label={t('diary.recipes.servings')} numeric="whole" />
        <FormField
          control={control}
          name="cookedWeightG"
          label={t('diary.recipes.cookedWeight')}
          numeric="decimal"
          hint={t('diary.recipes.cookedHint', {
            grams: format.number(sumBy(ingredients, ({ grams }) => grams)),
          })}
        />
      </Card>
      <Ingredients
        ingredients={ingredients}
        error={translateFieldError(fieldState.error?.message)}
        onChange={onChange}
      />
      {ingredients.length > 0 && <RecipeTotals ingredients={ingredients} servings={servings} />}
      {draft.id ? (
        <Text variant="small" tone="muted" className="px-1">
          {t('diary.recipes.pastEntries')}
        </Text>
      ) : null}
    </Screen>
  );
}
