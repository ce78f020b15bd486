import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '@/constants/colors';

const variants = {
  caption: 'font-regular text-xs',
  small: 'font-regular text-sm',
  body: 'font-regular text-base',
  captionStrong: 'font-bold text-xs',
  smallStrong: 'font-semibold text-sm',
  strong: 'font-bold text-base',
  heading: 'font-bold text-lg',
  title: 'font-black text-xl',
  figure: 'font-black text-2xl',
  hero: 'font-black text-4xl',
  giant: 'font-black text-7xl',
  /** Small, widely spaced capitals. */
  label: 'font-bold text-xs uppercase tracking-[1px]',
  action: 'font-bold text-sm uppercase tracking-[0.7px]',
  bigAction: 'font-bold text-lg uppercase tracking-[1.5px]',
};

const tones: Record<Tone, string> = {
  body: 'text-body',
  muted: 'text-muted',
  primary: 'text-primary-text',
  secondary: 'text-secondary-text',
  success: 'text-success-text',
  accent: 'text-accent-text',
  danger: 'text-danger-text',
  onLight: 'text-on-light',
  onDark: 'text-on-dark',
  onHeader: 'text-on-header',
};

export type TextVariant = keyof typeof variants;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Equal-width digits, for numbers that change in place or line up. */
  tabular?: boolean;
}

const TABULAR = { fontVariant: ['tabular-nums' as const] };

/** Size, weight and colour come from `variant` and `tone`; `className` is for layout. */
export function Text({
  variant = 'body',
  tone = 'body',
  tabular,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${variants[variant]} ${tones[tone]} ${className}`}
      style={tabular ? [TABULAR, style] : style}
      {...props}
    />
  );
}
