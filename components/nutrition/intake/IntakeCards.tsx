import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { useIntakeDay } from '@/hooks/nutrition/intake/use-intake-day';
import type { LocalDate } from '@/src/types/core';
import type { IntakeDay } from '@/src/types/intake';
import { DrinkTile } from './DrinkTile';
import { SupplementChecklist } from './SupplementChecklist';

const DayCard = memo(function DayCard({ day }: { day: IntakeDay }): ReactElement {
  return (
    <Card flush>
      <View className="flex-row">
        <DrinkTile date={day.date} drink={day.water} />
        <View className="w-px bg-border" />
        <DrinkTile date={day.date} drink={day.caffeine} />
      </View>
      <Divider />
      <SupplementChecklist date={day.date} items={day.checklist} />
    </Card>
  );
});

/** Water, caffeine and the supplement checklist of one day. */
export const IntakeCards = memo(function IntakeCards({ date }: { date: LocalDate }): ReactElement {
  return (
    <QueryView query={useIntakeDay(date)}>
      {(day) => (
        // The previous day stays on screen while the next one loads, and takes no taps meanwhile.
        <View pointerEvents={day.date === date ? 'auto' : 'none'}>
          <DayCard day={day} />
        </View>
      )}
    </QueryView>
  );
});
