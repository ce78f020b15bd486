import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/use-format';
import { MAIN_NUTRIENTS } from '@/src/types/diary';
import type { Nutrients } from '@/src/types/nutrition';

/** Energy and macros in a row; a dash is unknown. */
export function NutrientTiles({ nutrients }: { nutrients: Nutrients | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row" testID="nutrient-preview">
      {MAIN_NUTRIENTS.map((key) => {
        const value = nutrients?.[key] ?? null;
        const isEnergy = key === 'kcal';
        return (
          <View key={key} accessible className="flex-1 items-center">
            <Text variant="title" tone={isEnergy ? 'primary' : 'body'} tabular maxFontSizeMultiplier={1.3}>
              {value === null
                ? '–'
                : `${format.number(value, !isEnergy && value < 10 ? 1 : 0)}${isEnergy ? '' : ' g'}`}
            </Text>
            <Text variant="label" tone="muted" maxFontSizeMultiplier={1.2}>
              {t(`diary.short.${key}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
