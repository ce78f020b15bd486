import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components/ui/Menu';
import { removeCustomExercise, updateExercise } from '@/hooks/training/use-exercises';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { goBack } from '@/hooks/ui/go-back';
import { askToConfirm } from '@/hooks/ui/use-dialog';
import { showToast } from '@/hooks/ui/use-toast';
import type { Exercise } from '@/src/types/training';
import { ExercisePreferencesSheet } from './ExercisePreferencesSheet';

/** For the header of the exercise's page. */
export function ExerciseMenu({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const name = useTrainingText().exercise(exercise);
  const [adjusting, setAdjusting] = useState(false);
  const { id, archived } = exercise;
  const isCustom = exercise.source === 'custom';
  const toggleArchived = async (): Promise<void> => {
    if ((await updateExercise(id, { archived: !archived })).ok)
      showToast(t(archived ? 'exercises.restored' : 'exercises.archived', { name }));
  };
  const remove = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: t('exercises.deleteTitle', { name }),
      message: t('exercises.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    const removed = await removeCustomExercise(id);
    if (!removed.ok) return;
    goBack();
    showToast(t(`exercises.${removed.value}`, { name }));
  };
  return (
    <>
      <MenuButton
        title={name}
        tone="onHeader"
        items={[
          {
            title: t('workout.lift.preferences'),
            icon: SlidersHorizontal,
            onPress: () => setAdjusting(true),
          },
          isCustom && {
            title: t('exercises.form.editTitle'),
            icon: Pencil,
            onPress: () => router.navigate({ pathname: '/exercises/edit', params: { id } }),
          },
          {
            title: t(archived ? 'exercises.unarchive' : 'exercises.archive'),
            icon: archived ? ArchiveRestore : Archive,
            onPress: toggleArchived,
          },
          isCustom && { title: t('common.delete'), icon: Trash, destructive: true, onPress: remove },
        ]}
      />
      {adjusting && <ExercisePreferencesSheet exercise={exercise} onClose={() => setAdjusting(false)} />}
    </>
  );
}
