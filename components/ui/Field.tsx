import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
  children: ReactNode;
}

export function FieldError({ text }: { text: string }): ReactElement {
  return (
    <Text role="alert" variant="caption" tone="danger">
      {text}
    </Text>
  );
}

/** A control with its label above and its error or hint below. */
export function Field({ label, error, hint, className = '', children }: FieldProps): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <FieldError text={error} />
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
