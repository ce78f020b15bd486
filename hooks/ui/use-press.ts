import { useEffect, useRef, useState } from 'react';
import { vibrate, type HapticEffect } from '@/services/device/haptics';

export type Haptic = HapticEffect;

/** Two taps closer together than this are one tap that bounced. */
const DOUBLE_TAP_MS = 300;

/** For feedback outside a press, such as a slider's steps. */
export const giveFeedback = (effect: Haptic): void => vibrate(effect);

/** A handler that returns a promise is taken to save something, so its control ignores a second tap meanwhile. */
export function usePress(onPress: () => unknown, haptic?: Haptic): { press: () => void; busy: boolean } {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const press = (): void => {
    if (running.current) return;
    if (haptic) vibrate(haptic);
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))
      .then(() => result)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  };
  return { press, busy };
}

/** True for the length of a double tap: for a control that takes the place of the one just pressed. */
export function useRecentlyMounted(): boolean {
  const [recent, setRecent] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRecent(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return recent;
}
