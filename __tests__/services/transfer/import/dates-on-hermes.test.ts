import { join } from 'node:path';
import { runOnHermes } from '@/scripts/support/hermes';
import { run, type ExportReading } from '@/scripts/support/read-export';

const EVENING = 18 * 3600 + 2 * 60;
const VALID: [string, string, number | null][] = [
  ['2024-02-29', '2024-02-29', null],
  ['2024-03-04 18:02:11', '2024-03-04', EVENING + 11],
  ['45355', '2024-03-04', null],
  ['45355.7515162037', '2024-03-04', EVENING + 11],
  ['4 Mar 2024, 18:02', '2024-03-04', EVENING],
  ['Mar 4, 2024, 6:02 PM', '2024-03-04', EVENING],
  ['Mar 4, 2024, 6:02\u202fPM', '2024-03-04', EVENING],
  ['Mar 4, 2024, 12:00 AM', '2024-03-04', 0],
  ['4 févr. 2024, 18:02', '2024-02-04', EVENING],
  ['4 août 2024, 18:02', '2024-08-04', EVENING],
  ['4 de out. de 2024, 18:02', '2024-10-04', EVENING],
  ['4 Şub 2024, 18:02', '2024-02-04', EVENING],
  ['4. März 2024, 18:02', '2024-03-04', EVENING],
];
const INVALID = [
  '2024-13-40',
  '2023-02-29',
  '2024-04-31 10:00:00',
  '30 Feb 2024, 18:02',
  '2024-03-04 25:00:00',
];

const input = {
  texts: [...VALID.map(([text]) => text), ...INVALID].map(
    (text) => `date,exercise,kg,reps\n"${text}",Squat,100,5`,
  ),
  answers: {},
};
const expected = [
  ...VALID.map(([, date, second]) => [{ start: { date, second, utcOffsetMin: null }, flags: [] }]),
  ...INVALID.map(() => [{ start: null, flags: ['invalidDate'] }]),
];

test('dates are read strictly on Node', () => {
  expect(run(input).map(({ workouts }) => workouts)).toEqual(expected);
});

// The Hermes VM is published for x86-64 only.
(process.arch === 'x64' ? test : test.skip)(
  'dates are read the same on Hermes, whose own Date rolls 2024-13-40 over',
  () => {
    const readings = runOnHermes<ExportReading[]>(
      join(__dirname, '../../../../scripts/support/read-export.ts'),
      input,
    );
    expect(readings.map(({ workouts }) => workouts)).toEqual(expected);
  },
  60_000,
);
