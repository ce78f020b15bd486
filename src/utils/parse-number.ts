import type { Message, NumberRange } from '@/src/types/core';

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([+-]?[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Every value the text can mean, with either decimal mark: none when it is not a number, and two when its
 * one mark may also group thousands ("2,500" is 2.5 or 2500, in that order).
 */
export function numberReadings(text: string): number[] {
  const tidy = text.trim().replace(/\s/g, ' ').replace('’', "'").replace('−', '-');
  const readings = PLAIN.test(tidy) ? [Number(tidy.replace(',', '.'))] : [];
  const grouped = GROUPED.exec(tidy);
  if (grouped) readings.push(Number(`${grouped[1]!.replace(/[.,' ]/g, '')}.${grouped[3] ?? ''}`));
  return readings;
}

export type NumberResult = { value: number | null; error?: undefined } | { error: Message };

function faultOf(value: number, { min, max, step }: NumberRange): Message | null {
  if (value < min || value > max) return { key: 'validation.range', values: { min, max } };
  if (step === undefined || Math.abs(value / step - Math.round(value / step)) < 1e-9) return null;
  return step === 1 ? { key: 'validation.wholeNumber' } : { key: 'validation.step', values: { step } };
}

/** Reads a typed number. Empty text is null, never zero. */
export function parseNumber(text: string, range: NumberRange): NumberResult {
  if (text.trim() === '') return { value: null };
  const readings = numberReadings(text);
  const [value, other] = readings.filter((reading) => faultOf(reading, range) === null);
  if (value === undefined) {
    const [first] = readings;
    return { error: (first !== undefined && faultOf(first, range)) || { key: 'validation.notANumber' } };
  }
  if (other !== undefined) {
    return { error: { key: 'validation.ambiguousNumber', values: { small: value, large: String(other) } } };
  }
  return { value };
}
