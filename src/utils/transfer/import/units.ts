import { CM_PER_INCH, METRES_PER_MILE, toKg } from '../../units';
import { vocabulary } from './words';

export const unitNamed = vocabulary({
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms, kilogramm',
  lb: 'lb, lbs, pound, pounds',
  km: 'km, kms, kilometer, kilometers, kilometres',
  mi: 'mi, mile, miles',
  m: 'm, meter, meters, metres',
  yd: 'yd, yds, yards',
  ft: 'ft, feet',
  cm: 'cm, centimeters, centimetres',
  in: 'in, inch, inches',
  sec: 's, sec, secs, seconds',
  min: 'min, mins, minutes',
});

export type FileUnit = NonNullable<ReturnType<typeof unitNamed>>;

/** For each kind of amount, what one of a unit is as the app stores it. */
export const STORED_AMOUNTS = {
  weightUnit: { kg: 1, lb: toKg(1, 'lb') },
  distanceUnit: { km: 1000, mi: METRES_PER_MILE, m: 1, yd: 0.9144, ft: 0.3048 },
  girthUnit: { cm: 1, in: CM_PER_INCH },
};

/** Splits "Weight (kg)" or "62.5kg" into what comes before the unit, and the unit. */
export function splitUnit(text: string): [string, FileUnit | undefined] {
  const last = /[a-z]{1,12}(?=[\s.)\]）]{0,2}$)/i.exec(text);
  const unit = last ? unitNamed(last[0]) : undefined;
  return last && unit ? [text.slice(0, last.index).trim(), unit] : [text, undefined];
}
