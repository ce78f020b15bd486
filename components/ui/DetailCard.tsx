import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DetailCardProps {
  title: string;
  /** Its detail. */
  href: string;
  /** What a screen reader says after the title. */
  spoken?: string;
  /** Opens the detail, as the title does. */
  children?: ReactNode;
  /** Has controls of its own, so it lies outside the link. */
  controls?: ReactNode;
}

/** A titled card that opens its detail. */
export function DetailCard({ title, href, spoken, children, controls }: DetailCardProps): ReactElement {
  return (
    <Card flush>
      <Touchable
        label={spoken ? `${title}, ${spoken}` : title}
        haptic="press"
        onPress={() => router.navigate(href)}
        className={`gap-3 p-4 ${controls ? 'pb-2' : ''}`}
      >
        <View className="flex-row items-center justify-between">
          <Text variant="label" tone="muted" className="shrink">
            {title}
          </Text>
          <Icon glyph={ChevronRight} tone="muted" size={18} />
        </View>
        {children}
      </Touchable>
      {controls}
    </Card>
  );
}
