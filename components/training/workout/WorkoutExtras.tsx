import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useRoutinesToFillFrom } from '@/hooks/training/use-open-workout';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { WorkoutPhotos } from '../photos/WorkoutPhotos';
import { LiveNoteField } from './LiveNoteField';

function RoutineChoices({ editor }: { editor: WorkoutEditor }): ReactElement | null {
  const { t } = useTranslation();
  const routines = useRoutinesToFillFrom().data ?? [];
  if (routines.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('workout.fromRoutine')} />
      <RowGroup>
        {routines.map((routine) => (
          <ListRow key={routine.id} title={routine.name} onPress={() => editor.fillFrom(routine)} />
        ))}
      </RowGroup>
    </>
  );
}

interface WorkoutExtrasProps {
  editor: WorkoutEditor;
  workoutId: string;
  note: string | null;
  isEmpty: boolean;
}

/** What follows the exercises: adding more, the note and the photos. */
export const WorkoutExtras = memo(function WorkoutExtras({
  editor,
  workoutId,
  note,
  isEmpty,
}: WorkoutExtrasProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const add = async (exerciseIds: string[]): Promise<void> => {
    if (await editor.addExercises(exerciseIds)) setPicking(false);
  };
  return (
    <>
      {isEmpty && (
        <EmptyState icon={Dumbbell} title={t('workout.emptyTitle')} message={t('workout.emptyMessage')} />
      )}
      <Button
        title={t('workout.addExercises')}
        icon={Plus}
        variant={isEmpty ? 'primary' : 'tinted'}
        onPress={() => setPicking(true)}
      />
      {isEmpty && <RoutineChoices editor={editor} />}
      <Card>
        <LiveNoteField
          label={t('workout.workoutNote')}
          stored={note}
          onStore={(typed) => editor.change((workout) => ({ ...workout, note: typed }))}
        />
      </Card>
      <WorkoutPhotos workoutId={workoutId} />
      {picking && <ExercisePicker onPick={add} onClose={() => setPicking(false)} />}
    </>
  );
});
