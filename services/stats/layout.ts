import type { Tx } from '@/src/db/client';
import { statsCards } from '@/src/db/schema/stats';
import { STATS_CARDS, type PlacedCard, type StatsCardId } from '@/src/types/stats';
import { moveItem, unique } from '@/src/utils/collections';
import type { Core } from '../core';

/** Every card, in the user's order. */
export async function readLayout(tx: Tx): Promise<PlacedCard[]> {
  const rows = await tx.select().from(statsCards).orderBy(statsCards.position);
  const stored = new Map(rows.map(({ card, shown }) => [card, shown]));
  return unique([...stored.keys(), ...STATS_CARDS])
    .filter((card) => STATS_CARDS.includes(card))
    .map((card) => ({ card, shown: stored.get(card) ?? true }));
}

function changeLayout({ db }: Core, change: (layout: PlacedCard[]) => PlacedCard[]): Promise<void> {
  return db.write(async (tx) => {
    const layout = change(await readLayout(tx));
    await tx.delete(statsCards);
    await tx.insert(statsCards).values(layout.map((placed, position) => ({ ...placed, position })));
  });
}

export const showCard = (core: Core, card: StatsCardId, shown: boolean): Promise<void> =>
  changeLayout(core, (layout) => layout.map((placed) => (placed.card === card ? { card, shown } : placed)));

export const moveCard = (core: Core, card: StatsCardId, places: number): Promise<void> =>
  changeLayout(core, (layout) => {
    const from = layout.findIndex((placed) => placed.card === card);
    return moveItem(layout, from, from + places);
  });
