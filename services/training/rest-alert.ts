import type { Instant } from '@/src/types/core';
import type { Notifications, ScheduledAlert } from '@/src/types/notifications';

const ALERT_ID = 'rest';

/** Whether the end of a rest reaches a locked phone: `late` means that Android may delay it. */
export type RestAlertState = 'on' | 'late' | 'denied' | 'unavailable';

export const cancelRestAlert = (notifications: Notifications): Promise<void> =>
  notifications.cancel(ALERT_ID);

/** Replaces any earlier alert. Permission is asked for with the first rest. */
export async function scheduleRestAlert(
  notifications: Notifications,
  at: Instant,
  words: Pick<ScheduledAlert, 'title' | 'body'> & { channelName: string },
): Promise<RestAlertState> {
  const access = await notifications.requestAccess();
  if (access !== 'granted') return access;
  // A rest cut short to nothing schedules no alert, and the old one must still go.
  await cancelRestAlert(notifications);
  await notifications.schedule({
    id: ALERT_ID,
    at,
    title: words.title,
    body: words.body,
    channel: { id: 'rest', name: words.channelName },
  });
  return (await notifications.isPunctual()) ? 'on' : 'late';
}
