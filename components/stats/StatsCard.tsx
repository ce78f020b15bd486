import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailCard, type DetailCardProps } from '@/components/ui/DetailCard';
import { Text } from '@/components/ui/Text';
import type { StatsCardId } from '@/src/types/stats';

interface StatsCardProps extends Pick<DetailCardProps, 'href' | 'spoken'> {
  card: StatsCardId;
  figures?: ReactNode;
  children?: ReactNode;
}

export function StatsCard({ card, figures, children, ...link }: StatsCardProps): ReactElement {
  return (
    <DetailCard title={useTranslation().t(`stats.cards.${card}`)} controls={children} {...link}>
      {figures}
    </DetailCard>
  );
}

export function EmptyCard({
  message,
  ...card
}: Pick<StatsCardProps, 'card' | 'href'> & { message: string }): ReactElement {
  return <StatsCard {...card} spoken={message} figures={<Text tone="muted">{message}</Text>} />;
}
