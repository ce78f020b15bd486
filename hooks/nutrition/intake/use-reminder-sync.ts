import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/hooks/settings/use-settings';
import { useClockValue, useToday } from '@/hooks/ui/use-now';
import { showToast } from '@/hooks/ui/use-toast';
import { readReminders, syncReminders } from '@/services/nutrition/intake/reminders';
import { getRuntime } from '@/services/runtime';
import type { Reminder } from '@/src/types/intake';
import { utcOffsetAt } from '@/src/utils/local-day';
import { useIntakeText } from './use-intake-text';

const NONE: Reminder[] = [];
const ZONE_CHECK_MS = 30_000;

/** Keeps the system's reminders equal to the doses still due. Mount it once. While they are off it reads no data. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const text = useIntakeText();
  const { supplementReminders: enabled } = useSettings();
  const today = useToday();
  const utcOffset = useClockValue(utcOffsetAt, ZONE_CHECK_MS);
  const { data, isError } = useQuery({
    queryKey: ['reminders', today],
    queryFn: () => getRuntime().db.read((tx) => readReminders(tx, today)),
    meta: { reads: ['intake', 'workouts', 'activeWorkout'] },
    enabled,
  });
  const reminders = enabled ? data : NONE;

  // The offset is a dependency because a reminder keeps its wall-clock time in a new zone.
  useEffect(() => {
    const report = (): void => showToast(t('intake.reminders.failed'), 'error');
    if (enabled && isError) return report();
    if (!reminders) return;
    syncReminders(getRuntime(), reminders, ({ plans }) => ({
      title: t('intake.reminders.alert'),
      body: plans.map((plan) => `${text.name(plan)} ${text.amount(plan.dose, plan.unit)}`).join(', '),
      channel: { id: 'reminders', name: t('intake.reminders.channel') },
    })).catch(report);
  }, [reminders, enabled, isError, utcOffset, t, text]);
}
