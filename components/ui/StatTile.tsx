import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
}

/** A heavy number under small capitals. Put two or three in a row. */
export function StatTile({ label, value, detail, tone }: StatTileProps): ReactElement {
  return (
    <View className="flex-1 items-center gap-0.5">
      <Text variant="label" tone="muted" className="text-center">
        {label}
      </Text>
      <Text variant="figure" tone={tone} className="text-center">
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted" className="text-center">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
