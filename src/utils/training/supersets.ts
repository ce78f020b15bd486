import type { Prescription } from '@/src/types/training';

type Grouped = Pick<Prescription, 'supersetGroup'>;

export function isLinkedToNext(items: readonly Grouped[], index: number): boolean {
  const group = items[index]?.supersetGroup ?? null;
  return group !== null && group === items[index + 1]?.supersetGroup;
}

/** The items in runs: each superset, and each single exercise on its own. */
export function supersetRuns<T extends Grouped>(items: readonly T[]): T[][] {
  const runs: T[][] = [];
  items.forEach((item, index) =>
    isLinkedToNext(items, index - 1) ? runs.at(-1)!.push(item) : runs.push([item]),
  );
  return runs;
}

function regroup<T extends Grouped>(items: readonly T[], linksToNext: (index: number) => boolean): T[] {
  let count = 0;
  return items.map((item, index) => {
    const continues = index > 0 && linksToNext(index - 1);
    const opens = !continues && index < items.length - 1 && linksToNext(index);
    if (opens) count += 1;
    const supersetGroup = continues || opens ? count : null;
    return supersetGroup === item.supersetGroup ? item : { ...item, supersetGroup };
  });
}

/** Numbers the supersets from 1 and dissolves those left with one member. Call it after a move or removal. */
export const tidySupersets = <T extends Grouped>(items: readonly T[]): T[] =>
  regroup(items, (index) => isLinkedToNext(items, index));

export const linkWithNext = <T extends Grouped>(items: readonly T[], at: number): T[] =>
  regroup(items, (index) => index === at || isLinkedToNext(items, index));

/** Takes one item out of its superset. */
export const leaveSuperset = <T extends Grouped>(items: readonly T[], at: number): T[] =>
  regroup(items, (index) => index !== at && index !== at - 1 && isLinkedToNext(items, index));

/** "A1", "A2", "B1"… for each item; null outside a superset. */
export function supersetLabels(items: readonly Grouped[]): (string | null)[] {
  let count = 0;
  return supersetRuns(items).flatMap((run): (string | null)[] => {
    if (run.length === 1) return [null];
    const letter = String.fromCharCode(65 + (count++ % 26));
    return run.map((_, index) => `${letter}${index + 1}`);
  });
}
