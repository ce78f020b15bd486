import type { Portion } from '@/src/types/nutrition';
import { roundTo } from '@/src/utils/units';
import type { UsdaPortion } from './usda';

const MAX_PORTIONS = 6;
const MAX_NAME_LENGTH = 28;
const MAX_GRAMS = 700;

/** Weights, which the amount field offers anyway, and laboratory measures. */
const NOT_HOUSEHOLD =
  /^(oz|ounces?|lb|quart|cubic|unit|recipe|portion)\b|yield from 1 lb|NLEA serving$|yields?$/i;

function shortName({ name, amount }: UsdaPortion): string {
  const plain = name
    .replace(/ ?\(.*/, '')
    .replace(/,? (bone (and skin )?removed|(excluding|without|with) refuse).*/, '')
    .replace(/^(?:Potato )?(small|medium|large)( [\d-].* in\b.*)?$/, '$1')
    .replace(/^serving .*/, 'serving')
    .replace(/tablespoons?/i, 'tbsp')
    .replace(/teaspoons?/i, 'tsp')
    .replace(/[=|]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s,]+|[\s,]+$/g, '');
  const single = amount > 1 ? plain.replace(/^(\w+)ies\b/, '$1y').replace(/^(\w+[^s\W])s\b/, '$1') : plain;
  return single.length > MAX_NAME_LENGTH ? single.split(',')[0]! : single;
}

/** What people most likely mean by "one" comes first. */
const order = ({ name }: Portion): number =>
  [/^medium/, /^(large|slice)/, /^(?!fl oz)/, /^/].findIndex((pattern) => pattern.test(name));

/** Each portion is one of its kind: "0.5 cup, 78 g" becomes "cup, 156 g". */
export function householdPortions(portions: readonly UsdaPortion[]): Portion[] {
  return portions
    .filter(({ name, amount }) => amount > 0 && !NOT_HOUSEHOLD.test(name))
    .map((portion) => ({ name: shortName(portion), grams: roundTo(portion.grams / portion.amount, 1) }))
    .filter(({ name, grams }) => name && name.length <= MAX_NAME_LENGTH && grams > 0 && grams <= MAX_GRAMS)
    .filter(({ name }, at, all) => all.findIndex((other) => other.name === name) === at)
    .sort((a, b) => order(a) - order(b))
    .slice(0, MAX_PORTIONS);
}
