import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/ui/use-format';
import type { LocalDate } from '@/src/types/core';
import { instantOf, localDateOf, minuteOfDay } from '@/src/utils/local-day';
import { Field } from './Field';
import { MomentInput } from './MomentInput';

interface PickerFieldProps<T> {
  label: string;
  value: T;
  onChange: (value: T) => void;
  error?: string;
  className?: string;
}

/** Noon exists on every day, whatever the clocks do. */
const noonOf = (date: LocalDate): Date => new Date(instantOf(date, 12 * 60));

/** A day on which no zone changes its clocks, so that every time exists. */
const PLAIN_DAY = '2020-01-15';

export function DateField({
  value,
  onChange,
  latest,
  ...field
}: PickerFieldProps<LocalDate> & { latest?: LocalDate }): ReactElement {
  return (
    <Field {...field}>
      <MomentInput
        label={field.label}
        mode="date"
        value={noonOf(value)}
        shown={useFormat().date(value, 'dayMonthYear')}
        latest={latest === undefined ? undefined : noonOf(latest)}
        onChange={(picked) => onChange(localDateOf(picked.getTime()))}
      />
    </Field>
  );
}

/** Its value is minutes since midnight. */
export function TimeField({ value, onChange, ...field }: PickerFieldProps<number>): ReactElement {
  return (
    <Field {...field}>
      <MomentInput
        label={field.label}
        mode="time"
        value={new Date(instantOf(PLAIN_DAY, value))}
        shown={useFormat().time(value)}
        onChange={(picked) => onChange(minuteOfDay(picked.getTime()))}
      />
    </Field>
  );
}
