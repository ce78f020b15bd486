import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface FigureLineProps {
  name: string;
  detail: string;
  figure: string;
}

export function FigureLine({ name, detail, figure }: FigureLineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="smallStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
      <Text variant="heading" tabular>
        {figure}
      </Text>
    </View>
  );
}
