// In a browser Reanimated animates on the JavaScript thread, where it would delay the entry being saved. CSS does not.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AnimatedBoxProps, FillProps, SpringProps } from '@/src/types/motion';

export function Spring({ children, className = '' }: SpringProps): ReactElement {
  return <View className={`web-spring ${className}`}>{children({})}</View>;
}

export function Fill({ percent, height, color }: FillProps): ReactElement {
  return (
    <div
      className="web-fill"
      style={{ height, borderRadius: height, background: color, translate: `${percent - 100}%` }}
    />
  );
}

export function Pulse({ children }: AnimatedBoxProps): ReactElement {
  return <div className="web-pulse">{children}</div>;
}

export function DropIn({ children }: AnimatedBoxProps): ReactElement {
  return (
    <View className="web-drop-in" pointerEvents="box-none">
      {children}
    </View>
  );
}
