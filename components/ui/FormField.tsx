import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { translateFieldError } from '@/src/i18n/i18n';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Form extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Form, unknown, Output>;
  name: FieldPathByValue<Form, string>;
}

/** A `TextField` bound to react-hook-form. Numbers stay text until the form's schema reads them. */
export function FormField<Form extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Form, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={translateFieldError(fieldState.error?.message)}
          {...props}
        />
      )}
    />
  );
}
