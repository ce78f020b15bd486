import { Mutex } from 'async-mutex';
import { gte } from 'drizzle-orm';
import type { Core } from '@/services/core';
import { writeSettings } from '@/services/settings/settings';
import type { Tx } from '@/src/db/client';
import { intakeEntries, supplementPlans } from '@/src/db/schema/intake';
import { sessions } from '@/src/db/schema/workouts';
import type { LocalDate } from '@/src/types/core';
import type { Reminder } from '@/src/types/intake';
import type { NotificationAccess, Notifications, ScheduledAlert } from '@/src/types/notifications';
import { instantOf } from '@/src/utils/local-day';
import { upcomingReminders } from '@/src/utils/nutrition/reminder-times';
import { readTrainingDays } from './supplement-history';

type Notifying = Core & { notifications: Notifications };
type Wording = (reminder: Reminder) => Pick<ScheduledAlert, 'title' | 'body' | 'channel'>;

const ID_PREFIX = 'supplements:';

const oneAtATime = new Mutex();

export async function readReminders(tx: Tx, today: LocalDate): Promise<Reminder[]> {
  return upcomingReminders(
    today,
    await tx.select().from(supplementPlans),
    await tx.select().from(intakeEntries).where(gte(intakeEntries.date, today)),
    await readTrainingDays(tx, gte(sessions.date, today)),
  );
}

/**
 * Makes the system's pending reminders equal the given ones. An id holds an alert's instant and text,
 * so only what differs is touched, and no record is needed across a restart.
 */
export function syncReminders(
  { notifications, clock }: Notifying,
  reminders: Reminder[],
  word: Wording,
): Promise<void> {
  const alerts = reminders.map((reminder): ScheduledAlert => {
    const at = instantOf(reminder.date, reminder.minute);
    const text = word(reminder);
    return { id: `${ID_PREFIX}${at}:${text.title}:${text.body}`, at, ...text };
  });
  return oneAtATime.runExclusive(async () => {
    const pending = (await notifications.scheduledIds()).filter((id) => id.startsWith(ID_PREFIX));
    // An untaken dose whose time has passed keeps its alert, which Android may still deliver.
    for (const id of pending) {
      if (!alerts.some((alert) => alert.id === id)) await notifications.cancel(id);
    }
    for (const alert of alerts) {
      if (alert.at > clock.now() && !pending.includes(alert.id)) await notifications.schedule(alert);
    }
  });
}

/** They stay off unless the system allows notifications. */
export async function turnRemindersOn({ db, notifications }: Notifying): Promise<NotificationAccess> {
  const access = await notifications.requestAccess();
  if (access === 'granted') await db.write((tx) => writeSettings(tx, { supplementReminders: true }));
  return access;
}
