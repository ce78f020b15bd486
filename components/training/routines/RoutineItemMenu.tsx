import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components/ui/Menu';
import { restoring, type ItemsEdit } from '@/hooks/training/use-routine-form';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { showUndo } from '@/hooks/ui/use-toast';
import type { Exercise } from '@/src/types/training';
import { insertAt, moveItem } from '@/src/utils/collections';
import { isLinkedToNext, leaveSuperset, linkWithNext } from '@/src/utils/training/supersets';
import type { RoutineItemForm } from '@/src/validators/routine';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { ExercisePreferencesSheet } from '../exercises/ExercisePreferencesSheet';

export interface ItemPlace {
  exercise: Exercise;
  rows: readonly RoutineItemForm[];
  index: number;
  editItems: (edit: ItemsEdit) => void;
}

export function RoutineItemMenu({
  exercise,
  rows,
  index,
  editItems,
  onAddNote,
}: ItemPlace & { onAddNote?: () => void }): ReactElement {
  const { t } = useTranslation();
  const name = useTrainingText().exercise(exercise);
  const [sheet, setSheet] = useState<'swap' | 'preferences' | null>(null);
  const close = (): void => setSheet(null);
  const isLast = index === rows.length - 1;
  const move = (by: number) => () => editItems((items) => moveItem(items, index, index + by));
  const swap = ([exerciseId]: string[]): void => {
    close();
    editItems((items) =>
      items.map((item, at) => (at === index ? { ...item, exerciseId: exerciseId! } : item)),
    );
  };
  const remove = (): void =>
    editItems((items) => {
      showUndo(t('workout.lift.removed', { exercise: name }), () => editItems(restoring(items, index)));
      return items.filter((_, at) => at !== index);
    });
  return (
    <>
      <MenuButton
        title={name}
        items={[
          index > 0 && { title: t('common.moveUp'), icon: ArrowUp, onPress: move(-1) },
          !isLast && { title: t('common.moveDown'), icon: ArrowDown, onPress: move(1) },
          !isLast &&
            !isLinkedToNext(rows, index) && {
              title: t('workout.lift.link'),
              icon: Link,
              onPress: () => editItems((items) => linkWithNext(items, index)),
            },
          rows[index]!.supersetGroup !== null && {
            title: t('workout.lift.unlink'),
            icon: Unlink,
            onPress: () => editItems((items) => leaveSuperset(items, index)),
          },
          onAddNote !== undefined && {
            title: t('routines.editor.addNote'),
            icon: StickyNote,
            onPress: onAddNote,
          },
          { title: t('workout.lift.swap'), icon: ArrowLeftRight, onPress: () => setSheet('swap') },
          {
            title: t('routines.duplicate'),
            icon: Copy,
            onPress: () => editItems((items) => insertAt(items, index + 1, { ...items[index]! })),
          },
          {
            title: t('workout.lift.preferences'),
            icon: SlidersHorizontal,
            onPress: () => setSheet('preferences'),
          },
          { title: t('workout.lift.remove'), icon: Trash, destructive: true, onPress: remove },
        ]}
      />
      {sheet === 'swap' && <ExercisePicker replacing={exercise} onPick={swap} onClose={close} />}
      {sheet === 'preferences' && <ExercisePreferencesSheet exercise={exercise} onClose={close} />}
    </>
  );
}
