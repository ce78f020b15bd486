import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountFields } from '@/components/nutrition/add/AmountFields';
import { OfferFinder } from '@/components/nutrition/add/OfferFinder';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { useAmount } from '@/hooks/nutrition/diary/use-amount';
import { useDiaryText } from '@/hooks/nutrition/diary/use-diary-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { Ingredient, Offer } from '@/src/types/diary';
import { insertAt } from '@/src/utils/collections';
import { foodName } from '@/src/utils/nutrition/food-name';
import { GRAM, basisOf, helpingOf, nameOf, nutrientsOfIngredients } from '@/src/utils/nutrition/helpings';

interface IngredientSheetProps {
  offer: Offer;
  onSave: (offer: Offer) => void;
  onClose: () => void;
}

function IngredientSheet({
  offer: { edible, quantity },
  onSave,
  onClose,
}: IngredientSheetProps): ReactElement {
  const { t } = useTranslation();
  const amount = useAmount(basisOf(edible), quantity);
  const save = (): void => {
    if (amount.quantity) onSave({ edible, quantity: amount.quantity });
  };
  return (
    <Sheet
      title={nameOf(edible, useFormat().locale)}
      dirty={amount.dirty}
      onClose={onClose}
      footer={<Button title={t('common.done')} disabled={!amount.quantity} onPress={save} />}
    >
      <AmountFields amount={amount} onSubmit={save} />
    </Sheet>
  );
}

function IngredientPicker({
  onPick,
  onClose,
}: {
  onPick: (offer: Offer) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Offer | null>(null);
  return (
    <Sheet full title={t('diary.recipes.addIngredient')} onClose={onClose}>
      <OfferFinder foodsOnly meal="dinner" onOpen={setOpened} onTake={setOpened} />
      {opened && <IngredientSheet offer={opened} onSave={onPick} onClose={() => setOpened(null)} />}
    </Sheet>
  );
}

const offerOf = ({ food, grams }: Ingredient): Offer => ({
  edible: { kind: 'food', food },
  quantity: { count: grams, unit: GRAM },
});

interface IngredientsProps {
  ingredients: Ingredient[];
  error?: string;
  onChange: (ingredients: Ingredient[]) => void;
}

export function Ingredients({ ingredients, error, onChange }: IngredientsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useDiaryText();
  /** The position being edited; one past the end adds an ingredient. */
  const [position, setPosition] = useState<number | null>(null);
  const close = (): void => setPosition(null);
  const without = (at: number): Ingredient[] => ingredients.filter((_, index) => index !== at);
  const put = ({ edible, quantity }: Offer): void => {
    if (position === null || edible.kind !== 'food') return;
    const grams = helpingOf(basisOf(edible), quantity).grams!;
    onChange(insertAt(without(position), position, { food: edible.food, grams }));
    close();
  };
  const edited = position === null ? undefined : ingredients[position];
  return (
    <>
      <SectionLabel title={t('diary.recipes.ingredients')} />
      <RowGroup>
        {ingredients.map((ingredient, index) => {
          const name = foodName(ingredient.food, format.locale);
          return (
            <View key={index} className="flex-row items-center pr-1">
              <View className="flex-1">
                <ListRow
                  title={name}
                  subtitle={`${format.number(ingredient.grams, 1)} g · ${text.kcal(nutrientsOfIngredients([ingredient]).kcal)}`}
                  chevron={false}
                  onPress={() => setPosition(index)}
                />
              </View>
              <IconButton
                icon={X}
                label={`${t('common.remove')}: ${name}`}
                onPress={() => onChange(without(index))}
              />
            </View>
          );
        })}
        <ListRow
          icon={Plus}
          tone="primary"
          title={t('diary.recipes.addIngredient')}
          chevron={false}
          onPress={() => setPosition(ingredients.length)}
        />
      </RowGroup>
      {error ? <FieldError text={error} /> : null}
      {edited && <IngredientSheet offer={offerOf(edited)} onSave={put} onClose={close} />}
      {position === ingredients.length && <IngredientPicker onPick={put} onClose={close} />}
    </>
  );
}
