import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { useToday } from '@/hooks/ui/use-now';
import * as measurements from '@/services/body/measurements';
import * as vitals from '@/services/body/vitals';
import type { TimeRange } from '@/src/types/core';
import type { SiteSummary, VitalSummary } from '@/src/types/readings';
import { rangeStart } from '@/src/utils/local-day';

export function useSiteSummaries(range: TimeRange): UseQueryResult<SiteSummary[]> {
  const from = rangeStart(range, useToday());
  return useLocalQuery({
    key: ['siteSummaries', from],
    reads: ['measurements'],
    load: ({ db }) => db.read((tx) => measurements.readSiteSummaries(tx, from)),
    keepPrevious: true,
  });
}

export function useVitalSummaries(range: TimeRange): UseQueryResult<VitalSummary[]> {
  const today = useToday();
  return useLocalQuery({
    key: ['vitalSummaries', range, today],
    reads: ['vitals'],
    load: ({ db }) => db.read((tx) => vitals.readVitalSummaries(tx, rangeStart(range, today), today)),
    keepPrevious: true,
  });
}
