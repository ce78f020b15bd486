import { useState } from 'react';
import { useFormat } from '@/hooks/ui/use-format';
import { translateMessage } from '@/src/i18n/i18n';
import type { Helping, Quantity } from '@/src/types/diary';
import { countInUnit, GRAM, helpingOf, type Basis } from '@/src/utils/nutrition/helpings';
import { parseNumber } from '@/src/utils/parse-number';
import { clamp } from '@/src/utils/units';
import { countLimits } from '@/src/validators/diary';

const STEP = { grams: 10, other: 0.5 };

export interface AmountInput {
  basis: Basis;
  text: string;
  unit: string;
  /** Null while the text is no valid amount. */
  quantity: Quantity | null;
  helping: Helping | null;
  error?: string;
  dirty: boolean;
  setText(text: string): void;
  setUnit(unit: string): void;
  step(direction: 1 | -1): void;
}

export function useAmount(basis: Basis, start: Quantity): AmountInput {
  const format = useFormat();
  const [edited, setEdited] = useState<{ text: string; unit: string } | null>(null);
  const { text, unit } = edited ?? { text: format.editable(start.count), unit: start.unit };
  // An untouched amount keeps the digits that the field rounds away.
  const parsed = edited ? parseNumber(text, countLimits(unit)) : { value: start.count };
  const quantity = parsed.error || parsed.value === null ? null : { count: parsed.value, unit };
  const show = (count: number, inUnit: string): void =>
    setEdited({ text: format.editable(clamp(count, countLimits(inUnit))), unit: inUnit });
  return {
    basis,
    text,
    unit,
    quantity,
    helping: quantity && helpingOf(basis, quantity),
    error: quantity ? undefined : translateMessage(parsed.error ?? { key: 'validation.required' }),
    dirty: edited !== null,
    setText: (typed) => setEdited({ text: typed, unit }),
    setUnit: (next) => {
      if (next !== unit) show(countInUnit(basis, quantity ?? start, next), next);
    },
    step: (direction) => {
      const count = (quantity?.count ?? 0) + direction * (unit === GRAM ? STEP.grams : STEP.other);
      if (count > 0) show(count, unit);
    },
  };
}
