import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { usePagedQuery, type Pages } from '@/hooks/data/use-paged-query';
import { useToday } from '@/hooks/ui/use-now';
import * as measurements from '@/services/body/measurements';
import * as vitals from '@/services/body/vitals';
import type { DatedValue, TimeRange } from '@/src/types/core';
import type { Metric, Reading, SiteSummary, VitalSummary } from '@/src/types/readings';
import { rangeStart } from '@/src/utils/local-day';

export const saveMeasurement = defineAction(['measurements'], measurements.saveMeasurement);
export const deleteMeasurement = defineAction(['measurements'], measurements.deleteMeasurement);
export const undoMeasurementChange = defineAction(['measurements'], measurements.undoMeasurementChange);
export const saveVital = defineAction(['vitals'], vitals.saveVital);
export const deleteVital = defineAction(['vitals'], vitals.deleteVital);
export const undoVitalChange = defineAction(['vitals'], vitals.undoVitalChange);

export function useReadingPoints(metric: Metric, range: TimeRange): UseQueryResult<DatedValue[]> {
  const from = rangeStart(range, useToday());
  return useLocalQuery({
    key: ['readingPoints', metric, from],
    reads: ['measurements', 'vitals'],
    load: ({ db }) =>
      db.read((tx) =>
        'site' in metric
          ? measurements.readSitePoints(tx, metric.site, from)
          : vitals.readVitalPoints(tx, metric.kind, from),
      ),
    keepPrevious: true,
  });
}

export const useReadings = (metric: Metric): Pages<Reading> =>
  usePagedQuery({
    key: ['readings', metric],
    reads: ['measurements', 'vitals'],
    pageSize: 60,
    load: ({ db }, limit, offset) =>
      db.read((tx) =>
        'site' in metric
          ? measurements.listMeasurements(tx, metric.site, limit, offset)
          : vitals.listVitals(tx, metric.kind, limit, offset),
      ),
  });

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
