import type { ReactElement } from 'react';
import type { Tone } from '@/constants/colors';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  title: string;
  label?: string;
  onPress: () => unknown;
  tone?: Tone;
  icon?: Glyph;
  disabled?: boolean;
  className?: string;
}

/** A link in small capitals, for headers, section labels and card footers. */
export function TextButton({
  title,
  label = title,
  tone = 'primary',
  icon,
  className = '',
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      haptic="select"
      className={`min-w-touch flex-row items-center justify-center gap-1.5 px-2 ${className}`}
      {...props}
    >
      {icon && <Icon glyph={icon} tone={tone} size={16} bold />}
      <Text variant="label" tone={tone} className="shrink">
        {title}
      </Text>
    </Touchable>
  );
}
