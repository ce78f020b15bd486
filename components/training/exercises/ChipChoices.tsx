import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ToggleChip } from '@/components/ui/Chip';

interface ChipChoicesProps<T extends string> {
  label: string;
  values: readonly T[];
  selected: readonly (string | null)[];
  nameOf: (value: T) => string;
  onPress: (value: T) => void;
}

export function ChipChoices<T extends string>({
  label,
  values,
  selected,
  nameOf,
  onPress,
}: ChipChoicesProps<T>): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-1.5">
      {values.map((value) => (
        <ToggleChip
          key={value}
          text={nameOf(value)}
          selected={selected.includes(value)}
          onPress={() => onPress(value)}
        />
      ))}
    </View>
  );
}
