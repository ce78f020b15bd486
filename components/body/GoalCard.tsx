import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useBodyFormat } from '@/hooks/body/use-body-format';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import type { WeightHistory } from '@/src/types/body';
import { forecastGoal } from '@/src/utils/body/goal';
import { GoalSheet } from './GoalSheet';

export function GoalCard({ history: { goal, trend, pace } }: { history: WeightHistory }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const body = useBodyFormat();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const forecast = goal && forecastGoal(goal, trend?.trendKg ?? null, pace, today);
  return (
    <>
      <SectionLabel
        title={t('bodyweight.goal.title')}
        link={{
          title: t(goal ? 'bodyweight.goal.change' : 'bodyweight.goal.set'),
          onPress: () => setOpen(true),
        }}
      />
      <Card className="gap-1">
        <Text variant="heading">{goal ? body.goal(goal) : t('bodyweight.goal.none')}</Text>
        <Text variant="small" tone="muted">
          {!goal
            ? t('bodyweight.goal.purpose')
            : forecast
              ? t(`bodyweight.goal.forecast.${forecast.status}`, {
                  weight: body.weight(goal.targetKg!),
                  date: forecast.status === 'heading' ? format.date(forecast.date, 'dayMonthYear') : '',
                })
              : t('bodyweight.goal.from', { date: format.date(goal.fromDate, 'dayMonthYear') })}
        </Text>
      </Card>
      {open && <GoalSheet goal={goal} fromDate={today} onClose={() => setOpen(false)} />}
    </>
  );
}
