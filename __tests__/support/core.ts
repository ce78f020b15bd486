import { createNodeCore } from '@/scripts/support/node-core';
import type { NotificationAccess, Notifications, ScheduledAlert } from '@/src/types/notifications';

/** Wednesday 10 January 2024, noon in the zone that the tests run in. */
export const TEST_NOW = new Date(2024, 0, 10, 12).getTime();

/** A fresh install on real SQLite. Move time by setting `clock.time`. */
export async function testCore(time = TEST_NOW) {
  const clock = { time, now: () => clock.time };
  return { ...(await createNodeCore(clock)), clock };
}

export type TestCore = Awaited<ReturnType<typeof testCore>>;

/** Makes the next writes to a table fail, as a full disk would. Returns the repair. */
export function breakWrites({ sqlite }: Pick<TestCore, 'sqlite'>, table: string) {
  const verbs = ['insert', 'update', 'delete'];
  for (const verb of verbs) {
    sqlite.exec(
      `create trigger broken_${verb} before ${verb} on ${table} begin select raise(fail, 'disk full'); end`,
    );
  }
  return () => verbs.forEach((verb) => sqlite.exec(`drop trigger broken_${verb}`));
}

export function recordingNotifications(access: NotificationAccess = 'granted') {
  const scheduled = new Map<string, ScheduledAlert>();
  const notifications: Notifications = {
    requestAccess: async () => access,
    isPunctual: async () => true,
    openPunctualitySettings: async () => undefined,
    schedule: async (alert) => void scheduled.set(alert.id, alert),
    scheduledIds: async () => [...scheduled.keys()],
    cancel: async (id) => void scheduled.delete(id),
  };
  return { notifications, scheduled };
}
