import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useExerciseLibrary } from '@/hooks/training/use-exercises';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { Exercise } from '@/src/types/training';
import { toggled } from '@/src/utils/toggled';
import { ExerciseList } from './ExerciseList';

interface ExercisePickerProps {
  /** In the order they were ticked. The caller closes the picker. */
  onPick: (exerciseIds: string[]) => unknown;
  onClose: () => void;
  /** A tap picks at once, and exercises for the same muscle come first. */
  replacing?: Exercise;
  /** A tap picks at once. */
  single?: boolean;
}

export function ExercisePicker({ onPick, onClose, replacing, single }: ExercisePickerProps): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const query = useExerciseLibrary();
  const [selected, setSelected] = useState<string[]>([]);
  const atOnce = single || replacing !== undefined;
  const press = useCallback(
    (id: string) => (atOnce ? onPick([id]) : setSelected((ids) => toggled(ids, id))),
    [atOnce, onPick],
  );
  return (
    <Sheet
      full
      title={
        replacing
          ? t('exercises.picker.titleReplace', { name: text.exercise(replacing) })
          : t(single ? 'exercises.picker.titleSingle' : 'exercises.picker.title')
      }
      onClose={onClose}
      dirty={selected.length > 1}
      footer={
        selected.length > 0 && (
          <Button
            title={t('exercises.picker.add', { count: selected.length })}
            onPress={() => onPick(selected)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(library) => (
          <ExerciseList library={library} onPress={press} selected={selected} replacing={replacing} />
        )}
      </QueryView>
    </Sheet>
  );
}
