import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/ui/use-format';
import type { FoodLabel } from '@/src/types/products';
import { nutrientsPer100 } from '@/src/utils/nutrition/food-label';

interface LabelRowProps {
  label: FoodLabel;
  /** Ends the second line. */
  remark?: string;
  onPress: () => unknown;
  /** A button beside the row. */
  children: ReactNode;
}

export function LabelRow({ label, remark, onPress, children }: LabelRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const kcal = nutrientsPer100(label)?.kcal ?? null;
  const energy =
    kcal === null ? t('foods.energyUnknown') : t('foods.energyPer100', { kcal: format.number(kcal) });
  return (
    <View className="flex-row items-center pr-1">
      <View className="flex-1">
        <ListRow
          title={label.name || t('foods.unnamed')}
          subtitle={[label.brand, energy, remark].filter(Boolean).join(' · ')}
          chevron={false}
          onPress={onPress}
        />
      </View>
      {children}
    </View>
  );
}
