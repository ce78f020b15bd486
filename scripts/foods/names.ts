import type { Portion } from '@/src/types/nutrition';
import { unique } from '@/src/utils/collections';
import { wordsOf } from '@/src/utils/search/words';
import type { UsdaFood } from './usda';

/** Shelf labels that USDA puts before the food itself. */
const SHELF =
  /^(Fish|Crustaceans|Mollusks|Nuts|Seeds|Spices|Snacks?|Candies|Desserts|Entrees|Side dishes|Game meat|Leavening agents|Alcoholic beverage|Beverage|Frozen novel\w+|Sandwiches and burgers|Poultry food products) ?, /i;

/** Applied in order. */
const REWORDINGS: [RegExp, string][] = [
  [/\s+/g, ' '],
  [/ ?[,;] ?/g, ', '],
  [SHELF, ''],
  [/^Fast foods?, (?:Pizza Chain, 14" )?(.*)/i, '$1 (fast food)'],
  [/^Carbonated beverage/, 'Soda'],
  [/^Cereals ready.to.eat/, 'Cereal'],
  [/^Ice creams/, 'Ice cream'],
  [/^(Oil, vegetable|Vegetable oil),? (?!spread)/, 'Oil, '],
  [/^Tomato products, canned, (\w+)/, 'Tomato $1, canned'],
  [/^(Pork|Lamb), (fresh|domestic)/, '$1'],
  [/ \((includes?|liquid expressed|approx|such as)[^)]*\)|,? \(n x [\d.]+\)/gi, ''],
  [/, trimmed (to )?[\d/]+ ?" ?fat/g, ''],
  [/, (USDA )?(all grades|choice|select|prime)(?=,|$)/g, ''],
  [
    /, (broilers or fryers|all (classes|types|styles|areas|(commercial )?varieties)|mixed species|variety meats and by-products|mature seeds|year round average|fluid|regular pack|single brand|commercial(ly prepared)?|ready-to-serve|salad or cooking|(un)?enriched|domesticated|imported|composite)(?=,|$)/gi,
    '',
  ],
  [/separable lean and fat/, 'lean and fat'],
  [/separable lean only/, 'lean'],
  [/, cooked, (dry|moist) heat/, ', cooked'],
  [
    /, cooked, (?=boiled|roasted|broiled|braised|fried|grilled|baked|stewed|simmered|steamed|pan-|microwaved|stir-)/,
    ', ',
  ],
  [/boiled, drained/, 'boiled'],
  [/((?:boiled|baked|cooked|steamed|microwaved).*?),? without salt/, '$1'],
  [/drained solids/, 'drained'],
  [/solids and liquids?/, 'with liquid'],
  [/prepared.from.recipe|home.prepared/, 'homemade'],
  [/prepared with equal volume/, 'made with'],
  [/, with added vitamin A\b(?! and)/, ''],
  [/, \(/g, ' ('],
  [
    /^(Beef|Pork|Lamb|Veal|Chicken|Turkey), (?=breast|thigh|wing|leg|drumstick|liver|heart|loin|rib|chuck|round|brisket|flank|tenderloin|shoulder)/,
    '$1 ',
  ],
  [
    /^(Cheese|Oil|Soup|Sauce|Pie|Gravy), (?!low|ready|pasteurized|homemade|instant|chunky)([\w ]+?)(?<! with .*| and .*| or .*|soup|sauce|stew|chowder|broth|butter)(?=,|$)/,
    '$2 <$1>',
  ],
];

/** "Chicken, broilers or fryers, wing, meat only, cooked, fried" becomes "Chicken wing, meat only, fried". */
export function readableName(description: string): string {
  const name = REWORDINGS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    description,
  )
    .replace(/<(\w+)>/, (_, kind: string) => kind.toLowerCase())
    .trim();
  return name[0]!.toUpperCase() + name.slice(1);
}

/** Words that people add to a food whose name says the same in other terms. */
const IMPLIED: [RegExp, string][] = [
  [/boiled|roasted|broiled|braised|fried|grilled|baked|stewed|simmered|steamed|poached/, 'cooked'],
  [/boiled/, 'steamed'],
  [/\braw\b/, 'fresh uncooked'],
  [/\bdry\b/, 'raw uncooked dried'],
  [/canned/, 'tinned can tin'],
  [/yogurt/, 'yoghurt'],
  [/ground (beef|pork|lamb|turkey|chicken|bison)|(beef|pork|lamb|veal), ground/, 'mince minced'],
  [/whole.(wheat|grain)/, 'wholemeal wholewheat wholegrain'],
  [/nonfat/, 'fat free'],
  [/shrimp/, 'prawn'],
  [/doughnut/, 'donut'],
  [/zucchini/, 'courgette'],
  [/eggplant/, 'aubergine'],
  [/potato chips/, 'crisps'],
  [/^(chicken|turkey) (breast|thigh), (raw|roasted)/, 'boneless skinless fillet'],
  [/^(rice|pasta|noodles).*cooked/, 'boiled steamed plain'],
];

const FISH_GROUP = '1500';
const MEAT_GROUPS = ['0500', '1000', '1300', '1700', FISH_GROUP];
const SIZES = /^(small|medium|large|slice|clove|scoop)$/;

/** Words that find a food without being in its name. */
export function keywordsOf(name: string, portions: readonly Portion[], usda?: UsdaFood): string {
  const isCookedMeat = MEAT_GROUPS.includes(usda?.group ?? '') && /roasted|broiled|cooked/.test(name);
  const words = [
    ...IMPLIED.filter(([pattern]) => pattern.test(name.toLowerCase())).map(([, implied]) => implied),
    isCookedMeat ? 'grilled baked' : '',
    usda?.group === FISH_GROUP ? 'fillet' : '',
    SHELF.exec(usda?.description ?? '')?.[1] ?? '',
    ...portions.map((portion) => SIZES.exec(portion.name)?.[0] ?? ''),
  ];
  const named = wordsOf(name);
  return unique(wordsOf(words.join(' ')).filter((word) => !named.includes(word))).join(' ');
}
