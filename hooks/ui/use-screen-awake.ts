import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

/** A device may refuse, say on a low battery, and the workout goes on without it. */
export function useScreenAwake(): void {
  useEffect(() => {
    const activated = activateKeepAwakeAsync();
    activated.catch(() => undefined);
    return () => void activated.then(() => deactivateKeepAwake()).catch(() => undefined);
  }, []);
}
