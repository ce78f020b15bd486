import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface DetailCardProps {
  title: string;
  /** The main figure, since a screen reader reads the card as one button. */
  spoken: string;
  href: string;
  children: ReactNode;
}

/** A titled card that opens its detail. */
export function DetailCard({ title, spoken, href, children }: DetailCardProps): ReactElement {
  return (
    <Card label={`${title}, ${spoken}`} onPress={() => router.navigate(href)} className="gap-3">
      <View className="flex-row items-center">
        <Text variant="label" tone="muted" className="flex-1">
          {title}
        </Text>
        <Icon glyph={ChevronRight} tone="muted" size={18} />
      </View>
      {children}
    </Card>
  );
}
