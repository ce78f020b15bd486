import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OnlineFoodSearch } from '@/components/nutrition/products/OnlineFoodSearch';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadError, Skeleton } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { SHELVES, useOfferList, type OfferItem, type Shelf } from '@/hooks/nutrition/diary/use-offer-list';
import type { Offer } from '@/src/types/diary';
import type { Meal } from '@/src/types/nutrition';
import { idOf } from '@/src/utils/nutrition/helpings';
import { OfferRow } from './OfferRow';

interface OfferFinderProps {
  meal: Meal;
  firstQuery?: string;
  /** For ingredients, which cannot be recipes. */
  foodsOnly?: boolean;
  /** Beside the search field. */
  tools?: ReactNode;
  /** Below the list. */
  extras?: (query: string) => ReactNode;
  onOpen: (offer: Offer) => void;
  onTake: (offer: Offer) => unknown;
}

const keyOf = (item: OfferItem): string => (typeof item === 'string' ? item : idOf(item.edible));
const PADDING = { paddingHorizontal: 14, paddingBottom: 14 };
const KEEP_TOP = { disabled: true };

function NothingHere({ shelf, query }: { shelf: Shelf; query: string }): ReactElement {
  const { t } = useTranslation();
  if (query)
    return (
      <Text tone="muted" className="py-4 text-center">
        {t('diary.add.noMatch', { query })}
      </Text>
    );
  if (shelf === 'recipes')
    return (
      <EmptyState
        icon={CookingPot}
        title={t('diary.recipes.emptyTitle')}
        message={t('diary.recipes.empty')}
      />
    );
  if (shelf === 'favourites')
    return (
      <EmptyState
        icon={Star}
        title={t('diary.add.noFavouritesTitle')}
        message={t('diary.add.noFavourites')}
      />
    );
  return <EmptyState icon={Search} title={t('diary.add.noUsualTitle')} message={t('diary.add.noUsual')} />;
}

/** A search field over the usual foods, favourites and recipes. */
export function OfferFinder({
  meal,
  firstQuery = '',
  foodsOnly,
  tools,
  extras,
  onOpen,
  onTake,
}: OfferFinderProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(firstQuery);
  const [shelf, setShelf] = useState<Shelf>('usual');
  const list = useRef<FlashListRef<OfferItem>>(null);
  const search = (text: string): void => {
    setTyped(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const query = typed.trim();
  const { items, failed, offerFor } = useOfferList(meal, shelf, query);
  const shelves = SHELVES.filter((value) => !foodsOnly || value !== 'recipes').map((value) => ({
    value,
    label: t(value === 'recipes' ? 'diary.recipes.title' : `diary.add.${value}`),
  }));
  const shown = foodsOnly
    ? items?.filter((item) => typeof item !== 'string' && item.edible.kind === 'food')
    : items;
  return (
    <>
      <View className="gap-2 px-4 py-3">
        <View className="flex-row items-center gap-1">
          <SearchField label={t('diary.add.search')} value={typed} onChangeText={search} className="flex-1" />
          {tools}
        </View>
        {query === '' && (
          <Segments label={t('diary.add.lists')} options={shelves} value={shelf} onChange={setShelf} />
        )}
      </View>
      <FlashList
        ref={list}
        key={query === '' ? shelf : 'hits'}
        data={failed ? [] : shown}
        keyExtractor={keyOf}
        getItemType={(item) => typeof item}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_TOP}
        contentContainerStyle={PADDING}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View className="pb-2">
              <SectionLabel title={t('diary.add.otherRecent')} />
            </View>
          ) : (
            <OfferRow
              offer={item}

              onOpen={onOpen}
              onTake={onTake}
            />
          )
        }
        ListEmptyComponent={
          failed ? (
            <LoadError error={failed.error} onRetry={failed.refetch} />
          ) : shown ? (
            <NothingHere shelf={shelf} query={query} />
          ) : (
            <Skeleton />
          )
        }
        ListFooterComponent={
          <View className="gap-3 pt-2">
            <OnlineFoodSearch query={query} onPick={(food) => onOpen(offerFor({ kind: 'food', food }))} />
            {extras?.(query)}
          </View>
        }
      />
    </>
  );
}
