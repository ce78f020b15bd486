import type { Instant } from '@/src/types/core';
import type { Answers, Moment } from '@/src/types/imports';
import { instantOf, isLocalDate, localDateOf, MINUTE_MS, utcOffsetAt, DAY_MS } from '../../local-day';
import { plainWords, vocabulary } from './words';

type DayOrder = NonNullable<Answers['dayOrder']>;

/** Hevy writes months in the app's language. */
const monthNamed = vocabulary({
  '1': 'jan, january, januar, jän, janv, janvier, ene, gen, oca, sty, янв',
  '2': 'feb, february, februar, fev, févr, février, şub, lut, фев, февр',
  '3': 'mar, march, märz, mrz, mars, mrt, мар, марта',
  '4': 'apr, april, abr, avr, avril, nis, kwi, апр',
  '5': 'may, mai, mag, mei, maj, май, мая',
  '6': 'jun, june, juni, juin, giu, haz, cze, июн, июня',
  '7': 'jul, july, juli, juil, juillet, lug, tem, lip, июл, июля',
  '8': 'aug, august, ago, août, ağu, sie, авг',
  '9': 'sep, sept, september, septembre, set, eyl, wrz, сен, сент',
  '10': 'oct, october, okt, oktober, octobre, out, ott, eki, paź, окт',
  '11': 'nov, november, novembre, kas, lis, ноя, нояб',
  '12': 'dec, december, dez, dezember, décembre, dic, ara, gru, дек',
});

const FILLER = /^(de|at|a|um|om|uhr|г|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)$/;
const TIME =
  /(?:^|[\sT,])(\d{1,2}):(\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:([ap])\.?\s?m\.?)?\s*(z|utc|[+-]\d\d:?\d\d)?(?:\s*uhr)?$/i;
const EITHER_ORDER = /^(\d{1,2})[/-](\d{1,2})[/-]\d{2}/;
const LONGEST_DATE = 60;
const NOON_SEC = 12 * 3600;
const SERIAL_DAY = /^\d{5}([.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;

/** A spreadsheet saves a date cell that lost its format as the days since 1900, with the time as a fraction. */
function serialAsText(serial: string): string {
  const seconds = Math.round(((Number(serial.replace(',', '.')) - SERIAL_OF_1970) * DAY_MS) / 1000);
  return new Date(seconds * 1000).toISOString().slice(0, /\D/.test(serial) ? 19 : 10);
}

/** Year, month and day as written; null where the text has another shape. */
function dayParts(text: string, order: DayOrder): string[] | null {
  const words = plainWords(
    text
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
      .replace(/(\d)(st|nd|rd|th)\b|[年日년일]/gi, '$1 ')
      .replace(/[月월]/, '$& '),
  )
    .split(' ')
    .filter((word) => !FILLER.test(word));
  if (words.length !== 3) return null;
  const months = words.map((word) => monthNamed(word) ?? /^(\d+)(?:月|\u110b\u116f\u11af)$/.exec(word)?.[1]);
  const [first, second, third] = words.map((word, index) => months[index] ?? word) as [
    string,
    string,
    string,
  ];
  if (first.length === 4) return [first, second, third];
  const isMonthFirst = months[0] !== undefined || (order === 'monthFirst' && EITHER_ORDER.test(text));
  const year = third.length === 2 ? `20${third}` : third;
  return isMonthFirst ? [year, first, second] : [year, second, first];
}

function secondOf([, hours, minutes, seconds = '0', half]: RegExpExecArray): number | null {
  const [hour, minute, second] = [Number(hours), Number(minutes), Number(seconds.replace(',', '.'))];
  if (hour > (half ? 12 : 23) || minute > 59 || second >= 60) return null;
  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  return hourOfDay * 3600 + minute * 60 + second;
}

/** The second of the day in a text whose date is invalid, or else noon. */
export function timeIn(text: string): number {
  const time = TIME.exec(text.slice(0, LONGEST_DATE));
  return (time && secondOf(time)) ?? NOON_SEC;
}

const momentAt = (instant: Instant, utcOffsetMin: number): Moment => ({
  date: localDateOf(instant, utcOffsetMin),
  second: ((instant + utcOffsetMin * MINUTE_MS) % DAY_MS) / 1000,
  utcOffsetMin,
});

/** A time in the hour that a clock change skips gets the offset from before it, so it shows as written. */
export function placeInTime({ date, second, utcOffsetMin }: Moment): {
  startedAt: Instant;
  utcOffsetMin: number;
} {
  const ms = Math.round((second ?? NOON_SEC) * 1000);
  const minute = Math.floor(ms / MINUTE_MS);
  const onTheMinute = instantOf(date, minute, utcOffsetMin ?? undefined);
  return {
    startedAt: onTheMinute + (ms % MINUTE_MS),
    utcOffsetMin: Math.round((instantOf(date, minute, 0) - onTheMinute) / MINUTE_MS),
  };
}

function inZone(moment: Moment, zone: string): Moment {
  const offset = /^([+-])(\d\d):?(\d\d)$/.exec(zone);
  if (offset)
    return {
      ...moment,
      utcOffsetMin: 0 + Number(`${offset[1]}1`) * (Number(offset[2]) * 60 + Number(offset[3])),
    };
  // UTC says when, but not where.
  const { startedAt } = placeInTime({ ...moment, utcOffsetMin: 0 });
  return momentAt(startedAt, utcOffsetAt(startedAt));
}

/** Built from its parts and checked against the calendar, so that nothing rolls over. Null when invalid. */
export function readMoment(text: string, order: DayOrder = 'dayFirst'): Moment | null {
  if (text.length > LONGEST_DATE) return null;
  if (SERIAL_DAY.test(text)) return readMoment(serialAsText(text));
  const time = TIME.exec(text);
  const parts = dayParts(time ? text.slice(0, time.index) : text, order);
  const date = parts?.map((part) => part.padStart(2, '0')).join('-') ?? '';
  if (!isLocalDate(date) || date < '1971' || date > '2100') return null;
  if (!time) return { date, second: null, utcOffsetMin: null };
  const second = secondOf(time);
  if (second === null) return null;
  const moment = { date, second, utcOffsetMin: null };
  return time[5] ? inZone(moment, time[5]) : moment;
}

/** The order that the dates settle, or else one that could be read either way. */
export function settleDayOrder(texts: readonly string[]): { order?: DayOrder; unclear?: string } {
  const readings = texts
    .filter((text) => EITHER_ORDER.test(text))
    .map((text) => ({
      text,
      dayFirst: readMoment(text, 'dayFirst'),
      monthFirst: readMoment(text, 'monthFirst'),
    }));
  const isDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const isMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (isDayFirst !== isMonthFirst) return { order: isDayFirst ? 'dayFirst' : 'monthFirst' };
  return { unclear: readings.find(({ dayFirst, monthFirst }) => dayFirst?.date !== monthFirst?.date)?.text };
}

const SPAN =
  /^(?:(\d+)\s*(?:d|天)\s*)?(?:(\d+)\s*(?:h|hrs?|hours?|std|u|t|sa|ч|小时|時間|시간)\.?\s*)?(?:(\d+)\s*(?:m|mins?|minutes?|dk|мин|分钟|分|분)\.?\s*)?(?:(\d+)\s*(?:s|secs?|seconds?|sek|sn|с|秒钟?|초)\.?)?$/i;

/** The seconds in "1h 7m", "1小时20分钟", "0:14:30" or "1:30". */
export function readSpan(text: string): number | null {
  if (/^\d+(:[0-5]\d){1,2}$/.test(text))
    return text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  const parts = text === '' || text.length > LONGEST_DATE ? null : SPAN.exec(text);
  return (
    parts &&
    [86_400, 3600, 60, 1].reduce((total, size, index) => total + size * Number(parts[index + 1] ?? 0), 0)
  );
}
