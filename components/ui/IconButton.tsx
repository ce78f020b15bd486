import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  /** On a round terracotta tint. */
  round?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  round,
  tone = round ? 'primary' : 'muted',
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable haptic="select" className="w-touch items-center justify-center" {...props}>
      {round ? <IconBadge icon={icon} tone={tone} /> : <Icon glyph={icon} tone={tone} size={22} />}
    </Touchable>
  );
}

/** The round tinted icon, for use inside something that is already pressable. */
export function IconBadge({ icon, tone = 'primary' }: { icon: Glyph; tone?: Tone }): ReactElement {
  return (
    <View className="h-[36px] w-[36px] items-center justify-center rounded-full bg-primary/10">
      <Icon glyph={icon} tone={tone} />
    </View>
  );
}
