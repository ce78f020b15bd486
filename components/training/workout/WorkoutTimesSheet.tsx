import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DateField, TimeField } from '@/components/ui/DateTimeFields';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import { currentTime } from '@/hooks/ui/use-now';
import { translateFieldError } from '@/src/i18n/i18n';
import type { Instant } from '@/src/types/core';
import type { Workout } from '@/src/types/training';
import { instantOf, localDateOf, minuteOfDay } from '@/src/utils/local-day';
import { retimed } from '@/src/utils/training/workout-edits';
import { workoutTimesSchema } from '@/src/validators/workout';

interface MomentFieldsProps {
  labels: [date: string, time: string];
  value: Instant;
  utcOffsetMin: number;
  onChange: (value: Instant) => void;
  error?: string;
}

/** Wall-clock time where the workout took place, wherever the phone is now. */
function MomentFields({ labels, value, utcOffsetMin, onChange, error }: MomentFieldsProps): ReactElement {
  const [date, minute] = [localDateOf(value, utcOffsetMin), minuteOfDay(value, utcOffsetMin)];
  return (
    <View className="flex-row gap-3">
      <DateField
        label={labels[0]}
        value={date}
        error={translateFieldError(error)}
        onChange={(day) => onChange(instantOf(day, minute, utcOffsetMin))}
        className="flex-[5]"
      />
      <TimeField
        label={labels[1]}
        value={minute}
        onChange={(time) => onChange(instantOf(date, time, utcOffsetMin))}
        className="flex-[4]"
      />
    </View>
  );
}

export type WorkoutTimes = Pick<Workout, 'name' | 'startedAt' | 'endedAt' | 'utcOffsetMin'>;

interface WorkoutTimesSheetProps {
  editor: WorkoutEditor;
  workout: WorkoutTimes;
  onClose: () => void;
}

export function WorkoutTimesSheet({ editor, workout, onClose }: WorkoutTimesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(workoutTimesSchema(currentTime)),
    defaultValues: { name: workout.name ?? '', startedAt: workout.startedAt, endedAt: workout.endedAt },
  });
  const save = handleSubmit(async ({ name, startedAt, endedAt }) => {
    if (await editor.change((current) => ({ ...retimed(current, startedAt, endedAt), name }))) onClose();
  });
  // Another day takes the end along; another time only changes the duration.
  const moveStart = (moved: Instant): void => {
    const { startedAt, endedAt } = getValues();
    const otherDay =
      localDateOf(moved, workout.utcOffsetMin) !== localDateOf(startedAt, workout.utcOffsetMin);
    if (endedAt !== null && otherDay) setValue('endedAt', endedAt + moved - startedAt);
    setValue('startedAt', moved, { shouldDirty: true });
  };
  return (
    <Sheet
      title={t('workout.times.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button title={t('common.save')} onPress={save} />}
    >
      <FormField control={control} name="name" label={t('common.name')} placeholder={t('workout.untitled')} />
      <Controller
        control={control}
        name="startedAt"
        render={({ field, fieldState }) => (
          <MomentFields
            labels={[t('workout.times.startDate'), t('workout.times.start')]}
            value={field.value}
            utcOffsetMin={workout.utcOffsetMin}
            onChange={moveStart}
            error={fieldState.error?.message}
          />
        )}
      />
      {workout.endedAt !== null && (
        <Controller
          control={control}
          name="endedAt"
          render={({ field, fieldState }) => (
            <MomentFields
              labels={[t('workout.times.endDate'), t('workout.times.end')]}
              value={field.value!}
              utcOffsetMin={workout.utcOffsetMin}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
    </Sheet>
  );
}
