import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The round mark alone, for a row that is pressable as a whole. */
export function TickMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <View
      className={`h-[28px] w-[28px] items-center justify-center rounded-full border-2 ${checked ? 'border-success bg-success' : 'border-field-border'}`}
    >
      {checked && <Icon glyph={Check} tone="onLight" size={16} bold />}
    </View>
  );
}

export function Tick({
  checked,
  ...props
}: {
  checked: boolean;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      haptic="select"
      className="w-touch items-center justify-center"
      {...props}
    >
      <TickMark checked={checked} />
    </Touchable>
  );
}
