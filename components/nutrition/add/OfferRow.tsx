import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDiaryText } from '@/hooks/nutrition/diary/use-diary-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { Offer } from '@/src/types/diary';
import { basisOf, helpingOf, idOf, nameOf } from '@/src/utils/nutrition/helpings';
import { LoggedMark } from './LoggedMark';

interface OfferRowProps {
  offer: Offer;
  onOpen: (offer: Offer) => void;
  /** Takes the amount shown, in one tap. */
  onTake: (offer: Offer) => unknown;
}

export const OfferRow = memo(function OfferRow({ offer, onOpen, onTake }: OfferRowProps): ReactElement {
  const { t } = useTranslation();
  const text = useDiaryText();
  const { edible, quantity } = offer;
  const name = nameOf(edible, useFormat().locale);
  const helping = helpingOf(basisOf(edible), quantity);
  const amount = text.amount(helping);
  const remarks =
    edible.kind === 'recipe'
      ? [t('diary.recipes.recipe')]
      : [edible.food.brand, edible.food.typicalValues && t('diary.typical')];
  return (
    <View className="mb-2 flex-row rounded-2xl border border-border bg-card pr-1.5">
      <Touchable
        label={t('diary.add.chooseAmount', { name })}
        onPress={() => onOpen(offer)}
        className="flex-1 justify-center py-2.5 pl-4"
      >
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" tone="muted">
          {[amount, text.kcal(helping.kcal), ...remarks].filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      <LoggedMark id={idOf(edible)} />
      <IconButton
        round
        icon={Plus}
        label={t('diary.add.log', { name, amount })}
        onPress={() => onTake(offer)}
      />
    </View>
  );
});
