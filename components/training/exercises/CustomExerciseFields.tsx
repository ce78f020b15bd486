import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { RowGroup, SwitchRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { MUSCLE_GROUPS, muscleGroupOf, muscleGroupsOf, type MuscleGroup } from '@/constants/muscles';
import { useMuscleName } from '@/hooks/training/use-muscle-name';
import { translateFieldError } from '@/src/i18n/i18n';
import type { ExerciseFacts } from '@/src/types/exercise-catalog';
import { EQUIPMENT_KINDS, TRACKING_KINDS } from '@/src/types/training';
import { canLiftWholeBody, type CustomExerciseForm } from '@/src/validators/exercise';
import { ChipChoices } from './ChipChoices';

interface FieldsProps {
  control: Control<CustomExerciseForm, unknown, ExerciseFacts>;
  trackingLocked?: boolean;
}

function MusclesField({ control, rank }: FieldsProps & { rank: 'primary' | 'secondary' }): ReactElement {
  const { t } = useTranslation();
  const muscleName = useMuscleName();
  const { field, fieldState } = useController({ control, name: `${rank}Muscles` });
  const label = t(`exercises.form.${rank}`);
  const groups = muscleGroupsOf(field.value);
  // A received exercise may name single muscles. They stay until their group is unticked.
  const toggle = (group: MuscleGroup): void =>
    field.onChange(
      groups.includes(group)
        ? field.value.filter((id) => muscleGroupOf(id) !== group)
        : [...field.value, group],
    );
  return (
    <Field label={label} error={translateFieldError(fieldState.error?.message)}>
      <ChipChoices
        label={label}
        values={MUSCLE_GROUPS}
        selected={groups}
        nameOf={muscleName}
        onPress={toggle}
      />
    </Field>
  );
}

function TrackingField({ control, trackingLocked }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const tracking = useController({ control, name: 'tracking' }).field;
  const wholeBody = useController({ control, name: 'liftsWholeBody' }).field;
  const label = t('exercises.form.tracking');
  return (
    <Field label={label} hint={trackingLocked ? t('exercises.form.trackingLocked') : undefined}>
      {trackingLocked ? (
        <Text variant="strong">{t(`exercises.tracking.${tracking.value}`)}</Text>
      ) : (
        <ChipChoices
          label={label}
          values={TRACKING_KINDS}
          selected={[tracking.value]}
          nameOf={(kind) => t(`exercises.tracking.${kind}`)}
          onPress={tracking.onChange}
        />
      )}
      {canLiftWholeBody(tracking.value) && (
        <RowGroup>
          <SwitchRow
            title={t('exercises.form.wholeBody')}
            subtitle={t('exercises.form.wholeBodyHint')}
            value={wholeBody.value}
            onChange={wholeBody.onChange}
            disabled={trackingLocked}
          />
        </RowGroup>
      )}
    </Field>
  );
}

export function CustomExerciseFields({ control, trackingLocked }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const equipment = useController({ control, name: 'equipment' }).field;
  return (
    <>
      <FormField control={control} name="name" label={t('common.name')} autoCapitalize="words" />
      <MusclesField control={control} rank="primary" />
      <Field label={t('exercises.form.equipment')}>
        <ChipChoices
          label={t('exercises.form.equipment')}
          values={EQUIPMENT_KINDS}
          selected={[equipment.value]}
          nameOf={(kind) => t(`exercises.equipment.${kind}`)}
          onPress={equipment.onChange}
        />
      </Field>
      <TrackingField control={control} trackingLocked={trackingLocked} />
      <MusclesField control={control} rank="secondary" />
    </>
  );
}
