import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FoodEditor } from '@/components/nutrition/products/FoodEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFoodToEdit } from '@/hooks/nutrition/use-own-foods';
import type { MealSlot } from '@/src/types/diary';
import { blankLabel, labelOfFood, OWN_SOURCES } from '@/src/utils/nutrition/food-label';
import { slotParams } from '@/src/validators/food-label';

/** A catalog food is edited as a copy. */
function StoredFood({ id, slot }: { id: string; slot: MealSlot | null }): ReactElement {
  const { t } = useTranslation();
  const query = useFoodToEdit(id);
  // A copy from the cache may predate the last edit.
  const food = query.isFetchedAfterMount || !query.isStale ? query.data : null;
  if (food) {
    const identity = OWN_SOURCES.includes(food.source) ? food : null;
    return <FoodEditor key={id} draft={{ label: labelOfFood(food), identity }} slot={slot} />;
  }
  return (
    <Screen title={t('foods.form.editTitle')}>
      <QueryView query={query}>
        {(stored) => !stored && <EmptyState icon={SearchX} title={t('foods.form.gone')} />}
      </QueryView>
    </Screen>
  );
}

export default function EditFoodScreen(): ReactElement {
  const params = useLocalSearchParams();
  const slot = slotParams.parse(params);
  if (params.id) return <StoredFood id={String(params.id)} slot={slot} />;
  return (
    <FoodEditor
      draft={{ label: blankLabel({ name: String(params.name ?? '') }), identity: null }}
      slot={slot}
    />
  );
}
