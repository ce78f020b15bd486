import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/use-format';
import type { Amount } from '@/src/types/diary';
import { GRAM, isWeight, quantityOf, SERVING } from '@/src/utils/nutrition/helpings';
import { unitOf, type NutrientKey, type Total } from '@/src/utils/nutrition/nutrient-sums';

interface DiaryText {
  /** "80 g", "2 servings" or "2 × large (100 g)"; empty for a quick add. */
  amount(amount: Amount): string;
  /** A unit's name. Common words of household portions are translated. */
  unit(unit: string): string;
  kcal(value: number | null): string;
  /** With its unit, and marked where it is only a lower bound. */
  total(key: NutrientKey, total: Total): string;
}

export function useDiaryText(): DiaryText {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    const unitName = (unit: string): string => {
      if (isWeight(unit)) return unit;
      const words = new Map(Object.entries(t('diary.portions', { returnObjects: true })));
      return unit
        .split(', ')
        .map((word) => words.get(word) ?? word)
        .join(', ');
    };
    return {
      unit: unitName,
      amount(amount) {
        const quantity = quantityOf(amount);
        if (!quantity) return '';
        const { count, unit } = quantity;
        const number = format.number(count, unit === GRAM ? 1 : 2);
        if (isWeight(unit)) return `${number} ${unit}`;
        const counted =
          unit === SERVING
            ? t('diary.amount.servings', { count, amount: number })
            : `${number} × ${unitName(unit)}`;
        return amount.grams === null ? counted : `${counted} (${format.number(amount.grams)} g)`;
      },
      kcal: (value) => (value === null ? t('diary.kcalUnknown') : `${format.number(value)} kcal`),
      total(key, { value, missing }) {
        if (value === null) return t('diary.unknown');
        return `${missing > 0 ? '≥ ' : ''}${format.number(value, key !== 'kcal' && value < 10 ? 1 : 0)} ${unitOf(key)}`;
      },
    };
  }, [t, format]);
}
