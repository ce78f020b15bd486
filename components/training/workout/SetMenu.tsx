import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/ui/Menu';
import { Segments } from '@/components/ui/Segments';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import { SET_TYPES, type Exercise, type Lift, type SetType } from '@/src/types/training';
import { ordinalsOf } from '@/src/utils/training/last-time';
import { changeType, moveSet, removeSet } from '@/src/utils/training/set-edits';
import { changeLift } from '@/src/utils/training/workout-edits';

interface SetMenuProps {
  editor: WorkoutEditor;
  lift: Lift;
  exercise: Exercise;
  index: number;
  onClose: () => void;
}

export function SetMenu({ editor, lift, exercise, index, onClose }: SetMenuProps): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const set = lift.sets[index]!;
  const undoable = (notice: string, edit: (current: Lift) => Lift) => (): Promise<void> =>
    editor.changeWithUndo(notice, (workout) => changeLift(workout, lift.id, edit));
  const chooseType = async (type: SetType): Promise<void> => {
    if (await editor.changeLift(lift.id, (current) => changeType(current, set, type))) onClose();
  };
  return (
    <MenuSheet
      title={text.setName(exercise, set.type, ordinalsOf(lift.sets)[index]! + 1)}
      onClose={onClose}
      items={[
        index > 0 && {
          title: t('common.moveUp'),
          icon: ArrowUp,
          onPress: undoable(t('workout.set.moved'), (current) => moveSet(current, set.id, -1)),
        },
        index < lift.sets.length - 1 && {
          title: t('common.moveDown'),
          icon: ArrowDown,
          onPress: undoable(t('workout.set.moved'), (current) => moveSet(current, set.id, 1)),
        },
        {
          title: t('workout.set.remove'),
          icon: Trash,
          destructive: true,
          onPress: undoable(t('workout.set.removed'), (current) => removeSet(current, set.id)),
        },
      ]}
    >
      <Segments
        label={t('workout.set.type')}
        options={SET_TYPES.map((value) => ({ value, label: text.setType(value) }))}
        value={set.type}
        onChange={chooseType}
      />
    </MenuSheet>
  );
}
