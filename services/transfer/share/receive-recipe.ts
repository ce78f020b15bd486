import type { Tx } from '@/src/db/client';
import { MICRO_KEYS, type Food } from '@/src/types/nutrition';
import type { Arrival, RecipeParcel } from '@/src/types/share';
import { barcodeKeys } from '@/src/utils/nutrition/barcode';
import type { SharedFood, SharedRecipe } from '@/src/validators/share';
import type { Core } from '../../core';
import { readFoods } from '../../nutrition/foods';
import { listOwnFoods } from '../../nutrition/own-foods';

type Label = Omit<SharedFood, 'catalogId'>;

const nutrientsOf = ({ kcal100, protein100, carbs100, fat100, micros }: Label): string =>
  JSON.stringify([kcal100, protein100, carbs100, fat100, MICRO_KEYS.map((key) => micros[key])]);

const identityOf = (food: Label): string =>
  JSON.stringify([food.name.toLowerCase(), food.brand, food.servingG, nutrientsOf(food)]);

/**
 * A food is reused only when its nutrients are the sender's, so the recipe adds up the same on both devices.
 * Any other becomes one of the user's own. Writes nothing.
 */
export async function matchRecipe(
  tx: Tx,
  content: SharedRecipe,
  newId: Core['newId'],
): Promise<Arrival<RecipeParcel>> {
  const catalogIds = content.ingredients.flatMap(({ food }) => food.catalogId ?? []);
  const catalog = new Map<string | null, Food>(Object.entries(await readFoods(tx, catalogIds)));
  // One in use comes last, and so wins over an archived twin.
  const own = (await listOwnFoods(tx)).sort((a, b) => Number(b.archived) - Number(a.archived));
  const identical = new Map(own.map((food) => [identityOf(food), food]));
  const takenBarcodes = new Set(own.flatMap(({ barcode }) => (barcode ? barcodeKeys(barcode) : [])));
  const newIds = new Set<string>();

  const create = (label: Label, source: Food['source']): Food => {
    // A barcode that the user has already scanned keeps leading to their food.
    const keys = label.barcode ? barcodeKeys(label.barcode) : [];
    const barcode = keys.some((key) => takenBarcodes.has(key)) ? null : label.barcode;
    for (const key of keys) takenBarcodes.add(key);
    const food = { ...label, id: newId(), nameDe: null, source, barcode, archived: false };
    identical.set(identityOf(food), food);
    newIds.add(food.id);
    return food;
  };
  const match = ({ catalogId, ...label }: SharedFood): Food => {
    const listed = catalog.get(catalogId);
    if (listed && nutrientsOf(listed) === nutrientsOf(label)) return listed;
    return (
      identical.get(identityOf(label)) ?? create(label, catalogId?.startsWith('off:') ? 'off' : 'custom')
    );
  };
  const ingredients = content.ingredients.map(({ food, grams }) => ({ food: match(food), grams }));
  return { parcel: { ...content, ingredients }, newIds };
}
