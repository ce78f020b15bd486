import { useEffect } from 'react';
import { getRuntime } from '@/services/runtime';
import { readActiveWorkoutId } from '@/services/training/read-workouts';
import { showError } from '@/hooks/ui/use-toast';
import { usePathname } from 'expo-router';
import { openWorkout } from './use-start-workout';

let launched = false;

/** Reopening the app returns to the running workout, unless a link leads elsewhere. */
export function useResumeOnLaunch(): void {
  const pathname = usePathname();
  useEffect(() => {
    if (launched) return;
    launched = true;
    if (pathname !== '/') return;
    getRuntime()
      .db.read(readActiveWorkoutId)
      .then((id) => id && openWorkout(id), showError);
  }, [pathname]);
}
