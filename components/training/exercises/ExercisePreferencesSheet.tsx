import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { RowGroup, SwitchRow } from '@/components/ui/ListRow';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/settings/use-settings';
import { useExercisePreferencesForm } from '@/hooks/training/use-exercise-forms';
import { updateExercise } from '@/hooks/training/use-exercises';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { Exercise } from '@/src/types/training';
import { defaultStep } from '@/src/utils/training/exercise-rules';

const STEP_FIELDS = { kg: 'stepKg', lb: 'stepLb' } as const;

export function ExercisePreferencesSheet({
  exercise,
  onClose,
}: {
  exercise: Exercise;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { editable } = useFormat();
  const { units, defaultRestSec } = useSettings();
  const { control, formState, handleSubmit, resetField } = useExercisePreferencesForm(exercise);
  const chosenUnit = useController({ control, name: 'unit' }).field;
  const suggestions = useController({ control, name: 'suggestsProgression' }).field;
  const unit = chosenUnit.value === 'default' ? units : chosenUnit.value;
  const changeUnit = (value: typeof chosenUnit.value): void => {
    // An error in the field that is about to be hidden would block saving unseen.
    if ((value === 'default' ? units : value) !== unit) resetField(STEP_FIELDS[unit]);
    chosenUnit.onChange(value);
  };
  const save = handleSubmit(async (preferences) => {
    if ((await updateExercise(exercise.id, preferences)).ok) onClose();
  });
  return (
    <Sheet
      title={useTrainingText().exercise(exercise)}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button title={t('common.save')} onPress={save} />}
    >
      <FormField
        control={control}
        name="note"
        label={t('exercises.preferences.note')}
        hint={t('exercises.preferences.noteHint')}
        multiline
      />
      <Field label={t('exercises.preferences.unit')}>
        <Segments
          label={t('exercises.preferences.unit')}
          options={[
            { value: 'default', label: t('exercises.preferences.appUnit', { unit: units }) },
            { value: 'kg', label: 'kg' },
            { value: 'lb', label: 'lb' },
          ]}
          value={chosenUnit.value}
          onChange={changeUnit}
        />
      </Field>
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="restSec"
          label={t('exercises.preferences.rest')}
          placeholder={editable(defaultRestSec)}
          numeric="whole"
          className="flex-1"
        />
        <FormField
          key={unit}
          control={control}
          name={STEP_FIELDS[unit]}
          label={t('exercises.preferences.step', { unit })}
          placeholder={editable(defaultStep(exercise, unit))}
          numeric="decimal"
          className="flex-1"
        />
      </View>
      <Text variant="caption" tone="muted">
        {t('exercises.preferences.defaultsHint')}
      </Text>
      <RowGroup>
        <SwitchRow
          title={t('exercises.preferences.suggestions')}
          value={suggestions.value}
          onChange={suggestions.onChange}
        />
      </RowGroup>
    </Sheet>
  );
}
