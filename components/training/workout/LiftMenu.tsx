import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Link from 'lucide-react-native/icons/link';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import type { Exercise, Lift } from '@/src/types/training';
import { leaveSuperset, linkWithNext } from '@/src/utils/training/supersets';
import { liftIndex, moveLift, removeLift } from '@/src/utils/training/workout-edits';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { ExercisePreferencesSheet } from '../exercises/ExercisePreferencesSheet';
import { LiveNoteField } from './LiveNoteField';

export interface LiftPlace {
  isFirst: boolean;
  isLast: boolean;
  linkedToNext: boolean;
  /** "A1" in a superset. */
  supersetLabel: string | null;
}

interface LiftMenuProps extends LiftPlace {
  editor: WorkoutEditor;
  liftId: string;
  note: string | null;
  exercise: Exercise;
}

export const LiftMenu = memo(function LiftMenu({
  editor,
  liftId,
  note,
  exercise,
  ...place
}: LiftMenuProps): ReactElement {
  const { t } = useTranslation();
  const name = useTrainingText().exercise(exercise);
  const [sheet, setSheet] = useState<'swap' | 'note' | 'preferences' | null>(null);
  const close = (): void => setSheet(null);
  const move = (by: 1 | -1) => (): Promise<void> =>
    editor.changeWithUndo(t('workout.lift.moved'), (workout) => moveLift(workout, liftId, by));
  const regroup = (edit: (lifts: Lift[], at: number) => Lift[]) => (): Promise<unknown> =>
    editor.change((workout) => ({ ...workout, lifts: edit(workout.lifts, liftIndex(workout, liftId)) }));
  const remove = (): Promise<void> =>
    editor.changeWithUndo(t('workout.lift.removed', { exercise: name }), (workout) =>
      removeLift(workout, liftId),
    );
  const swap = ([exerciseId]: string[]): Promise<void> => {
    close();
    return editor.swap(liftId, exerciseId!, t('workout.lift.swapped'));
  };
  return (
    <>
      <MenuButton
        title={name}
        items={[
          { title: t('workout.lift.swap'), icon: ArrowLeftRight, onPress: () => setSheet('swap') },
          { title: t('workout.lift.note'), icon: NotebookPen, onPress: () => setSheet('note') },
          {
            title: t('workout.lift.preferences'),
            icon: SlidersHorizontal,
            onPress: () => setSheet('preferences'),
          },
          !place.isLast &&
            !place.linkedToNext && {
              title: t('workout.lift.link'),
              icon: Link,
              onPress: regroup(linkWithNext),
            },
          place.supersetLabel !== null && {
            title: t('workout.lift.unlink'),
            icon: Unlink,
            onPress: regroup(leaveSuperset),
          },
          !place.isFirst && { title: t('common.moveUp'), icon: ArrowUp, onPress: move(-1) },
          !place.isLast && { title: t('common.moveDown'), icon: ArrowDown, onPress: move(1) },
          { title: t('workout.lift.remove'), icon: Trash, destructive: true, onPress: remove },
        ]}
      />
      {sheet === 'swap' && <ExercisePicker replacing={exercise} onPick={swap} onClose={close} />}
      {sheet === 'preferences' && <ExercisePreferencesSheet exercise={exercise} onClose={close} />}
      {sheet === 'note' && (
        <Sheet title={name} onClose={close}>
          <LiveNoteField
            autoFocus
            label={t('workout.lift.note')}
            stored={note}
            onStore={(typed) => editor.changeLift(liftId, (lift) => ({ ...lift, note: typed }))}
          />
        </Sheet>
      )}
    </>
  );
});
