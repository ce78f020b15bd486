/** `Map.groupBy`, which Hermes lacks. */
export function groupBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const sumBy = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  items.reduce((total, item) => total + valueOf(item), 0);

export const unique = <T>(items: readonly T[]): T[] => [...new Set(items)];

export const byId = <T extends { id: string }>(items: readonly T[]): Record<string, T> =>
  Object.fromEntries(items.map((item) => [item.id, item]));

export const insertAt = <T>(items: readonly T[], index: number, ...added: T[]): T[] => [
  ...items.slice(0, index),
  ...added,
  ...items.slice(index),
];

/** A copy with one item at another index; unchanged when either index is outside the list. */
export function moveItem<T>(items: readonly T[], from: number, to: number): T[] {
  const item = items[from];
  if (item === undefined || to < 0 || to >= items.length) return [...items];
  return insertAt(
    items.filter((_, index) => index !== from),
    to,
    item,
  );
}
