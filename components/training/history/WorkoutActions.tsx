import Braces from 'lucide-react-native/icons/braces';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/Menu';
import { openWorkout, resumeWorkout } from '@/hooks/training/use-start-workout';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { deleteFinishedWorkout } from '@/hooks/training/use-workout-detail';
import { useWorkoutExport } from '@/hooks/transfer/use-export';
import { goBack } from '@/hooks/ui/go-back';
import { askToConfirm } from '@/hooks/ui/use-dialog';
import { useClockValue } from '@/hooks/ui/use-now';
import { showToast } from '@/hooks/ui/use-toast';
import type { Instant } from '@/src/types/core';
import type { Workout } from '@/src/types/training';
import { DAY_MS, MINUTE_MS } from '@/src/utils/local-day';
import { SaveAsRoutineSheet } from './SaveAsRoutineSheet';

/** Resuming an older workout would stretch it over days; that one is edited instead. */
const resumableSince = (now: Instant): Instant => now - DAY_MS;

/** The header's buttons for a finished workout. */
export function WorkoutActions({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const { send, copyText } = useWorkoutExport({ id: workout.id });
  const [naming, setNaming] = useState(false);
  const canResume = workout.startedAt > useClockValue(resumableSince, MINUTE_MS);
  const remove = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: t('history.detail.deleteTitle'),
      message: t('history.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed || !(await deleteFinishedWorkout(workout.id)).ok) return;
    goBack();
    showToast(t('history.detail.deleted'));
  };
  return (
    <>
      <IconButton
        icon={Pencil}
        tone="onHeader"
        label={t('common.edit')}
        onPress={() => openWorkout(workout.id)}
      />
      <MenuButton
        title={text.workoutTitle(workout)}
        tone="onHeader"
        items={[
          workout.lifts.length > 0 && {
            title: t('history.detail.saveAsRoutine'),
            icon: ListPlus,
            onPress: () => setNaming(true),
          },
          canResume && {
            title: t('history.detail.resume'),
            icon: Play,
            onPress: () => resumeWorkout(workout.id),
          },
          { title: t('imports.export.copy'), icon: Copy, onPress: copyText },
          { title: t('imports.export.txt'), icon: FileText, onPress: () => send('txt') },
          { title: t('imports.export.json'), icon: Braces, onPress: () => send('json') },
          { title: t('history.detail.delete'), icon: Trash, destructive: true, onPress: remove },
        ]}
      />
      {naming && <SaveAsRoutineSheet workout={workout} onClose={() => setNaming(false)} />}
    </>
  );
}
