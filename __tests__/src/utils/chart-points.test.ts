import { axisTicks, chartDates } from '@/src/utils/chart-points';

test.each([[[80]], [[80, 85]], [[82.4, 82.41]], [[1900, 3100]], [[-3, 4]]])(
  'the axis leaves room around %j',
  (values) => {
    const ticks = axisTicks(values);
    expect(ticks[0]).toBeLessThan(Math.min(...values));
    expect(ticks.at(-1)).toBeGreaterThan(Math.max(...values));
    expect(new Set(ticks.map((tick) => tick.toFixed(2))).size).toBe(ticks.length);
  },
);

test('a short span charts every day, across a clock change', () => {
  expect(chartDates('2024-03-30', '2024-04-01')).toEqual(['2024-03-30', '2024-03-31', '2024-04-01']);
  expect(chartDates('2024-03-30', '2024-03-30')).toEqual(['2024-03-30']);
});
