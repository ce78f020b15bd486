import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/settings/use-settings';
import { countsReps } from '@/src/utils/training/exercise-rules';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { RoutineDraft } from '@/src/types/routines';
import { DEFAULT_REP_RANGE, parseRepRange } from '@/src/utils/training/rep-range';
import type { RoutineForm } from '@/src/validators/routine';
import { RoutineItemMenu, type ItemPlace } from './RoutineItemMenu';

interface RoutineItemCardProps extends ItemPlace {
  control: Control<RoutineForm, unknown, RoutineDraft>;
  /** "A1", or null outside a superset. */
  superset: string | null;
}

export function RoutineItemCard({ control, superset, ...place }: RoutineItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { defaultRestSec } = useSettings();
  const { exercise, rows, index } = place;
  const name = useTrainingText().exercise(exercise);
  const [addingNote, setAddingNote] = useState(false);
  const showsNote = addingNote || rows[index]!.note !== '';
  const target = useWatch({ control, name: `items.${index}.targetReps` });
  const labelled = (label: string): { label: string; 'aria-label': string } => ({
    label,
    'aria-label': t('routines.editor.fieldFor', { field: label, exercise: name }),
  });
  return (
    <Card flush testID="routine-item" className="flex-row">
      {superset && <View className="w-1 bg-secondary-text" />}
      <View className="flex-1 pb-3">
        <View className="flex-row items-center pl-4 pr-1">
          <View className="flex-1 items-start gap-1 py-2.5">
            {superset && <Chip icon={Link} text={t('workout.lift.superset', { label: superset })} />}
            <Text role="heading" variant="strong">
              {name}
            </Text>
          </View>
          <RoutineItemMenu {...place} onAddNote={showsNote ? undefined : () => setAddingNote(true)} />
        </View>
        <View className="gap-2 px-4">
          <View className="flex-row gap-2">
            <FormField
              control={control}
              name={`items.${index}.targetSets`}
              {...labelled(t('routines.editor.sets'))}
              numeric="whole"
              className="flex-1"
            />
            <FormField
              control={control}
              name={`items.${index}.targetReps`}
              {...labelled(t(countsReps(exercise) ? 'routines.editor.reps' : 'routines.editor.target'))}
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              selectTextOnFocus
              className="flex-1"
            />
            <FormField
              control={control}
              name={`items.${index}.restSec`}
              {...labelled(t('routines.editor.rest'))}
              placeholder={String(exercise.restSec ?? defaultRestSec)}
              numeric="whole"
              className="flex-1"
            />
          </View>
          {countsReps(exercise) && /[a-z]/i.test(target) && !parseRepRange(target) && (
            <Text variant="caption" tone="muted">
              {t('routines.editor.noRange', { ...DEFAULT_REP_RANGE })}
            </Text>
          )}
          {showsNote && (
            <FormField
              control={control}
              name={`items.${index}.note`}
              {...labelled(t('common.note'))}
              autoFocus={addingNote}
              multiline
            />
          )}
        </View>
      </View>
    </Card>
  );
}
