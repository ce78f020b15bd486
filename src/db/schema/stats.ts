import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { StatsCardId } from '@/src/types/stats';

/** The layout of the Stats tab. A card without a row is shown, after the others. */
export const statsCards = sqliteTable('stats_cards', {
  card: text().$type<StatsCardId>().primaryKey(),
  position: integer().notNull(),
  shown: integer({ mode: 'boolean' }).notNull(),
});
