import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useRecentWorkouts } from '@/hooks/training/use-history';
import { startWorkout } from '@/hooks/training/use-start-workout';
import type { Programme } from '@/src/types/routines';
import type { Routine } from '@/src/types/training';
import { lineupOf } from '@/src/utils/training/plan-order';
import { StarterPlans } from '../routines/StarterPlans';
import { BringIn } from './BringIn';
import { RoutineCard } from './RoutineCard';

const startEmpty = (): Promise<void> => startWorkout({});
const createRoutine = (): void => router.navigate('/routines/edit');

function FirstSteps({ untrained }: { untrained: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {untrained && <EmptyState icon={Dumbbell} title={t('routines.home.empty')} />}
      <Button title={t('routines.home.startEmpty')} onPress={startEmpty} />
      <Button title={t('routines.home.create')} variant="tinted" onPress={createRoutine} />
      <BringIn />
      <StarterPlans />
    </>
  );
}

/** Every way to start a workout, the plan's next routine first. */
export function RoutineLineup({ programme }: { programme: Programme }): ReactElement | null {
  const { t } = useTranslation();
  const recent = useRecentWorkouts();
  const untrained = recent.data?.length === 0;
  if (programme.routines.length === 0) return recent.isPending ? null : <FirstSteps untrained={untrained} />;
  const { next, others } = lineupOf(programme);
  const card = (routine: Routine): ReactElement => (
    <RoutineCard
      key={routine.id}
      routine={routine}
      exercises={programme.exercises}
      lastDone={programme.lastDone[routine.id]?.date}
      featured={routine === next?.routine}
    />
  );
  return (
    <>
      {next && <SectionLabel title={t('routines.home.next', { plan: next.plan.name })} />}
      {next && card(next.routine)}
      <SectionLabel
        title={t('routines.title')}
        link={{ title: t('routines.new'), icon: Plus, onPress: createRoutine }}
      />
      {others.map(card)}
      <Button title={t('routines.home.startEmpty')} variant="tinted" onPress={startEmpty} />
      <BringIn />
      {untrained && (
        <Text variant="small" tone="muted" className="text-center">
          {t('routines.home.empty')}
        </Text>
      )}
    </>
  );
}
