import type { NumberRange } from '@/src/types/core';
import type { ChecklistItem, DrinkKind, IntakeUnit, Quantity, TargetKind } from '@/src/types/intake';
import { groupBy, sumBy } from '../collections';
import { roundTo } from '../units';

export const DRINKS = {
  water: { unit: 'ml', targetKind: 'goal', quickAmounts: [250, 500, 750] },
  caffeine: { unit: 'mg', targetKind: 'limit', quickAmounts: [80, 40, 120] },
} satisfies Record<DrinkKind, { unit: IntakeUnit; targetKind: TargetKind; quickAmounts: number[] }>;

const MOST: Record<IntakeUnit, number> = {
  g: 1000,
  mg: 50_000,
  ug: 50_000,
  iu: 200_000,
  ml: 20_000,
  capsule: 100,
};

/** Catches slips of the thumb; it says nothing about what is safe. */
export function amountRange(unit: IntakeUnit, kind?: DrinkKind): NumberRange {
  const step = kind || unit === 'iu' ? 1 : 0.01;
  return { min: step, max: kind === 'caffeine' ? 5000 : MOST[unit], step };
}

const MICROGRAMS: Partial<Record<IntakeUnit, number>> = { g: 1_000_000, mg: 1000, ug: 1 };

function convert(quantity: Quantity, unit: IntakeUnit): Quantity {
  const [from, to] = [MICROGRAMS[quantity.unit], MICROGRAMS[unit]];
  return from && to ? { amount: (quantity.amount * from) / to, unit } : quantity;
}

/** The sum in `unit`, followed by the sums of whatever cannot be converted to it. */
export function totalsIn(unit: IntakeUnit, quantities: readonly Quantity[]): [Quantity, ...Quantity[]] {
  const converted = [{ amount: 0, unit }, ...quantities.map((quantity) => convert(quantity, unit))];
  const [total, ...others] = [...groupBy(converted, (quantity) => quantity.unit)].map(([key, group]) => ({
    amount: roundTo(
      sumBy(group, ({ amount }) => amount),
      6,
    ),
    unit: key,
  }));
  return [total!, ...others];
}

export const isOverLimit = (total: number, target: number | null, kind: TargetKind): boolean =>
  kind === 'limit' && target !== null && total > target;

export const exceedsLimit = ({ plan, entries }: ChecklistItem): boolean =>
  isOverLimit(totalsIn(plan.unit, entries)[0].amount, plan.target, plan.targetKind);
