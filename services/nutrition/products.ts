import type { Database } from '@/src/db/client';
import type { Food } from '@/src/types/nutrition';
import type { Product, ProductCatalog } from '@/src/types/products';
import { barcodeKeys } from '@/src/utils/nutrition/barcode';
import { createMatcher } from '@/src/utils/search/matcher';
import { findFoodByBarcode } from './own-foods';

export interface ProductSources {
  db: Database;
  products: ProductCatalog;
}

export type Finding =
  | { kind: 'stored'; food: Food }
  | { kind: 'online'; product: Product }
  | { kind: 'unknown'; barcode: string };

/** Stored foods come first, so a known product works offline and keeps the user's edits. Saves nothing. */
export async function findByBarcode({ db, products }: ProductSources, barcode: string): Promise<Finding> {
  const food = await db.read((tx) => findFoodByBarcode(tx, barcode));
  if (food) return { kind: 'stored', food };
  for (const key of barcodeKeys(barcode)) {
    const product = await products.lookUp(key);
    if (product) return { kind: 'online', product: { ...product, barcode: key } };
  }
  return { kind: 'unknown', barcode };
}

/** A search hit lacks its serving size, so the whole product is fetched. The hit itself does if that fails. */
export async function findSearchHit({ db, products }: ProductSources, hit: Product): Promise<Finding> {
  const food = await db.read((tx) => findFoodByBarcode(tx, hit.barcode));
  if (food) return { kind: 'stored', food };
  const whole = await products.lookUp(hit.barcode).catch(() => null);
  return { kind: 'online', product: whole ?? hit };
}

/** Ranked as local foods are. Hits that match in a field that is not shown come last. */
export async function searchProducts(
  products: ProductCatalog,
  query: string,
  language: string,
): Promise<Product[]> {
  const found = await products.search(query, language);
  const hits = [...new Map(found.map((hit) => [hit.barcode, hit])).values()];
  const matcher = createMatcher(hits, {
    textsOf: ({ name, brand }) => [name, brand ?? ''],
    boostOf: ({ nutrients }) => (nutrients.kcal === null ? -1 : 0),
  });
  return [...new Set([...matcher.search(query), ...hits])];
}
