import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Hue } from '@/constants/colors';
import { usePalette } from '@/hooks/ui/use-palette';
import { Fill } from './Motion';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; anything beyond fills the bar. */
  share: number;
  hue?: Hue;
  height?: number;
}

export function ProgressBar({ label, share, hue = 'primary', height = 6 }: ProgressBarProps): ReactElement {
  const percent = Math.min(100, Math.max(0, share * 100 || 0));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="overflow-hidden rounded-full bg-border"
      style={{ height }}
    >
      <Fill percent={percent} height={height} color={usePalette()[hue]} />
    </View>
  );
}
