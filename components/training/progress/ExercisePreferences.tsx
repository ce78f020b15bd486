import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { useSettings } from '@/hooks/settings/use-settings';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { Exercise } from '@/src/types/training';
import { formatClock } from '@/src/utils/format';
import { stepOf } from '@/src/utils/training/exercise-rules';
import { ExercisePreferencesSheet } from '../exercises/ExercisePreferencesSheet';

export function ExercisePreferences({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const format = useFormat();
  const { defaultRestSec } = useSettings();
  const unit = useTrainingText().unit(exercise);
  const summary = t('history.exercise.preferencesSummary', {
    rest: formatClock(exercise.restSec ?? defaultRestSec),
    step: `${format.number(stepOf(exercise, unit), 2)}\u00a0${unit}`,
  });
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('history.exercise.preferences')}
          subtitle={[summary, exercise.note].filter(Boolean).join('\n')}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {open && <ExercisePreferencesSheet exercise={exercise} onClose={() => setOpen(false)} />}
    </>
  );
}
