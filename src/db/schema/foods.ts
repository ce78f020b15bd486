import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { FoodSource, Micros, Portion } from '@/src/types/nutrition';

export const foods = sqliteTable(
  'foods',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    nameDe: text(),
    brand: text(),
    source: text().$type<FoodSource>().notNull(),
    barcode: text(),
    kcal100: real(),
    protein100: real(),
    carbs100: real(),
    fat100: real(),
    micros: text({ mode: 'json' }).$type<Micros>().notNull(),
    servingG: real(),
    portions: text({ mode: 'json' }).$type<Portion[]>().notNull(),
    typicalValues: integer({ mode: 'boolean' }).notNull().default(false),
    archived: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('foods_by_barcode').on(table.barcode), index('foods_by_source').on(table.source)],
);
