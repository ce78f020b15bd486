import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { useIntakeText } from '@/hooks/nutrition/intake/use-intake-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { LocalDate } from '@/src/types/core';
import type { DrinkDay } from '@/src/types/intake';
import { amountRange, DRINKS } from '@/src/utils/nutrition/intake-amounts';
import { DayTotal } from './DayTotal';
import { DrinkSettingsSheet } from './DrinkSettingsSheet';
import { EntriesSheet } from './EntriesSheet';

interface DrinkSheetProps {
  date: LocalDate;
  drink: DrinkDay;
  onLog: (amount: number) => Promise<boolean>;
  onClose: () => void;
}

export function DrinkSheet({ date, drink, onLog, onClose }: DrinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useIntakeText();
  const [adjusting, setAdjusting] = useState(false);
  const { kind } = drink;
  const { unit, targetKind } = DRINKS[kind];
  const name = t(`intake.${kind}`);
  const quickAdd = (
    <View className="flex-row gap-2">
      {drink.quickAmounts.map((amount) => (
        <Button
          key={amount}
          title={format.signed(amount)}
          label={t('intake.addAmount', { name, amount: text.amount(amount, unit) })}
          variant="tinted"
          onPress={() => onLog(amount)}
          className="grow"
        />
      ))}
    </View>
  );
  return (
    <EntriesSheet
      name={name}
      date={date}
      summary={
        <DayTotal total={Math.round(drink.total)} unit={unit} target={drink.target} targetKind={targetKind} />
      }
      quickAdd={quickAdd}
      entries={drink.entries}
      foods={drink.foods}
      unit={unit}
      range={amountRange(unit, kind)}
      onLog={onLog}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow icon={Target} title={t(`intake.drinkSettings.${kind}`)} onPress={() => setAdjusting(true)} />
      </RowGroup>
      {adjusting && <DrinkSettingsSheet kind={kind} onClose={() => setAdjusting(false)} />}
    </EntriesSheet>
  );
}
