/**
 * Writes assets/foods.json from USDA Standard Reference:
 *
 *   npx tsx scripts/foods/generate.ts FOLDER
 *
 * FOLDER holds FOOD_DES.txt, ABBREV.txt and WEIGHT.txt, as Debian's `gourmand` package ships them under
 * gourmand/data/. An id is the food's USDA number, so it survives any change of names or selection.
 */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MICRO_KEYS, type BundledRow, type Nutrients, type Portion } from '@/src/types/nutrition';
import { groupBy, unique } from '@/src/utils/collections';
import { roundTo } from '@/src/utils/units';
import { CAFFEINE_MG } from './caffeine';
import { readList, type Listed } from './lists';
import { keywordsOf, readableName } from './names';
import { householdPortions } from './portions';
import { selectFoods } from './selection';
import { readUsda, type UsdaFood } from './usda';

const STAPLE_BOOST = 0.65;
const MOST_COMMON_BOOST = 0.85;
/** Spread over a list, so that its order settles ties. */
const ORDER_BOOST = 0.02;
const UNUSUAL_BOOST = -0.15;
const UNUSUAL =
  /dry mix|powder|dehydrated|concentrate|imitation|substitute|meatless|unprepared|low sodium|dietary|sprouted/;

interface Entry {
  id: string;
  name: string;
  listed?: Listed;
  per100: Nutrients;
  portions: Portion[];
  usda?: UsdaFood;
}

const staples = readList('staples.txt');
const typical = readList('typical.txt');
const listOrder = [...staples, ...typical];

function typicalEntry(listed: Listed): Entry {
  const [values = '', portions = ''] = listed.rest;
  const [kcal = null, protein = null, carbs = null, fat = null] = values.split(' ').map(Number);
  return {
    id: `typical:${listed.key}`,
    name: listed.name,
    listed,
    per100: { kcal, protein, carbs, fat, micros: {} },
    portions: [...portions.matchAll(/([^;=]+)=(\d+)/g)].map(([, name = '', grams]) => ({
      name,
      grams: Number(grams),
    })),
  };
}

function usdaEntries(folder: string): Entry[] {
  const byNumber = new Map(staples.map((listed) => [listed.key, listed]));
  const entries = selectFoods(readUsda(folder), new Set(byNumber.keys())).map((usda) => {
    const listed = byNumber.get(usda.number);
    const name = listed?.name ?? readableName(usda.description);
    return {
      id: `usda:${usda.number}`,
      name,
      listed,
      per100: usda.per100,
      portions: householdPortions(usda.portions),
      usda,
    };
  });
  const unknown = staples.filter((staple) => !entries.some(({ listed }) => listed === staple));
  if (unknown.length > 0)
    throw new Error(`Not in the USDA files: ${unknown.map(({ key }) => key).join(', ')}`);
  // Rows that shortening has made alike would be a guessing game.
  return [...groupBy(entries, ({ name }) => name.toLowerCase()).values()].map(
    (alike) => alike.find(({ listed }) => listed) ?? alike[0]!,
  );
}

function boostOf({ listed, name }: Entry): number {
  if (!listed) return UNUSUAL.test(name) ? UNUSUAL_BOOST : 0;
  const earliness = 1 - listOrder.indexOf(listed) / listOrder.length;
  return roundTo((listed.isMostCommon ? MOST_COMMON_BOOST : STAPLE_BOOST) + ORDER_BOOST * earliness, 5);
}

/** A staple also answers to the part of each name before its details: "Egg" of "Egg, whole, raw". */
function otherNamesOf({ listed }: Entry): string[] {
  if (!listed) return [];
  const names = [listed.name, listed.nameDe];
  const heads = names.map((name) => name.split(/,| \(/)[0]!);
  return unique([...heads, ...listed.otherNames]).filter((name) => !names.includes(name));
}

function pack(entry: Entry): BundledRow {
  const { id, name, listed, per100, portions, usda } = entry;
  const micros = { ...per100.micros, caffeineMg: CAFFEINE_MG[id] };
  const values = [
    per100.kcal,
    per100.protein,
    per100.carbs,
    per100.fat,
    ...MICRO_KEYS.map((key) => micros[key]),
  ];
  return [
    id,
    name,
    listed?.nameDe ?? '',
    otherNamesOf(entry).join('|'),
    keywordsOf(name, listed ? portions : [], usda),
    boostOf(entry),
    values.map((value) => (typeof value === 'number' ? roundTo(value, 3) : '')).join(','),
    portions.map((portion) => `${portion.name}=${portion.grams}`).join('|'),
  ];
}

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: npx tsx scripts/foods/generate.ts FOLDER');
const rows = [...usdaEntries(folder), ...typical.map(typicalEntry)].map(pack);
writeFileSync(
  join(__dirname, '../../assets/foods.json'),
  `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`,
);
console.log(`Wrote ${rows.length} foods`);
