import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useBodyFormat } from '@/hooks/body/use-body-format';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import type { Goal } from '@/src/types/body';
import { lengthOf, phasesOf } from '@/src/utils/body/phases';

export function GoalHistory({
  goals,
  onEdit,
}: {
  goals: Goal[];
  onEdit: (goal: Goal) => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const body = useBodyFormat();
  const phases = phasesOf(goals, useToday()).reverse();
  if (goals.length === 0) {
    return (
      <EmptyState icon={Target} title={t('bodyweight.goal.none')} message={t('bodyweight.goal.purpose')} />
    );
  }
  return (
    <>
      <SectionLabel title={t('bodyweight.phase.list')} />
      {phases.length === 0 ? (
        <Notice text={t('bodyweight.phase.none')} />
      ) : (
        <RowGroup>
          {phases.map((phase) => (
            <ListRow
              key={phase.from}
              icon={phase.kind === 'lose' ? TrendingDown : TrendingUp}
              title={`${t(`bodyweight.phase.kinds.${phase.kind}`)} · ${t('bodyweight.phase.days', { count: lengthOf(phase) })}`}
              subtitle={body.span(phase.from, phase.to)}
              onPress={() => router.navigate(`/body/phase/${phase.from}`)}
            />
          ))}
        </RowGroup>
      )}
      <SectionLabel title={t('bodyweight.goal.history')} />
      <RowGroup>
        {[...goals].reverse().map((goal) => (
          <ListRow
            key={goal.fromDate}
            title={body.goal(goal)}
            subtitle={[
              t('bodyweight.goal.from', { date: format.date(goal.fromDate, 'dayMonthYear') }),
              goal.targetKg && t('bodyweight.goal.towards', { weight: body.weight(goal.targetKg) }),
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onEdit(goal)}
          />
        ))}
      </RowGroup>
    </>
  );
}
