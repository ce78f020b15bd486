import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the life of the component that runs the latest handler, so memoised children stay put. */
export function useStableHandler<Args extends unknown[], T>(
  handler: (...args: Args) => T,
): (...args: Args) => T {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
