import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { usePress, type Haptic } from '@/hooks/ui/use-press';

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'aria-label' | 'accessibilityLabel'
> {
  /** What a screen reader says. */
  label: string;
  /** Return the promise of a save: the control then ignores a double tap. */
  onPress: () => unknown;
  haptic?: Haptic;
}

/** The base of every control: labelled, at least 44 high, and dimmed while pressed. */
export function Touchable({
  label,
  onPress,
  haptic,
  disabled,
  role = 'button',
  className = '',
  ...props
}: TouchableProps): ReactElement {
  const { press, busy } = usePress(onPress, haptic);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled || busy}
      onPress={press}
      className={`min-h-touch active:opacity-70 ${disabled ? 'opacity-60' : ''} ${className}`}
      {...props}
    />
  );
}
