import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<T extends string> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => unknown;
  className?: string;
}

export function Segments<T extends string>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentsProps<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row overflow-hidden rounded-xl border border-border bg-card ${className}`}
    >
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          haptic="select"
          onPress={() => void onChange(option.value)}
          className={`min-w-touch shrink grow items-center justify-center rounded-xl px-2 ${option.value === value ? 'bg-primary' : ''}`}
        >
          <Text
            variant="smallStrong"
            tone={option.value === value ? 'onLight' : 'muted'}
            className="text-center"
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
