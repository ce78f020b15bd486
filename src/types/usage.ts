/** All that can be counted: how often the app and its parts are opened, and nothing of what is logged. */
export const USAGE_EVENTS = [
  'app_opened',
  'train_opened',
  'nutrition_opened',
  'stats_opened',
  'import_opened',
  'backup_opened',
  'scanner_opened',
] as const;
export type UsageEvent = (typeof USAGE_EVENTS)[number];

export type UsageCounts = Partial<Record<UsageEvent, number>>;

/** Each call resolves to whether the endpoint confirmed it, and is never repeated by itself. */
export interface UsageEndpoint {
  report(installId: string, counts: UsageCounts): Promise<boolean>;
  erase(installId: string): Promise<boolean>;
}
