import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/ui/use-palette';
import { giveFeedback } from '@/hooks/ui/use-press';
import type { NumberRange } from '@/src/types/core';

interface SliderProps {
  label: string;
  range: NumberRange;
  value: number;
  /** Called on every step of a drag. */
  onChange: (value: number) => void;
  onRelease?: (value: number) => void;
}

export function Slider({ label, range, value, onChange, onRelease }: SliderProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeSlider
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      value={value}
      tapToSeek
      onValueChange={(next) => {
        giveFeedback('slide');
        onChange(next);
      }}
      onSlidingComplete={onRelease}
      minimumTrackTintColor={palette.primary}
      maximumTrackTintColor={palette.fieldBorder}
      thumbTintColor={palette.primary}
      style={{ height: 44, flexGrow: 1 }}
    />
  );
}
