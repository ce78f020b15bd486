import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecentWorkouts } from '@/components/training/history/RecentWorkouts';
import { ResumeBanner } from '@/components/training/home/ResumeBanner';
import { RoutineLineup } from '@/components/training/home/RoutineLineup';
import { TrainShortcuts } from '@/components/training/home/TrainShortcuts';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useProgramme } from '@/hooks/training/use-programme';

export default function TrainTab(): ReactElement {
  const { t } = useTranslation();
  const query = useProgramme();
  return (
    <Screen tab title={t('common.tabs.train')}>
      <ResumeBanner />
      <TrainShortcuts />
      <QueryView query={query}>{(programme) => <RoutineLineup programme={programme} />}</QueryView>
      <RecentWorkouts />
    </Screen>
  );
}
