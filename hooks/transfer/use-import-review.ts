import { useCallback, useMemo, useState } from 'react';
import type { DraftItem, NameMatch, ReviewedItem, StoredLog } from '@/src/types/imports';
import { matchNames, type NameChoices } from '@/src/utils/transfer/import/match-names';
import { isTickedByDefault, reviewItems } from '@/src/utils/transfer/import/review';

export interface ImportReview {
  matches: NameMatch[];
  rows: ReviewedItem[];
  isEdited: boolean;
  isTicked(row: ReviewedItem): boolean;
  tick(index: number, ticked: boolean): void;
  /** Ticking all leaves the flagged ones out. */
  tickAll(ticked: boolean): void;
  chooseExercise(key: string, exerciseId: string | null): void;
}

interface Ticks {
  all: boolean;
  own: Record<number, boolean>;
}

/** Which exercises the names stand for, what is flagged, and what is ticked. */
export function useImportReview(items: readonly DraftItem[], log: StoredLog): ImportReview {
  const [choices, setChoices] = useState<NameChoices>(new Map());
  const [{ all, own }, setTicks] = useState<Ticks>({ all: true, own: {} });
  const matches = useMemo(() => matchNames(items, log, choices), [items, log, choices]);
  const rows = useMemo(() => reviewItems(items, matches, log), [items, matches, log]);
  return {
    matches,
    rows,
    isEdited: choices.size > 0 || Object.keys(own).length > 0,
    isTicked: (row) => row.item.start !== null && (own[row.index] ?? (all && isTickedByDefault(row))),
    tick: useCallback(
      (index, ticked) => setTicks((ticks) => ({ ...ticks, own: { ...ticks.own, [index]: ticked } })),
      [],
    ),
    tickAll: (ticked) => setTicks({ all: ticked, own: {} }),
    chooseExercise: (key, exerciseId) => setChoices(new Map(choices).set(key, exerciseId)),
  };
}
