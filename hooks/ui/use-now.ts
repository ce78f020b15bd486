import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getRuntime } from '@/services/runtime';
import type { Instant, LocalDate } from '@/src/types/core';
import { localDateOf } from '@/src/utils/local-day';

/** The time for an event handler. While rendering, use the hooks below. */
export const currentTime = (): Instant => getRuntime().clock.now();

/** Something derived from the time. It re-renders only when that value changes; keep `derive` stable. */
export function useClockValue<T>(derive: (now: Instant) => T, everyMs: number): T {
  const [, setValue] = useState(() => derive(currentTime()));
  useEffect(() => {
    const refresh = (): void => setValue(derive(currentTime()));
    const timer = setInterval(refresh, everyMs);
    // Timers stand still in the background.
    const resumed = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      resumed?.remove();
    };
  }, [derive, everyMs]);
  return derive(currentTime());
}

const dayOf = (now: Instant): LocalDate => localDateOf(now);

/** Follows midnight and changes of time zone. */
export const useToday = (): LocalDate => useClockValue(dayOf, 5000);

export const useSecondsSince = (start: Instant): number =>
  useClockValue(
    useCallback((now) => Math.floor((now - start) / 1000), [start]),
    250,
  );
