import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAmount } from '@/hooks/nutrition/diary/use-amount';
import { logFoods } from '@/hooks/nutrition/diary/use-diary';
import { setFavourite, useFavourites, useHabits } from '@/hooks/nutrition/diary/use-offers';
import { useFormat } from '@/hooks/ui/use-format';
import { usePress } from '@/hooks/ui/use-press';
import type { Edible, EntryOrigin, FoodEntry, MealSlot, Offer } from '@/src/types/diary';
import type { Food } from '@/src/types/nutrition';
import { basisOf, nameOf, usualQuantity } from '@/src/utils/nutrition/helpings';
import { AmountFields } from './AmountFields';
import { MealSegments } from './MealSegments';

interface LoggingProps extends MealSlot {
  origin: EntryOrigin;
  onClose: () => void;
  /** Called after the sheet has closed. */
  onLogged?: (entry: FoodEntry) => void;
}

function FavouriteButton({ food }: { food: Food }): ReactElement {
  const { t } = useTranslation();
  const favourite = useFavourites().data?.some(({ id }) => id === food.id) ?? false;
  return (
    <Touchable
      role="checkbox"
      aria-checked={favourite}
      label={t('diary.add.favourite')}
      haptic="select"
      onPress={() => setFavourite(food, !favourite)}
      className="flex-row items-center gap-1.5 px-2"
    >
      <Icon glyph={favourite ? Check : Star} tone={favourite ? 'accent' : 'muted'} size={18} />
      <Text variant="label" tone={favourite ? 'accent' : 'muted'}>
        {t('diary.add.favourite')}
      </Text>
    </Touchable>
  );
}

export function LogOfferSheet({
  offer: { edible, quantity },
  date,
  meal: firstMeal,
  origin,
  onClose,
  onLogged,
}: LoggingProps & { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [meal, setMeal] = useState(firstMeal);
  const amount = useAmount(basisOf(edible), quantity);
  const { press: save } = usePress(async () => {
    if (!amount.quantity) return;
    const logged = await logFoods({ date, meal, origin, items: [{ edible, quantity: amount.quantity }] });
    if (!logged) return;
    onClose();
    onLogged?.(logged[0]!);
  });
  const food = edible.kind === 'food' ? edible.food : null;
  return (
    <Sheet
      title={nameOf(edible, format.locale)}
      dirty={amount.dirty}
      onClose={onClose}
      footer={<Button title={t('common.save')} disabled={!amount.quantity} onPress={save} />}
    >
      <View className="flex-row items-center">
        <Text variant="small" tone="muted" className="flex-1">
          {[food?.brand, format.date(date)].filter(Boolean).join(' · ')}
        </Text>
        {food && <FavouriteButton food={food} />}
      </View>
      <AmountFields amount={amount} onSubmit={save} />
      {food?.typicalValues && <Notice text={t('diary.amount.typical')} />}
      <MealSegments value={meal} onChange={setMeal} />
    </Sheet>
  );
}

/** Opens at the amount last used. The food need not be stored yet. */
export function LogFoodSheet({ food, ...logging }: LoggingProps & { food: Food }): ReactElement | null {
  const habits = useHabits(logging.meal);
  if (habits.isPending) return null;
  const edible: Edible = { kind: 'food', food };
  const quantity = usualQuantity(basisOf(edible), habits.data?.lastAmounts[food.id] ?? null);
  return <LogOfferSheet offer={{ edible, quantity }} {...logging} />;
}
