import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { readyFoodOf, reviewOf, type Review } from '@/hooks/nutrition/product-review';
import { useHitLookup, useIsOnline, useProductSearch } from '@/hooks/nutrition/use-products';
import { showError } from '@/hooks/ui/use-toast';
import { explainLoadError } from '@/src/i18n/i18n';
import type { Food } from '@/src/types/nutrition';
import type { Product } from '@/src/types/products';
import { LabelRow } from './LabelRow';
import { ProductCredit } from './ProductCredit';
import { ReviewSheet } from './ReviewSheet';

interface OnlineFoodSearchProps {
  query: string;
  /** The food may not be stored yet: logging it, or adding it to a recipe, stores it. */
  onPick: (food: Food) => void;
}

function Hits({ hits, onPick }: { hits: Product[] } & Pick<OnlineFoodSearchProps, 'onPick'>): ReactElement {
  const { t } = useTranslation();
  const lookup = useHitLookup();
  const [review, setReview] = useState<Review | null>(null);
  const open = (hit: Product, { edit }: { edit: boolean }): void =>
    lookup.mutate(hit, {
      onError: showError,
      onSuccess: (finding) => {
        const food = edit ? null : readyFoodOf(finding);
        if (food) onPick(food);
        else setReview(reviewOf(finding));
      },
    });
  return (
    <>
      <SectionLabel title="Open Food Facts" />
      <RowGroup>
        {hits.map((hit) => (
          <LabelRow
            key={hit.barcode}
            label={hit}
            remark={lookup.isPending && lookup.variables === hit ? t('common.loading') : undefined}
            onPress={() => open(hit, { edit: false })}
          >
            <IconButton
              icon={Pencil}
              label={t('foods.review.open', { name: hit.name || t('foods.unnamed') })}
              onPress={() => open(hit, { edit: true })}
            />
          </LabelRow>
        ))}
      </RowGroup>
      <ProductCredit />
      {review && <ReviewSheet review={review} onClose={() => setReview(null)} onSaved={onPick} />}
    </>
  );
}

/** Searches Open Food Facts for the query when its button is pressed, and never before. */
export function OnlineFoodSearch({ query, onPick }: OnlineFoodSearchProps): ReactElement | null {
  const { t } = useTranslation();
  const online = useIsOnline();
  const { data: hits, error, isFetching, refetch } = useProductSearch(query);
  if (query.trim() === '') return null;
  if (isFetching) return <Skeleton />;
  if (hits?.length === 0) return <Notice text={t('foods.online.noHits', { query: query.trim() })} />;
  const problem = online ? error && explainLoadError(error) : t('foods.online.offline');
  const search = (): void => {
    Keyboard.dismiss();
    void refetch();
  };
  return (
    <View className="gap-3">
      {hits ? (
        <Hits hits={hits} onPick={onPick} />
      ) : (
        <>
          {problem && (
            <Notice text={`${problem} ${t('foods.online.localStillWorks')}`} hue="accent" icon={WifiOff} />
          )}
          <Button
            title={t('foods.online.search')}
            icon={Globe}
            variant="secondary"
            size="small"
            disabled={!online}
            onPress={search}
          />
        </>
      )}
    </View>
  );
}
