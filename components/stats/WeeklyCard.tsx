import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { useTrainingWeeks } from '@/hooks/stats/use-training-stats';
import { useWeeklyText } from '@/hooks/stats/use-weekly-text';
import type { TimeRange } from '@/src/types/core';
import { EmptyCard, StatsCard } from './StatsCard';
import { WeeklyBars, WeeklyTiles } from './WeeklyFigures';

const METRICS = { volume: 'volumeKg', consistency: 'workouts' } as const;
const BARS = 5;

export function WeeklyCard({ card, range }: { card: keyof typeof METRICS; range: TimeRange }): ReactElement {
  const { t } = useTranslation();
  const metric = METRICS[card];
  const text = useWeeklyText(metric);
  const href = `/stats/${card}?range=${range}`;
  return (
    <QueryView query={useTrainingWeeks(range)}>
      {(weeks) =>
        weeks.length === 0 ? (
          <EmptyCard card={card} href={href} message={t('stats.weeks.empty')} />
        ) : (
          <StatsCard
            card={card}
            href={href}
            spoken={text
              .figures(weeks)
              .map(({ label, value }) => `${label} ${value}`)
              .join(', ')}
            figures={
              <>
                <WeeklyTiles weeks={weeks} metric={metric} />
                <WeeklyBars weeks={weeks} metric={metric} count={BARS} />
              </>
            }
          />
        )
      }
    </QueryView>
  );
}
