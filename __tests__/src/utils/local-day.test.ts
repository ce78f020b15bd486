import {
  addDays,
  addMonths,
  daysBetween,
  instantOf,
  isLocalDate,
  localDateOf,
  minuteOfDay,
  weekStartOf,
} from '@/src/utils/local-day';

test('an instant belongs to the day at its own offset', () => {
  const instant = Date.UTC(2024, 2, 9, 23, 30);
  expect([localDateOf(instant, -300), localDateOf(instant, 60)]).toEqual(['2024-03-09', '2024-03-10']);
  expect(minuteOfDay(instant, 60)).toBe(30);
  expect(instantOf('2024-03-10', 30, 60)).toBe(instant);
});

test('day arithmetic crosses clock changes, leap days and years', () => {
  expect(daysBetween('2024-03-30', '2024-04-01')).toBe(2);
  expect(addDays('2024-02-28', 1)).toBe('2024-02-29');
  expect(addMonths('2024-01-31', -1)).toBe('2023-12-01');
  expect(weekStartOf('2023-01-01')).toBe('2022-12-26');
});

test('impossible dates do not roll over', () => {
  expect(['2024-02-29', '2023-02-29', '2024-13-40', '2024-1-1'].map(isLocalDate)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
