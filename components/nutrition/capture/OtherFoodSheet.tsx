import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useFoodSearch } from '@/hooks/nutrition/use-food-search';
import type { Food } from '@/src/types/nutrition';
import { FoodChoices } from './FoodChoices';

interface OtherFoodSheetProps {
  name: string;
  /** Shown until something is typed. */
  candidates: Food[];
  chosen: Food | null;
  onChoose: (food: Food) => void;
  onClose: () => void;
}

export function OtherFoodSheet({
  name,
  candidates,
  chosen,
  onChoose,
  onClose,
}: OtherFoodSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const search = useFoodSearch(query);
  const choose = (food: Food): void => {
    onChoose(food);
    onClose();
  };
  return (
    <Sheet title={name} onClose={onClose}>
      <SearchField label={t('diary.add.search')} value={query} onChangeText={setQuery} />
      <QueryView query={search}>
        {(hits) => (
          <FoodChoices
            label={name}
            foods={query.trim() ? hits.flatMap((hit) => (hit.kind === 'food' ? [hit.food] : [])) : candidates}
            chosen={chosen}
            onChoose={choose}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
