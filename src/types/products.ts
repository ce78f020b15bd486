import type { Nutrients } from './nutrition';

export const LABEL_BASES = ['per100', 'perServing'] as const;
export type LabelBasis = (typeof LABEL_BASES)[number];

/** A nutrition label as printed. Any part may be missing. */
export interface FoodLabel {
  name: string;
  brand: string | null;
  barcode: string | null;
  /** What `nutrients` are stated for. Millilitres count as grams. */
  basis: LabelBasis;
  servingG: number | null;
  nutrients: Nutrients;
}

export type Product = FoodLabel & { barcode: string };

/** An online product catalog. Its failures are `UserError`s. */
export interface ProductCatalog {
  /** Null when the catalog does not know the barcode. */
  lookUp(barcode: string): Promise<Product | null>;
  search(query: string, language: string): Promise<Product[]>;
}
