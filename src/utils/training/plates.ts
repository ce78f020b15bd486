import type { BarAndPlates } from '@/src/types/training';

export interface BarLoad {
  /** The bar with these plates on each side. */
  total: number;
  /** Heaviest first. */
  perSide: number[];
}

const loadsBySet = new WeakMap<BarAndPlates, BarLoad[]>();

/** Every total that the plates can make, lightest first, each with the heaviest plates that make it. */
function loadableTotals(set: BarAndPlates): BarLoad[] {
  const known = loadsBySet.get(set);
  if (known) return known;
  // Keyed by thousandths, so that sums of fractional plates meet. Heavier plates come later and replace lighter ones.
  let sides = new Map<number, number[]>([[0, []]]);
  for (const { weight, pairs } of [...set.plates].sort((a, b) => a.weight - b.weight)) {
    const grown = new Map(sides);
    for (let count = 1; count <= pairs; count++) {
      for (const [sum, plates] of sides)
        grown.set(sum + Math.round(weight * 1000) * count, [...Array<number>(count).fill(weight), ...plates]);
    }
    sides = grown;
  }
  const loads = [...sides]
    .map(([sum, perSide]) => ({ total: (Math.round(set.bar * 1000) + 2 * sum) / 1000, perSide }))
    .sort((a, b) => a.total - b.total);
  loadsBySet.set(set, loads);
  return loads;
}

/** The loadable weight nearest to the wanted one; a tie goes to the lighter. */
export const loadBar = (wanted: number, set: BarAndPlates): BarLoad =>
  loadableTotals(set).reduce((best, load) =>
    Math.abs(load.total - wanted) < Math.abs(best.total - wanted) - 1e-9 ? load : best,
  );
