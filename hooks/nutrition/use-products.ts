import {
  onlineManager,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '@/hooks/data/query-client';
import {
  findByBarcode,
  findSearchHit,
  searchProducts,
  type Finding,
  type ProductSources,
} from '@/services/nutrition/products';
import { getRuntime } from '@/services/runtime';
import type { Product, ProductCatalog } from '@/src/types/products';
import { HOUR_MS } from '@/src/utils/local-day';

export type { Finding };

const KEPT_FOR_AN_HOUR = { staleTime: HOUR_MS, gcTime: HOUR_MS };

function productSources(): ProductSources {
  const { db, products: client } = getRuntime();
  const products: ProductCatalog = {
    search: client.search,
    lookUp: (barcode) =>
      queryClient.fetchQuery({
        queryKey: ['product', barcode],
        queryFn: () => client.lookUp(barcode),
        ...KEPT_FOR_AN_HOUR,
      }),
  };
  return { db, products };
}

/** Only a browser reports being offline. A phone finds out by trying. */
export const useIsOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/**
 * Sends nothing until `refetch` is called, since Open Food Facts forbids searching while someone types.
 * `atOnce` is for a query that is final. Either way, a failed search is not repeated by itself.
 */
export function useProductSearch(query: string, { atOnce = false } = {}): UseQueryResult<Product[]> {
  const language = useTranslation().i18n.language.split('-')[0]!;
  const words = query.trim().toLowerCase();
  return useQuery({
    queryKey: ['productSearch', words, language],
    queryFn: () => searchProducts(productSources().products, words, language),
    enabled: atOnce,
    retryOnMount: false,
    refetchOnWindowFocus: false,
    ...KEPT_FOR_AN_HOUR,
  });
}

export const useBarcodeLookup = (): UseMutationResult<Finding, Error, string> =>
  useMutation({ mutationFn: (barcode) => findByBarcode(productSources(), barcode) });

export const useHitLookup = (): UseMutationResult<Finding, Error, Product> =>
  useMutation({ mutationFn: (hit) => findSearchHit(productSources(), hit) });
