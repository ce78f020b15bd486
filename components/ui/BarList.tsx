import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface Bar {
  label: string;
  value: number;
  /** The value as shown. */
  text: string;
}

/** Horizontal bars, scaled to the longest, with a label at each end. */
export function BarList({ bars }: { bars: readonly Bar[] }): ReactElement {
  const longest = Math.max(...bars.map(({ value }) => value)) || 1;
  return (
    <View className="gap-2">
      {bars.map(({ label, value, text }) => (
        <View key={label} accessible className="flex-row items-center gap-2">
          <Text variant="caption" tone="muted" className="w-[28%]">
            {label}
          </Text>
          <View className="flex-1">
            <View
              className="h-[16px] rounded-md bg-primary/70"
              style={{ width: `${(value / longest) * 100}%` }}
            />
          </View>
          <Text variant="captionStrong" tabular className="w-[22%] text-right">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
