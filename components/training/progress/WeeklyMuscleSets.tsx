import ChartBar from 'lucide-react-native/icons/chart-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarList } from '@/components/ui/BarList';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { StatTile } from '@/components/ui/StatTile';
import { useWeeklySets } from '@/hooks/training/use-history';
import { useMuscleName } from '@/hooks/training/use-muscle-name';
import { useFormat } from '@/hooks/ui/use-format';
import type { LocalDate } from '@/src/types/core';

export function WeeklyMuscleSets({ weekStart }: { weekStart: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const muscleName = useMuscleName();
  return (
    <QueryView query={useWeeklySets(weekStart)}>
      {({ total, workouts, groups }) =>
        total === 0 ? (
          <EmptyState
            icon={ChartBar}
            title={t('history.muscles.emptyTitle')}
            message={t('history.muscles.empty')}
          />
        ) : (
          <>
            <Card className="flex-row">
              <StatTile label={t('history.muscles.hardSets')} value={format.number(total, 1)} />
              <StatTile label={t('history.exercise.workouts')} value={format.number(workouts)} />
            </Card>
            <Card>
              <BarList
                bars={groups.map(({ group, sets }) => ({
                  label: muscleName(group),
                  value: sets,
                  text: format.number(sets, 2),
                }))}
              />
            </Card>
          </>
        )
      }
    </QueryView>
  );
}
