import type { ReactElement } from 'react';
import type { Tone } from '@/constants/colors';
import { Icon, type Glyph } from './Icon';
import { Spring } from './Motion';
import { Text, type TextVariant } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { box: 'border-primary bg-primary', tone: 'onLight' },
  success: { box: 'border-success bg-success', tone: 'onLight' },
  danger: { box: 'border-danger bg-danger', tone: 'onDark' },
  secondary: { box: 'border-secondary-text/20 bg-page', tone: 'secondary' },
  tinted: { box: 'border-primary/30 bg-primary/10', tone: 'primary' },
  ghost: { box: 'border-transparent', tone: 'muted' },
} satisfies Record<string, { box: string; tone: Tone }>;

const sizes = {
  small: { box: 'px-4 py-1', text: 'label' },
  medium: { box: 'px-5 py-[13px]', text: 'action' },
  large: { box: 'px-6 py-[16px]', text: 'bigAction' },
} satisfies Record<string, { box: string; text: TextVariant }>;

export interface ButtonProps {
  title: string;
  /** For screen readers, where the title alone is unclear. */
  label?: string;
  onPress: () => unknown;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: Glyph;
  disabled?: boolean;
  /** Places the button; it does not restyle it. */
  className?: string;
}

export function Button({
  title,
  label = title,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  disabled,
  className,
}: ButtonProps): ReactElement {
  const { box, tone } = variants[variant];
  return (
    <Spring className={className}>
      {(pressHandlers) => (
        <Touchable
          label={label}
          onPress={onPress}
          disabled={disabled}
          haptic={variant === 'danger' ? 'warning' : 'press'}
          {...pressHandlers}
          className={`flex-row items-center justify-center gap-2 rounded-2xl border-2 ${box} ${sizes[size].box}`}
        >
          {icon && <Icon glyph={icon} tone={tone} size={18} />}
          <Text variant={sizes[size].text} tone={tone} className="shrink text-center">
            {title}
          </Text>
        </Touchable>
      )}
    </Spring>
  );
}
