import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  FadeInUp,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type { AnimatedBoxProps, FillProps, SpringProps } from '@/src/types/motion';

const SPRING = { damping: 10, stiffness: 300, mass: 1 };

const PULSE = {
  animationName: { from: { opacity: 0.3 }, to: { opacity: 0.6 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Spring({ children, className }: SpringProps): ReactElement {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View className={className}>
      <Animated.View style={style}>
        {children({
          onPressIn: () => scale.set(withSpring(0.96, SPRING)),
          onPressOut: () => scale.set(withSpring(1, SPRING)),
        })}
      </Animated.View>
    </View>
  );
}

export function Fill({ percent, height, color }: FillProps): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : 300;
  return (
    <Animated.View
      style={{
        height,
        width: `${percent}%`,
        borderRadius: height,
        backgroundColor: color,
        transitionProperty: 'width',
        transitionDuration,
      }}
    />
  );
}

export function Pulse({ children }: AnimatedBoxProps): ReactElement {
  return <Animated.View style={useReducedMotion() ? undefined : PULSE}>{children}</Animated.View>;
}

export function DropIn({ children }: AnimatedBoxProps): ReactElement {
  return (
    <Animated.View entering={FadeInUp.duration(200)} pointerEvents="box-none">
      {children}
    </Animated.View>
  );
}
