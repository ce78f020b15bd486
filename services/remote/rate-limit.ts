import type { Clock, Instant } from '@/src/types/core';
import { MINUTE_MS } from '@/src/utils/local-day';

export interface RateLimit {
  /** Counts one request and returns 0, or returns the milliseconds to wait and counts nothing. */
  claim(): number;
  pause(ms: number): void;
}

export function createRateLimit(clock: Clock, perMinute: number): RateLimit {
  let recent: Instant[] = [];
  let pausedUntil = 0;
  return {
    claim() {
      const now = clock.now();
      recent = recent.filter((sentAt) => now - sentAt < MINUTE_MS);
      const freeAt = Math.max(pausedUntil, recent.length < perMinute ? 0 : recent[0]! + MINUTE_MS);
      if (freeAt > now) return freeAt - now;
      recent.push(now);
      return 0;
    },
    pause(ms) {
      pausedUntil = clock.now() + ms;
    },
  };
}
