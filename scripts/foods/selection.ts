import type { UsdaFood } from './usda';

/** Baby foods, and the traditional foods of Alaska Natives and American Indians. */
const SKIPPED_GROUPS = ['0300', '3500'];

/** USDA writes brands in capitals, with few exceptions. */
const BRAND =
  /\b(?!USDA|BBQ|RTE|RTF|NLEA|NFS|USA)[A-Z][A-Z'&.-]{2,}|\bMc[A-Z]|Campbell|Kellogg|Pillsbury|Nestle|Kraft|Oscar Mayer|Hormel|Louis Rich|Quaker|Nabisco|Keebler|Archway|Pepperidge|Heinz|Lipton|Mori-Nu|Vitasoy|Gatorade|Ovaltine|Martha White|Weight Watcher|Little Debbie|Toblerone|Hershey|Reese|Breyers|Tabasco|Worthington|Morningstar|Loma Linda|Healthy Choice|Stouffer|Betty Crocker|Ralston|Maypo|Wheatena|Malt-o-Meal|Roman Meal|Ensure|Reddi Wip|Ready Crust|brand B|character cereals|Slim.?Fast/;

const NOT_A_MEAL =
  /USDA Commodity|industrial|mechanically (separated|deboned)|composite of separable fat|\bseparable fat\b|(external|seam) fat|crude protein basis|from item 1/i;

/** What distinguishes rows that nobody could tell apart on a plate: grade, trim and salt in the water. */
const FINE_PRINT =
  /,? (all grades|choice|select|prime)(?=,|$)|,? trimmed to [\d/]+ ?" ?fat|,? with(out)? (added )?salt( added)?(?=,|$)|, (un)?enriched/gi;

const preference = ({ description }: UsdaFood): number =>
  (/all grades/.test(description) ? 4 : /choice/.test(description) ? 2 : 0) +
  (/1\/8/.test(description) ? 1 : 0) -
  (/with (added )?salt|unenriched/.test(description) ? 8 : 0);

/** Salt tells nuts, butter and snacks apart, but not boiled vegetables. */
function likeness({ description }: UsdaFood): string {
  const isSaltedFood =
    /salt/.test(description) && !/cooked|boiled|baked|microwaved|prepared/.test(description);
  return isSaltedFood ? description : description.replace(FINE_PRINT, '').replace(/\W+/g, ' ').toLowerCase();
}

/** Generic foods, one row for each that a person can recognise. The numbers in `required` always stay. */
export function selectFoods(all: readonly UsdaFood[], required: ReadonlySet<string>): UsdaFood[] {
  const generic = all.filter(
    ({ group, description, manufacturer }) =>
      !SKIPPED_GROUPS.includes(group) &&
      !manufacturer &&
      !BRAND.test(description) &&
      !NOT_A_MEAL.test(description),
  );
  const chosen = all.filter(({ number }) => required.has(number));
  const seen = new Set(chosen.map(likeness));
  for (const food of generic.sort((a, b) => preference(b) - preference(a))) {
    if (!seen.has(likeness(food))) chosen.push(food);
    seen.add(likeness(food));
  }
  return chosen.sort((a, b) => a.number.localeCompare(b.number));
}
