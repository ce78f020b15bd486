import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Quantity } from '@/src/types/diary';
import type { Meal, Micros } from '@/src/types/nutrition';
import { foods } from './foods';

export const recipes = sqliteTable('recipes', {
  id: text().primaryKey(),
  name: text().notNull(),
  servings: integer().notNull(),
  cookedWeightG: real(),
  archived: integer({ mode: 'boolean' }).notNull().default(false),
});

export const recipeIngredients = sqliteTable(
  'recipe_ingredients',
  {
    recipeId: text()
      .notNull()
      .references(() => recipes.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    foodId: text()
      .notNull()
      .references(() => foods.id),
    grams: real().notNull(),
  },
  (table) => [
    index('recipe_ingredients_by_recipe').on(table.recipeId, table.position),
    index('recipe_ingredients_by_food').on(table.foodId),
  ],
);

/** Name and nutrients are a snapshot, which later edits of the food or recipe leave alone. */
export const foodEntries = sqliteTable(
  'food_entries',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    meal: text().$type<Meal>().notNull(),
    foodId: text().references(() => foods.id),
    recipeId: text().references(() => recipes.id),
    name: text().notNull(),
    grams: real(),
    servings: real(),
    portion: text({ mode: 'json' }).$type<Quantity>(),
    kcal: real(),
    protein: real(),
    carbs: real(),
    fat: real(),
    micros: text({ mode: 'json' }).$type<Micros>().notNull(),
    origin: text({ enum: ['manual', 'ai', 'barcode'] }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('food_entries_by_date').on(table.date, table.kcal),
    index('food_entries_by_food').on(table.foodId, table.createdAt),
    index('food_entries_by_recipe').on(table.recipeId, table.createdAt),
  ],
);

export const favouriteFoods = sqliteTable('favourite_foods', {
  foodId: text()
    .primaryKey()
    .references(() => foods.id, { onDelete: 'cascade' }),
});

/** A row holds from its date until the next row's. */
export const nutritionTargets = sqliteTable('nutrition_targets', {
  fromDate: text().primaryKey(),
  kcal: real().notNull(),
  protein: real().notNull(),
  carbs: real().notNull(),
  fat: real().notNull(),
});
