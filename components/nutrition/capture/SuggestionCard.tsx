import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCandidates, type MealControl } from '@/hooks/nutrition/capture/use-meal-review';
import type { Suggestion } from '@/src/types/capture';
import { basisOf, GRAM, helpingOf } from '@/src/utils/nutrition/helpings';
import { gramsField } from '@/src/validators/capture';
import { NutrientTiles } from '../add/NutrientTiles';
import { FoodChoices } from './FoodChoices';
import { OtherFoodSheet } from './OtherFoodSheet';

const SHOWN_CANDIDATES = 3;

interface SuggestionCardProps {
  control: MealControl;
  index: number;
  suggestion: Suggestion;
  onRemove: () => void;
}

export function SuggestionCard({ control, index, suggestion, onRemove }: SuggestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { name } = suggestion;
  const candidates = useCandidates(suggestion);
  const [searching, setSearching] = useState(false);
  const { field, fieldState } = useController({ control, name: `items.${index}.food` });
  const grams = gramsField.safeParse(useWatch({ control, name: `items.${index}.grams` })).data;
  const food = field.value;
  const best = candidates.slice(0, SHOWN_CANDIDATES);
  const shown = !food || best.some(({ id }) => id === food.id) ? best : [food, ...best];
  const choice = { chosen: food, onChoose: field.onChange };
  return (
    <Card className="gap-2 pt-1">
      <View className="-mr-3 flex-row items-center">
        <Text role="heading" variant="heading" className="flex-1">
          {name}
        </Text>
        <IconButton icon={Trash} label={t('foods.mine.remove', { name })} onPress={onRemove} />
      </View>
      <FoodChoices label={name} foods={shown} {...choice} />
      {fieldState.error && <FieldError text={t('capture.review.chooseOrRemove')} />}
      <View className="flex-row items-end gap-3">
        <FormField
          control={control}
          name={`items.${index}.grams`}
          label={t('capture.review.grams')}
          aria-label={t('capture.review.gramsOf', { name })}
          numeric="decimal"
          className="flex-1"
        />
        <Button
          title={t('capture.review.other')}
          label={t('capture.review.otherFor', { name })}
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={() => setSearching(true)}
        />
      </View>
      <NutrientTiles
        nutrients={
          food && grams ? helpingOf(basisOf({ kind: 'food', food }), { count: grams, unit: GRAM }) : null
        }
      />
      {searching && (
        <OtherFoodSheet name={name} candidates={candidates} {...choice} onClose={() => setSearching(false)} />
      )}
    </Card>
  );
}
