import { create } from 'zustand';

interface DockSelection {
  /** The set that the user loaded into the dock; null lets the dock follow the workout. */
  setId: string | null;
  /** The set was ticked with a number missing, which the dock should point out. */
  incomplete: boolean;
}

export const useDockSelection = create<DockSelection>(() => ({ setId: null, incomplete: false }));

export function selectSet(setId: string | null, incomplete = false): void {
  const selected = useDockSelection.getState();
  if (selected.setId !== setId || selected.incomplete !== incomplete)
    useDockSelection.setState({ setId, incomplete });
}
