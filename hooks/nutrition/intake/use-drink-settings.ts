import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import * as service from '@/services/nutrition/intake/drink-settings';
import type { DrinkKind, DrinkSettings } from '@/src/types/intake';

export function useDrinkSettings(kind: DrinkKind): UseQueryResult<DrinkSettings> {
  return useLocalQuery({
    key: ['drinkSettings', kind],
    reads: ['intake'],
    load: ({ db }) => db.read((tx) => service.readDrinkSettings(tx, kind)),
  });
}

export const saveDrinkSettings = defineAction(['intake'], service.saveDrinkSettings);
