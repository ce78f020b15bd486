import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  /** What to do next, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-6">
      <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-primary/10">
        <Icon glyph={icon} tone="primary" size={34} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="gap-3 self-stretch pt-2">{children}</View> : null}
    </View>
  );
}
