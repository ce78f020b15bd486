import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/use-format';
import type { ChecklistItem, IntakeUnit, SupplementPlan } from '@/src/types/intake';
import { addDays } from '@/src/utils/local-day';
import { totalsIn } from '@/src/utils/nutrition/intake-amounts';
import { builtInOf } from '@/src/utils/nutrition/supplement-schedule';

export interface IntakeText {
  name(plan: Pick<SupplementPlan, 'supplementId' | 'name'>): string;
  unit(unit: IntakeUnit): string;
  /** For a label in capitals, where "µg" would look like "MG". */
  labelUnit(unit: IntakeUnit): string;
  /** "5 g" */
  amount(amount: number, unit: IntakeUnit): string;
  /** "3 / 5 g", or "3 g" without a target. */
  progress(total: number, target: number | null, unit: IntakeUnit): string;
  /** What was taken of a supplement, against its goal or limit. */
  total(item: ChecklistItem): string;
  weekday(weekday: number): string;
  schedule(plan: SupplementPlan): string;
  /** "5 g · 8:00 · Daily" */
  summary(plan: SupplementPlan): string;
}

const A_MONDAY = '2024-01-01';

export function useIntakeText(): IntakeText {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    const unitFor = (unit: IntakeUnit, count: number): string =>
      unit === 'capsule' ? t('intake.capsule', { count }) : t(`intake.units.${unit}`);
    const text: IntakeText = {
      name: ({ supplementId, name }) => name ?? t(`intake.${builtInOf(supplementId) ?? 'supplements'}`),
      unit: (unit) => unitFor(unit, 2),
      labelUnit: (unit) => (unit === 'ug' ? t('intake.micrograms') : text.unit(unit)),
      amount: (amount, unit) => `${format.number(amount, 2)}\u00a0${unitFor(unit, amount)}`,
      progress: (total, target, unit) =>
        target === null
          ? text.amount(total, unit)
          : `${format.number(total, 2)}\u00a0/\u00a0${text.amount(target, unit)}`,
      total: ({ plan, entries }) =>
        totalsIn(plan.unit, entries)
          .map(({ amount, unit }) => text.progress(amount, unit === plan.unit ? plan.target : null, unit))
          .join(' + '),
      weekday: (weekday) => format.date(addDays(A_MONDAY, weekday), 'weekday'),
      schedule: ({ schedule, weekdays }) =>
        schedule === 'weekdays' ? weekdays.map(text.weekday).join(', ') : t(`intake.schedules.${schedule}`),
      summary: (plan) =>
        [
          text.amount(plan.dose, plan.unit),
          plan.schedule !== 'asNeeded' && format.time(plan.minute),
          text.schedule(plan),
        ]
          .filter(Boolean)
          .join(' · '),
    };
    return text;
  }, [t, format]);
}
