import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Apple from 'lucide-react-native/icons/apple';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { removeFood, restoreFood } from '@/hooks/nutrition/use-own-foods';
import type { Food } from '@/src/types/nutrition';
import { labelOfFood } from '@/src/utils/nutrition/food-label';
import { createMatcher } from '@/src/utils/search/matcher';
import { LabelRow } from './LabelRow';
import { ProductCredit } from './ProductCredit';

const GUTTER = { paddingHorizontal: 14, paddingBottom: 14 };

function OwnFood({ food }: { food: Food }): ReactElement {
  const { t } = useTranslation();
  const { id, name, archived } = food;
  return (
    <Card flush className="mb-2">
      <LabelRow
        label={labelOfFood(food)}
        remark={archived ? t('foods.mine.archived') : undefined}
        onPress={() => router.navigate({ pathname: '/food/edit', params: { id } })}
      >
        {archived ? (
          <IconButton
            key={`restore ${id}`}
            icon={ArchiveRestore}
            label={t('foods.mine.restore', { name })}
            onPress={() => restoreFood(food)}
          />
        ) : (
          <IconButton
            key={`remove ${id}`}
            icon={Trash}
            label={t('foods.mine.remove', { name })}
            onPress={() => removeFood(id)}
          />
        )}
      </LabelRow>
    </Card>
  );
}

export function OwnFoodList({ foods }: { foods: Food[] }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matcher = useMemo(
    () =>
      createMatcher(foods, {
        textsOf: ({ name, brand }) => [name, brand ?? ''],
        keywordsOf: ({ barcode }) => barcode ?? '',
      }),
    [foods],
  );
  if (foods.length === 0)
    return <EmptyState icon={Apple} title={t('foods.mine.emptyTitle')} message={t('foods.mine.empty')} />;
  const found = query.trim() === '' ? foods : matcher.search(query);
  return (
    <View className="flex-1">
      <SearchField label={t('foods.mine.search')} value={query} onChangeText={setQuery} className="m-4" />
      <FlashList
        data={[...found.filter(({ archived }) => !archived), ...found.filter(({ archived }) => archived)]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OwnFood food={item} />}
        ListEmptyComponent={<Notice text={t('foods.mine.noMatch', { query })} />}
        ListFooterComponent={found.some(({ source }) => source === 'off') ? ProductCredit : null}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={GUTTER}
      />
    </View>
  );
}
