import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/ui/use-palette';
import { Field } from './Field';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** Picks the keypad, and selects the old number on focus so that typing replaces it. */
  numeric?: 'decimal' | 'whole';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  numeric,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const border = error ? 'border-danger' : focused ? 'border-primary' : 'border-field-border';
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <TextInput
        aria-label={label}
        inputMode={numeric && (numeric === 'whole' ? 'numeric' : 'decimal')}
        selectTextOnFocus={numeric !== undefined}
        placeholderTextColor={usePalette().muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`rounded-xl border-2 bg-card px-3.5 py-2 font-regular text-[16px] text-body web:outline-none ${border} ${props.multiline ? 'min-h-[88px]' : 'min-h-touch'}`}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
    </Field>
  );
}
