import { z } from 'zod';
import { explainLoadError } from '@/src/i18n/i18n';
import { MEGABYTE, readJson } from '@/src/utils/transfer/read-json';

const schema = z.object({ sets: z.array(z.object({ reps: z.number() })) });

function refusalOf(text: string) {
  try {
    return readJson(text, schema);
  } catch (error) {
    return explainLoadError(error);
  }
}

test('reads valid JSON, also after a byte order mark', () => {
  expect(readJson('\uFEFF{"sets": [{"reps": 5}]}', schema)).toEqual({ sets: [{ reps: 5 }] });
});

test.each([
  ['{"sets": [\n{"reps": 5},\n{"reps": "five"}]}', 'Line 3: the value of “sets[1].reps” is not allowed.'],
  ['{"sets": [\r\n{}]}', 'Line 2: “sets[0].reps” is missing.'],
  ['{"sets": [\n{"reps": 5},\n]}', 'line 3, column 1'],
  ['', 'line 1, column 1'],
  ['7', 'not written by this app'],
])('says what is wrong with %j', (text, message) => expect(refusalOf(text)).toContain(message));

test('names the limit that is passed', () => {
  const nested = (levels: number) => '['.repeat(levels) + ']'.repeat(levels);
  expect(readJson(nested(20), z.unknown())).toHaveLength(1);
  expect(refusalOf(nested(21))).toContain('20 levels');
  expect(refusalOf(nested(500_000))).toContain('20 levels');
  expect(refusalOf(`"${'ü'.repeat(MEGABYTE)}"`)).toContain('2 MB');
});
