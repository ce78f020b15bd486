import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction, type Outcome } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { showUndo } from '@/hooks/ui/use-toast';
import { readIntakeDay } from '@/services/nutrition/intake/intake-day';
import * as entries from '@/services/nutrition/intake/intake-entries';
import { i18n } from '@/src/i18n/i18n';
import type { LocalDate } from '@/src/types/core';
import type { IntakeDay, IntakeEntry } from '@/src/types/intake';

export function useIntakeDay(date: LocalDate): UseQueryResult<IntakeDay> {
  return useLocalQuery({
    key: ['intakeDay', date],
    reads: ['intake', 'diary', 'workouts', 'activeWorkout'],
    load: ({ db }) => db.read((tx) => readIntakeDay(tx, date)),
    keepPrevious: true,
  });
}

export const logDrink = defineAction(['intake'], entries.logDrink);
export const logDose = defineAction(['intake'], entries.logDose);
export const tickDoses = defineAction(['intake'], entries.tickDoses);
export const changeEntry = defineAction(['intake'], entries.changeEntry);
const addEntries = defineAction(['intake'], entries.addEntries);
const deleteEntries = defineAction(['intake'], entries.deleteEntries);

/** Waits for entries to be stored, then says so and offers to take them back. */
export async function withUndo(logging: Promise<Outcome<IntakeEntry[]>>, text: string): Promise<boolean> {
  const logged = await logging;
  if (logged.ok) showUndo(text, () => deleteEntries(logged.value));
  return logged.ok;
}

export async function removeEntries(unwanted: IntakeEntry[], name: string): Promise<boolean> {
  const removed = await deleteEntries(unwanted);
  if (removed.ok) showUndo(i18n.t('intake.removed', { name }), () => addEntries(removed.value));
  return removed.ok;
}
