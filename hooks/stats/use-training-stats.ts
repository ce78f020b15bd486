import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { usePagedQuery, type Pages } from '@/hooks/data/use-paged-query';
import { useToday } from '@/hooks/ui/use-now';
import { readLeadingRecords, readStandingRecords } from '@/services/stats/records';
import { readTrainingWeeks } from '@/services/stats/training-weeks';
import type { TimeRange } from '@/src/types/core';
import type { ExerciseRecords, TrainingWeek } from '@/src/types/stats';

// Pull-ups and dips are scored with bodyweight.
const RECORD_READS = ['workouts', 'exercises', 'weighIns', 'settings'] as const;

export function useTrainingWeeks(range: TimeRange): UseQueryResult<TrainingWeek[]> {
  const today = useToday();
  return useLocalQuery({
    key: ['trainingWeeks', range, today],
    reads: ['workouts'],
    load: ({ db }) => db.read((tx) => readTrainingWeeks(tx, range, today)),
    keepPrevious: true,
  });
}

export function useLeadingRecords(range: TimeRange): UseQueryResult<ExerciseRecords[]> {
  const today = useToday();
  return useLocalQuery({
    key: ['leadingRecords', range, today],
    reads: RECORD_READS,
    load: ({ db }) => db.read((tx) => readLeadingRecords(tx, range, today)),
    keepPrevious: true,
  });
}

export function useRecordPages(range: TimeRange): Pages<ExerciseRecords> {
  const today = useToday();
  return usePagedQuery({
    key: ['standingRecords', range, today],
    reads: RECORD_READS,
    pageSize: 15,
    load: ({ db }, limit, offset) =>
      db.read((tx) => readStandingRecords(tx, range, today, { limit, offset })),
  });
}
