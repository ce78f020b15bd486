import * as Haptics from 'expo-haptics';

const effects = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  slide: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  select: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export type HapticEffect = keyof typeof effects;

/** Feedback is a nicety: a device that cannot give it is no error. */
export function vibrate(effect: HapticEffect): void {
  effects[effect]().catch(() => undefined);
}
