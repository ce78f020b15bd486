import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { TickMark } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';
import { moveCard, showCard, useStatsLayout } from '@/hooks/stats/use-layout';
import type { PlacedCard } from '@/src/types/stats';

function CardRow({ card, shown, first, last }: PlacedCard & { first: boolean; last: boolean }): ReactElement {
  const { t } = useTranslation();
  const name = t(`stats.cards.${card}`);
  return (
    <View className="flex-row items-center pr-1">
      <Touchable
        role="checkbox"
        aria-checked={shown}
        label={name}
        haptic="select"
        onPress={() => showCard(card, !shown)}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4"
      >
        <TickMark checked={shown} />
        <Text variant="strong" tone={shown ? 'body' : 'muted'} className="flex-1">
          {name}
        </Text>
      </Touchable>
      <IconButton
        icon={ArrowUp}
        label={t('stats.layout.moveUp', { name })}
        disabled={first}
        onPress={() => moveCard(card, -1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('stats.layout.moveDown', { name })}
        disabled={last}
        onPress={() => moveCard(card, 1)}
      />
    </View>
  );
}

export function CardOrder(): ReactElement {
  return (
    <QueryView query={useStatsLayout()}>
      {(layout) => (
        <RowGroup>
          {layout.map((placed, index) => (
            <CardRow key={placed.card} {...placed} first={index === 0} last={index === layout.length - 1} />
          ))}
        </RowGroup>
      )}
    </QueryView>
  );
}
