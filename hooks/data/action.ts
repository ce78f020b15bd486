import { showError } from '@/hooks/ui/use-toast';
import { getRuntime, type Runtime } from '@/services/runtime';
import { invalidateTopics, type Topic } from './query-client';

export type Outcome<T> = { ok: true; value: T } | { ok: false };

/**
 * Turns a service that writes into a function for screens. It never rejects: a failure is shown to the
 * user and comes back as `ok: false`, so a form stays open with what was typed.
 */
export function defineAction<Args extends unknown[], T>(
  changes: readonly Topic[],
  run: (runtime: Runtime, ...args: Args) => Promise<T>,
): (...args: Args) => Promise<Outcome<T>> {
  return async (...args) => {
    try {
      const value = await run(getRuntime(), ...args);
      void invalidateTopics(changes);
      return { ok: true, value };
    } catch (error) {
      showError(error);
      return { ok: false };
    }
  };
}
