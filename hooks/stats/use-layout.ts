import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import * as layout from '@/services/stats/layout';
import type { PlacedCard } from '@/src/types/stats';

export const useStatsLayout = (): UseQueryResult<PlacedCard[]> =>
  useLocalQuery({
    key: ['statsLayout'],
    reads: ['statsLayout'],
    load: ({ db }) => db.read(layout.readLayout),
  });

export const showCard = defineAction(['statsLayout'], layout.showCard);
export const moveCard = defineAction(['statsLayout'], layout.moveCard);
