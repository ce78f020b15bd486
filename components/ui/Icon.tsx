import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { toneTokens, type Tone } from '@/constants/colors';
import { usePalette } from '@/hooks/ui/use-palette';

/** Import one from `lucide-react-native/icons/<name>`. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  bold?: boolean;
}

export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  tone = 'body',
  bold,
}: IconProps): ReactElement {
  return (
    <Drawing size={size} color={usePalette()[toneTokens[tone]]} strokeWidth={bold ? 3 : 2.2} aria-hidden />
  );
});
