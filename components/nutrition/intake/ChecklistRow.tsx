import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';
import { logDose, removeEntries, tickDoses, withUndo } from '@/hooks/nutrition/intake/use-intake-day';
import { useIntakeText } from '@/hooks/nutrition/intake/use-intake-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { LocalDate } from '@/src/types/core';
import type { ChecklistItem } from '@/src/types/intake';
import { amountRange, exceedsLimit, totalsIn } from '@/src/utils/nutrition/intake-amounts';
import { DayTotal } from './DayTotal';
import { EntriesSheet } from './EntriesSheet';

/** A scheduled dose has a tick; any other has a plus. The text opens the day's doses. */
export function ChecklistRow({ date, item }: { date: LocalDate; item: ChecklistItem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useIntakeText();
  const [open, setOpen] = useState(false);
  const { plan, due, entries } = item;
  const name = text.name(plan);
  const taken = entries.length > 0;
  const over = exceedsLimit(item);
  const dose = text.amount(plan.dose, plan.unit);
  const when = due
    ? format.time(plan.minute)
    : t(plan.schedule === 'asNeeded' ? 'intake.schedules.asNeeded' : 'intake.notDue');
  const times = entries.flatMap(({ minute }) => (minute === null ? [] : format.time(minute))).join(', ');
  const detail = [...(taken ? [text.total(item), times] : [dose, when]), over && t('intake.overLimit')];
  if (!taken && plan.target !== null) {
    detail.push(t(`intake.${plan.targetKind}Of`, { amount: text.amount(plan.target, plan.unit) }));
  }
  const subtitle = detail.filter(Boolean).join(' · ');
  const log = (amount: number): Promise<boolean> =>
    withUndo(
      logDose(date, plan, amount),
      t('intake.logged', { name, amount: text.amount(amount, plan.unit) }),
    );
  const toggle = (): Promise<unknown> =>
    taken ? removeEntries(entries, name) : tickDoses(date, plan.supplementId);
  return (
    <View className="flex-row items-center pr-1">
      <View className={`w-[4px] self-stretch ${taken ? 'bg-success' : due ? 'bg-primary' : 'bg-border'}`} />
      <Touchable
        label={`${name}, ${subtitle}`}
        haptic="select"
        onPress={() => setOpen(true)}
        className="flex-1 py-2 pl-3"
      >
        <Text
          variant="strong"
          numberOfLines={2}
          style={{ textDecorationLine: taken && due ? 'line-through' : 'none' }}
        >
          {name}
        </Text>
        <Text variant="caption" tone={over ? 'danger' : 'muted'}>
          {subtitle}
        </Text>
      </Touchable>
      {due ? (
        <Tick label={name} checked={taken} onPress={toggle} />
      ) : (
        <IconButton
          round
          icon={Plus}
          label={t('intake.addAmount', { name, amount: dose })}
          onPress={() => log(plan.dose)}
        />
      )}
      {open && (
        <EntriesSheet
          name={name}
          date={date}
          summary={
            <DayTotal
              total={totalsIn(plan.unit, entries)[0].amount}
              unit={plan.unit}
              target={plan.target}
              targetKind={plan.targetKind}
            />
          }
          entries={entries}
          unit={plan.unit}
          range={amountRange(plan.unit)}
          usual={plan.dose}
          onLog={log}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
