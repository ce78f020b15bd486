import { randomUUID } from 'node:crypto';
import { markMaintenanceStale } from '@/services/body/maintenance-cache';
import { addWeighIns } from '@/services/body/weigh-ins';
import type { Core } from '@/services/core';
import { foodEntries } from '@/src/db/schema/diary';
import { addDays } from '@/src/utils/local-day';

export const eat = ({ db }: Core, date: string, kcal: number | null, protein: number | null = null) =>
  db.write(async (tx) => {
    const entry = { id: randomUUID(), date, name: 'Meal', kcal, protein, micros: {}, createdAt: 0 };
    await tx.insert(foodEntries).values({ ...entry, meal: 'lunch', origin: 'manual' });
    await markMaintenanceStale(tx, date);
  });

/** A weigh-in and a meal on each of the days before `today`. Day 0 is the earliest. */
export async function logDays(
  core: Core,
  today: string,
  count: number,
  { kg = (_day: number): number => 80, kcal = (_day: number): number => 2500 } = {},
) {
  const dates = Array.from({ length: count }, (_, day) => addDays(today, day - count));
  const weighIns = dates.map((date, day) => ({ id: randomUUID(), date, weightKg: kg(day), recordedAt: 0 }));
  await core.db.write((tx) => addWeighIns(tx, weighIns));
  for (const [day, date] of dates.entries()) await eat(core, date, kcal(day), 160);
}
