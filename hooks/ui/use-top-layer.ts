import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** True while the caller is the most recently opened layer: the app itself, or a sheet above it. */
export function useIsTopLayer(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ ids }) => ids.at(-1) === id);
}
