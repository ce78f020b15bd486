import type { Query } from '@tanstack/react-query';
import { queryClient } from '@/hooks/data/query-client';
import { hideToast } from '@/hooks/ui/use-toast';
import { forgetIndexes, getRuntime } from '@/services/runtime';

/** Without data for these two the whole app would unmount. */
const KEPT_WHILE_RELOADING: unknown[] = ['startup', 'settings'];
const isKept = ({ queryKey }: Query): boolean => KEPT_WHILE_RELOADING.includes(queryKey[0]);

async function cancelAlerts(): Promise<void> {
  const { notifications } = getRuntime();
  for (const id of await notifications.scheduledIds()) await notifications.cancel(id);
}

/** Drops all that the app remembers of a database that has been replaced. */
export async function startAfresh(): Promise<void> {
  // A pending Undo would write old rows into the new data.
  hideToast();
  forgetIndexes();
  // First, because the reloaded queries schedule the reminders that are still wanted.
  await cancelAlerts().catch(console.warn);
  void queryClient.resetQueries({ predicate: (query) => !isKept(query) });
  await queryClient.refetchQueries({ predicate: isKept });
}
