import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ToggleChip } from '@/components/ui/Chip';
import { TimeField } from '@/components/ui/DateTimeFields';
import { Field } from '@/components/ui/Field';
import { useIntakeText } from '@/hooks/nutrition/intake/use-intake-text';
import { translateFieldError } from '@/src/i18n/i18n';
import { SCHEDULES, type SupplementDetails } from '@/src/types/intake';
import type { SupplementForm } from '@/src/validators/intake';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

export function ScheduleFields({
  control,
}: {
  control: Control<SupplementForm, unknown, SupplementDetails>;
}): ReactElement {
  const { t } = useTranslation();
  const text = useIntakeText();
  const { field: schedule } = useController({ control, name: 'schedule' });
  const { field: minute } = useController({ control, name: 'minute' });
  const { field: weekdays, fieldState } = useController({ control, name: 'weekdays' });
  const toggle = (day: number): void =>
    weekdays.onChange(WEEK.filter((other) => weekdays.value.includes(other) !== (other === day)));
  return (
    <Card className="gap-3">
      <Field
        label={t('intake.form.schedule')}
        hint={schedule.value === 'training' ? t('intake.form.trainingHint') : undefined}
      >
        <View className="flex-row flex-wrap gap-x-2">
          {SCHEDULES.map((value) => (
            <ToggleChip
              key={value}
              text={t(`intake.schedules.${value}`)}
              selected={schedule.value === value}
              onPress={() => schedule.onChange(value)}
            />
          ))}
        </View>
      </Field>
      {schedule.value === 'weekdays' && (
        <Field label={t('intake.schedules.weekdays')} error={translateFieldError(fieldState.error?.message)}>
          <View className="flex-row flex-wrap gap-x-2">
            {WEEK.map((day) => (
              <ToggleChip
                key={day}
                text={text.weekday(day)}
                selected={weekdays.value.includes(day)}
                onPress={() => toggle(day)}
              />
            ))}
          </View>
        </Field>
      )}
      {schedule.value !== 'asNeeded' && (
        <TimeField label={t('intake.form.time')} value={minute.value} onChange={minute.onChange} />
      )}
    </Card>
  );
}
