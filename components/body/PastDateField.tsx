import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { DateField } from '@/components/ui/DateTimeFields';
import { useToday } from '@/hooks/ui/use-now';
import { translateFieldError } from '@/src/i18n/i18n';

interface PastDateFieldProps<Form extends FieldValues, Output> {
  control: Control<Form, unknown, Output>;
  name: FieldPathByValue<Form, string>;
  label: string;
}

export function PastDateField<Form extends FieldValues, Output>({
  control,
  name,
  label,
}: PastDateFieldProps<Form, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      label={label}
      value={field.value}
      onChange={field.onChange}
      latest={useToday()}
      error={translateFieldError(fieldState.error?.message)}
    />
  );
}
