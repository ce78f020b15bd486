import type { Instant } from './core';

export type NotificationAccess = 'granted' | 'denied' | 'unavailable';

export interface ScheduledAlert {
  /** Scheduling the same id again replaces the earlier alert. */
  id: string;
  at: Instant;
  title: string;
  body: string;
  channel: { id: 'rest' | 'reminders'; name: string };
}

export interface Notifications {
  /** Asks the user the first time; afterwards reports their choice. */
  requestAccess(): Promise<NotificationAccess>;
  /** False where Android may deliver an alert minutes late. */
  isPunctual(): Promise<boolean>;
  openPunctualitySettings(): Promise<void>;
  schedule(alert: ScheduledAlert): Promise<void>;
  scheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
}
