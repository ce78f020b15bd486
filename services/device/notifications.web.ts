import type { Notifications } from '@/src/types/notifications';

/** A page cannot raise an alert at a set time once it is closed. */
export const notifications: Notifications = {
  requestAccess: async () => 'unavailable',
  isPunctual: async () => true,
  openPunctualitySettings: async () => undefined,
  schedule: async () => undefined,
  scheduledIds: async () => [],
  cancel: async () => undefined,
};
