import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { StatsCardId } from '@/src/types/stats';

interface StatsCardProps {
  card: StatsCardId;
  /** Its detail. */
  href: string;
  /** What a screen reader says after the title. */
  spoken?: string;
  /** Opens the detail, as the title does. */
  figures?: ReactNode;
  /** Has controls of its own, so it lies outside the link. */
  children?: ReactNode;
}

export function StatsCard({ card, href, spoken, figures, children }: StatsCardProps): ReactElement {
  const title = useTranslation().t(`stats.cards.${card}`);
  return (
    <Card flush>
      <Touchable
        label={spoken ? `${title}, ${spoken}` : title}
        haptic="press"
        onPress={() => router.navigate(href)}
        className={`gap-3 p-4 ${children ? 'pb-2' : ''}`}
      >
        <View className="flex-row items-center justify-between">
          <Text variant="label" tone="muted" className="shrink">
            {title}
          </Text>
          <Icon glyph={ChevronRight} tone="muted" size={18} />
        </View>
        {figures}
      </Touchable>
      {children}
    </Card>
  );
}

export function EmptyCard({
  message,
  ...card
}: Pick<StatsCardProps, 'card' | 'href'> & { message: string }): ReactElement {
  return <StatsCard {...card} spoken={message} figures={<Text tone="muted">{message}</Text>} />;
}
