import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { usePagedQuery, type Pages } from '@/hooks/data/use-paged-query';
import { readWeeklySets, type WeeklySets } from '@/services/training/weekly-sets';
import { readOverviews, readTrainedDays, readTrainedYears } from '@/services/training/workout-history';
import type { LocalDate } from '@/src/types/core';
import type { DateSpan, TrainedDay, TrainedYear, WorkoutOverview } from '@/src/types/history';

const RECENT_WORKOUTS = 10;

export const useRecentWorkouts = (): UseQueryResult<WorkoutOverview[]> =>
  useLocalQuery({
    key: ['history', 'recent'],
    reads: ['workouts', 'exercises'],
    load: ({ db }) => db.read((tx) => readOverviews(tx, { limit: RECENT_WORKOUTS })),
  });

export const useWorkoutPages = (span: DateSpan): Pages<WorkoutOverview> =>
  usePagedQuery({
    key: ['history', 'pages', span],
    reads: ['workouts', 'exercises'],
    pageSize: 12,
    load: ({ db }, limit, offset) => db.read((tx) => readOverviews(tx, { ...span, limit, offset })),
  });

export const useTrainedDays = (month: LocalDate): UseQueryResult<TrainedDay[]> =>
  useLocalQuery({
    key: ['history', 'days', month],
    reads: ['workouts'],
    load: ({ db }) => db.read((tx) => readTrainedDays(tx, month)),
  });

export const useTrainedYears = (): UseQueryResult<TrainedYear[]> =>
  useLocalQuery({
    key: ['history', 'years'],
    reads: ['workouts'],
    load: ({ db }) => db.read(readTrainedYears),
  });

export const useWeeklySets = (weekStart: LocalDate): UseQueryResult<WeeklySets> =>
  useLocalQuery({
    key: ['history', 'muscles', weekStart],
    reads: ['workouts', 'exercises'],
    keepPrevious: true,
    load: ({ db }) => db.read((tx) => readWeeklySets(tx, weekStart)),
  });
