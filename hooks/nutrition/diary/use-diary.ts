import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { askToConfirm } from '@/hooks/ui/use-dialog';
import { showUndo } from '@/hooks/ui/use-toast';
import { readDiaryDay, readEntries } from '@/services/nutrition/diary-day';
import * as diary from '@/services/nutrition/diary-entries';
import { readDailyTotals } from '@/services/nutrition/diary-totals';
import { i18n } from '@/src/i18n/i18n';
import type { LocalDate } from '@/src/types/core';
import type { DailyTotal, DiaryDay, FoodEntry, MealSlot } from '@/src/types/diary';
import { addDays, addMonths, weekStartOf } from '@/src/utils/local-day';
import { basisOf, nameOf } from '@/src/utils/nutrition/helpings';
import type { QuickAdd } from '@/src/validators/diary';

export const useDiaryDay = (date: LocalDate): UseQueryResult<DiaryDay> =>
  useLocalQuery({
    key: ['diary', 'day', date],
    reads: ['diary', 'targets'],
    load: ({ db }) => db.read((tx) => readDiaryDay(tx, date)),
    keepPrevious: true,
  });

/** The entries of the week that holds the date. */
export function useDiaryWeek(date: LocalDate): UseQueryResult<FoodEntry[]> {
  const monday = weekStartOf(date);
  return useLocalQuery({
    key: ['diary', 'week', monday],
    reads: ['diary'],
    load: ({ db }) => db.read((tx) => readEntries(tx, monday, addDays(monday, 6))),
  });
}

export const useMonthTotals = (month: LocalDate): UseQueryResult<DailyTotal[]> =>
  useLocalQuery({
    key: ['diary', 'month', month],
    reads: ['diary'],
    load: ({ db }) => db.read((tx) => readDailyTotals(tx, month, addDays(addMonths(month, 1), -1))),
  });

const storeFoods = defineAction(['diary'], diary.logFoods);
const storeQuickAdd = defineAction(['diary'], diary.logQuickAdd);
const storeCopies = defineAction(['diary'], diary.copyEntries);
const replaceEntry = defineAction(['diary'], diary.replaceEntry);
const restoreEntries = defineAction(['diary'], diary.restoreEntries);
export const takeBackEntries = defineAction(['diary'], diary.deleteEntries);

export const acceptUnknownKcal = (name: string): Promise<boolean> =>
  askToConfirm({
    title: i18n.t('diary.noKcal.title'),
    message: i18n.t('diary.noKcal.message', { name }),
    confirmLabel: i18n.t('diary.noKcal.confirm'),
  });

/** Asks first if calories are unknown. Null when nothing was stored. */
export async function logFoods(log: Omit<diary.FoodsToLog, 'locale'>): Promise<FoodEntry[] | null> {
  const locale = i18n.language;
  const unknown = log.items
    .filter(({ edible }) => basisOf(edible).nutrients.kcal === null)
    .map(({ edible }) => nameOf(edible, locale));
  if (unknown.length > 0 && !(await acceptUnknownKcal(unknown.join(', ')))) return null;
  const outcome = await storeFoods({ ...log, locale });
  return outcome.ok ? outcome.value : null;
}

export const logQuickAdd = async (slot: MealSlot, values: QuickAdd): Promise<boolean> =>
  (await storeQuickAdd(slot, values)).ok;

export async function copyEntries(from: diary.DiaryPart, to: diary.DiaryPart): Promise<boolean> {
  const outcome = await storeCopies(from, to);
  if (outcome.ok)
    showUndo(i18n.t('diary.copy.done', { count: outcome.value.length }), () =>
      takeBackEntries(outcome.value),
    );
  return outcome.ok;
}

export async function changeEntry(entry: FoodEntry): Promise<boolean> {
  const outcome = await replaceEntry(entry);
  if (outcome.ok)
    showUndo(i18n.t('diary.entry.changed', { name: entry.name }), () => replaceEntry(outcome.value));
  return outcome.ok;
}

export async function deleteEntries(entries: readonly FoodEntry[], name: string): Promise<boolean> {
  const outcome = await takeBackEntries(entries);
  if (outcome.ok) showUndo(i18n.t('diary.entry.deleted', { name }), () => restoreEntries(outcome.value));
  return outcome.ok;
}
