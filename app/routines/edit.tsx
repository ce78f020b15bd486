import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoutineEditor } from '@/components/training/routines/RoutineEditor';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useProgramme } from '@/hooks/training/use-programme';

export default function RoutineEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useProgramme();
  const routine = query.data?.routines.find((candidate) => candidate.id === id);
  if (!id || routine) return <RoutineEditor key={id} routine={routine} />;
  return (
    <Screen title={t('routines.editor.title')}>
      <QueryView query={query}>{() => <Notice text={t('workout.routineGone')} />}</QueryView>
    </Screen>
  );
}
