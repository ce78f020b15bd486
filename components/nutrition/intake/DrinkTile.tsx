import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { logDrink, withUndo } from '@/hooks/nutrition/intake/use-intake-day';
import { useIntakeText } from '@/hooks/nutrition/intake/use-intake-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { LocalDate } from '@/src/types/core';
import type { DrinkDay } from '@/src/types/intake';
import { DRINKS, isOverLimit } from '@/src/utils/nutrition/intake-amounts';
import { DrinkSheet } from './DrinkSheet';

export function DrinkTile({ date, drink }: { date: LocalDate; drink: DrinkDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useIntakeText();
  const [open, setOpen] = useState(false);
  const { kind, target } = drink;
  const { unit, targetKind } = DRINKS[kind];
  const name = t(`intake.${kind}`);
  const total = Math.round(drink.total);
  const usual = drink.quickAmounts[0]!;
  const over = isOverLimit(total, target, targetKind);
  const log = (amount: number): Promise<boolean> =>
    withUndo(logDrink(date, kind, amount), t('intake.logged', { name, amount: text.amount(amount, unit) }));
  return (
    <View className="flex-1 py-1.5">
      <View className="flex-row">
        <Touchable
          label={[name, text.progress(total, target, unit), over && t('intake.overLimit')]
            .filter(Boolean)
            .join(', ')}
          haptic="select"
          onPress={() => setOpen(true)}
          className="flex-1 justify-center pl-4"
        >
          <View className="flex-row flex-wrap items-baseline gap-x-1">
            <Text variant="label" tone={over ? 'danger' : 'muted'}>
              {name}
            </Text>
            <Text variant="caption" tone="muted">
              {text.unit(unit)}
            </Text>
          </View>
          <Text variant="strong" tone={over ? 'danger' : 'body'}>
            {format.number(total)}
            <Text variant="caption" tone={over ? 'danger' : 'muted'}>
              {target !== null && ` ${over ? '>' : '/'} ${format.number(target)}`}
            </Text>
          </Text>
        </Touchable>
        <Touchable
          label={t('intake.addAmount', { name, amount: text.amount(usual, unit) })}
          haptic="press"
          onPress={() => log(usual)}
          className="min-w-touch items-center justify-center pr-2"
        >
          <View className="min-w-[40px] items-center rounded-full bg-primary/10 px-1.5 py-1">
            <Text variant="captionStrong" tone="primary">
              {format.signed(usual)}
            </Text>
          </View>
        </Touchable>
      </View>
      {target !== null && (
        <View className="pb-1 pl-4 pr-2">
          <ProgressBar
            label={name}
            share={total / target}
            hue={over ? 'danger' : kind === 'water' ? 'secondary' : 'primary'}
            height={4}
          />
        </View>
      )}
      {open && <DrinkSheet date={date} drink={drink} onLog={log} onClose={() => setOpen(false)} />}
    </View>
  );
}
