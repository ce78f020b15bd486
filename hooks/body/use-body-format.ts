import { useTranslation } from 'react-i18next';
import { useSettings } from '@/hooks/settings/use-settings';
import { useFormat } from '@/hooks/ui/use-format';
import type { Goal } from '@/src/types/body';
import type { LocalDate, WeightUnit } from '@/src/types/core';
import { fromKg } from '@/src/utils/units';

interface BodyFormat {
  unit: WeightUnit;
  /** As it was entered. */
  weight(kg: number): string;
  /** To one decimal, for what is computed. */
  trend(kg: number): string;
  change(kg: number, decimals?: number): string;
  rate(kgPerWeek: number): string;
  goal(goal: Goal): string;
  kcal(kcal: number): string;
  span(from: LocalDate, to: LocalDate): string;
}

export function useBodyFormat(): BodyFormat {
  const { t } = useTranslation();
  const format = useFormat();
  const { units: unit } = useSettings();
  const weight = (kg: number): string => format.weight(kg, unit);
  const change = (kg: number, decimals = 1): string =>
    `${format.signed(fromKg(kg, unit), decimals)}\u00a0${unit}`;
  return {
    unit,
    weight,
    change,
    trend: (kg) => format.weight(kg, unit, 1),
    rate: (kgPerWeek) => t('bodyweight.rate', { change: change(kgPerWeek, 2) }),
    goal: ({ kind, kgPerWeek }) =>
      t(`bodyweight.goal.summary.${kind}`, { rate: weight(Math.abs(kgPerWeek)) }),
    kcal: (kcal) => `${format.number(kcal)}\u00a0kcal`,
    span: (from, to) =>
      t('bodyweight.phase.span', {
        from: format.date(from, 'dayMonthYear'),
        to: format.date(to, 'dayMonthYear'),
      }),
  };
}
