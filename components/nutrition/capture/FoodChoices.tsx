import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/ui/use-format';
import type { Food } from '@/src/types/nutrition';
import { foodName } from '@/src/utils/nutrition/food-name';
import { ProductCredit } from '../products/ProductCredit';

interface FoodChoicesProps {
  label: string;
  foods: Food[];
  chosen: Food | null;
  onChoose: (food: Food) => void;
}

export function FoodChoices({ label, foods, chosen, onChoose }: FoodChoicesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (foods.length === 0) return <Text tone="muted">{t('capture.review.noMatch')}</Text>;
  return (
    <View>
      <View role="radiogroup" aria-label={label}>
        {foods.map((food) => {
          const checked = food.id === chosen?.id;
          const name = foodName(food, format.locale);
          const energy =
            food.kcal100 === null
              ? t('foods.energyUnknown')
              : t('foods.energyPer100', { kcal: format.number(food.kcal100) });
          const details = [food.brand, energy].filter(Boolean).join(' · ');
          return (
            <Touchable
              key={food.id}
              role="radio"
              aria-checked={checked}
              label={`${name}, ${details}`}
              haptic="select"
              onPress={() => onChoose(food)}
              className="flex-row items-center gap-3 py-1"
            >
              <Icon glyph={checked ? CircleCheck : Circle} tone={checked ? 'primary' : 'muted'} />
              <View className="flex-1">
                <Text variant={checked ? 'smallStrong' : 'small'}>{name}</Text>
                <Text variant="caption" tone="muted">
                  {details}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      {foods.some(({ source }) => source === 'off') && <ProductCredit />}
    </View>
  );
}
