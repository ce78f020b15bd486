import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';

const looks = {
  plain: 'border-border bg-card',
  primary: 'border-primary/30 bg-primary/10',
  accent: 'border-accent bg-accent/10',
};

const SHADOW = { boxShadow: '0 2px 3px rgba(0, 0, 0, 0.08)' };

type CardProps = {
  children: ReactNode;
  look?: keyof typeof looks;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  className?: string;
  testID?: string;
} & ({ onPress?: undefined; label?: undefined } | { onPress: () => unknown; label: string });

export function Card({
  look = 'plain',
  flush,
  className = '',
  onPress,
  label,
  ...props
}: CardProps): ReactElement {
  const box = {
    className: `rounded-2xl border ${looks[look]} ${flush ? 'overflow-hidden' : 'p-4'} ${className}`,
    style: look === 'plain' ? SHADOW : undefined,
    ...props,
  };
  return onPress ? <Touchable label={label} onPress={onPress} haptic="press" {...box} /> : <View {...box} />;
}
