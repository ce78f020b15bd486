import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Hue } from '@/constants/colors';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const tints: Record<Hue, string> = {
  primary: 'bg-primary/10',
  secondary: 'bg-secondary/10',
  success: 'bg-success/10',
  accent: 'bg-accent/10',
  danger: 'bg-danger/10',
};

export function Chip({
  text,
  hue = 'secondary',
  icon,
}: {
  text: string;
  hue?: Hue;
  icon?: Glyph;
}): ReactElement {
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-lg px-2 py-1 ${tints[hue]}`}>
      {icon && <Icon glyph={icon} tone={hue} size={13} />}
      <Text variant="captionStrong" tone={hue} numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface ToggleChipProps {
  text: string;
  label?: string;
  selected: boolean;
  onPress: () => unknown;
}

/** A filter or option that is on or off. */
export function ToggleChip({ text, label = text, selected, onPress }: ToggleChipProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      label={label}
      onPress={onPress}
      haptic="select"
      className="min-w-touch justify-center"
    >
      <View
        className={`items-center rounded-full border px-3.5 py-2 ${selected ? 'border-primary bg-primary' : 'border-border bg-card'}`}
      >
        <Text variant="smallStrong" tone={selected ? 'onLight' : 'body'}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}
