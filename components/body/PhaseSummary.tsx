import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useBodyFormat } from '@/hooks/body/use-body-format';
import { useFormat } from '@/hooks/ui/use-format';
import { lengthOf, type PhaseReport } from '@/src/utils/body/phases';
import { PhaseLift } from './PhaseLift';
import { TrendChart } from './TrendChart';

export function PhaseSummary({ report }: { report: PhaseReport }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const body = useBodyFormat();
  const { phase, points, change, averageKcal, proteinPerKg, lifts, counts } = report;
  const changeTile = (label: string, kg: number, days: number): ReactElement => (
    <StatTile label={label} value={body.change(kg)} detail={body.rate((kg / days) * 7)} />
  );
  return (
    <>
      <View className="items-center">
        <Text role="heading" variant="figure">
          {t(`bodyweight.phase.kinds.${phase.kind}`)}
        </Text>
        <Text variant="small" tone="muted">
          {body.span(phase.from, phase.to)}
        </Text>
      </View>
      <Notice
        text={t('bodyweight.phase.basis', {
          days: t('bodyweight.phase.days', { count: lengthOf(phase) }),
          weighed: t('bodyweight.phase.weighed', { count: counts.weighed }),
          eaten: t('bodyweight.phase.eaten', { count: counts.eaten }),
          workouts: t('bodyweight.phase.workouts', { count: counts.workouts }),
        })}
      />
      <Card className="gap-3">
        {change ? (
          <>
            <View className="flex-row gap-2">
              {changeTile(t('bodyweight.phase.trendChange'), change.toKg - change.fromKg, change.days)}
              {changeTile(t('bodyweight.goal.title'), change.plannedKg, change.days)}
            </View>
            <TrendChart
              points={points}
              summary={t('bodyweight.phase.chart', {
                from: body.trend(change.fromKg),
                to: body.trend(change.toKg),
              })}
            />
          </>
        ) : (
          <Text tone="muted">{t('bodyweight.phase.noTrend')}</Text>
        )}
      </Card>
      <SectionLabel title={t('bodyweight.phase.food')} />
      <Card className="flex-row gap-2">
        <StatTile
          label={t('bodyweight.phase.averageKcal')}
          value={averageKcal === null ? '–' : format.number(averageKcal)}
          detail={t('bodyweight.phase.perDay')}
        />
        <StatTile
          label={t('bodyweight.phase.protein')}
          value={proteinPerKg === null ? '–' : `${format.number(proteinPerKg, 1)}\u00a0g`}
          detail={t('bodyweight.phase.proteinPerKg')}
        />
      </Card>
      <SectionLabel title={t('bodyweight.phase.lifts')} />
      {lifts.map((lift) => (
        <PhaseLift key={lift.exercise.id} {...lift} />
      ))}
      <Text variant="small" tone="muted" className="px-1">
        {t(lifts.length > 0 ? 'bodyweight.phase.liftsNote' : 'bodyweight.phase.noLifts')}
      </Text>
    </>
  );
}
