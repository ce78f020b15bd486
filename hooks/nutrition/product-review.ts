import type { Food } from '@/src/types/nutrition';
import {
  blankLabel,
  foodOfLabel,
  identityOfProduct,
  labelOfFood,
  reasonToReview,
} from '@/src/utils/nutrition/food-label';
import type { FoodDraft } from './use-label-form';
import type { Finding } from './use-products';

export interface Review extends FoodDraft {
  /** Null when the user asked for the form. */
  reason: 'unknown' | 'incomplete' | 'doubtful' | null;
}

export function reviewOf(finding: Finding): Review {
  if (finding.kind === 'stored')
    return { label: labelOfFood(finding.food), identity: finding.food, reason: null };
  if (finding.kind === 'unknown')
    return { label: blankLabel({ barcode: finding.barcode }), identity: null, reason: 'unknown' };
  const { product } = finding;
  return { label: product, identity: identityOfProduct(product), reason: reasonToReview(product) };
}

/** The food to log, or null when the form must come first. */
export function readyFoodOf(finding: Finding): Food | null {
  if (finding.kind === 'stored') return finding.food;
  if (finding.kind === 'unknown' || reasonToReview(finding.product)) return null;
  return foodOfLabel(finding.product, identityOfProduct(finding.product));
}
