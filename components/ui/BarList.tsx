import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from './Text';

export interface Bar {
  label: string;
  value: number;
  /** The value as shown. */
  text: string;
}

const CHARACTER_WIDTH = 9;

/** Horizontal bars, scaled to the longest, with a label at each end. */
export function BarList({ bars }: { bars: readonly Bar[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const longest = Math.max(...bars.map(({ value }) => value)) || 1;
  // One width for every value, so that the bars share a scale.
  const valueWidth = Math.max(...bars.map(({ text }) => text.length), 0) * CHARACTER_WIDTH * fontScale;
  return (
    <View className="gap-2">
      {bars.map(({ label, value, text }) => (
        <View key={label} accessible className="flex-row items-center gap-2">
          <Text variant="caption" tone="muted" className="w-[32%]">
            {label}
          </Text>
          <View className="flex-1">
            <View
              className="h-[16px] rounded-md bg-primary/70"
              style={{ width: `${(value / longest) * 100}%` }}
            />
          </View>
          <Text
            variant="captionStrong"
            tabular
            className="max-w-[40%] text-right"
            style={{ width: valueWidth }}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
