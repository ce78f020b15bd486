import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { proposeTargets, type TargetProposal } from '@/services/nutrition/target-proposal';
import { writeTargets } from '@/services/nutrition/targets';
import type { LocalDate } from '@/src/types/core';
import type { Targets } from '@/src/types/diary';

export type { TargetProposal };

export const useTargetProposal = (today: LocalDate): UseQueryResult<TargetProposal> =>
  useLocalQuery({
    key: ['target-proposal', today],
    reads: ['targets', 'settings', 'weighIns'],
    load: ({ db }) => db.read((tx) => proposeTargets(tx, today)),
    keepPrevious: true,
  });

export const saveTargets = defineAction(['targets'], ({ db }, fromDate: LocalDate, targets: Targets) =>
  db.write((tx) => writeTargets(tx, fromDate, targets)),
);
