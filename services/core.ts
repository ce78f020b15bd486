import type { Database } from '@/src/db/client';
import type { Clock } from '@/src/types/core';

/** What nearly every service needs. One that also needs an adapter takes `Core & { adapter }`. */
export interface Core {
  db: Database;
  clock: Clock;
  newId(): string;
}
