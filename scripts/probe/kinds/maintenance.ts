import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { DatedValue } from '@/src/types/core';
import { likelySpread, replayMaintenance } from '@/src/utils/body/maintenance-filter';
import { addDays } from '@/src/utils/local-day';
import { roundTo } from '@/src/utils/units';
import type { Probe } from '../main';

const REPORTED_DAYS = [14, 28, 56, 120];
/** The file counts days and gives ages, so any year will do. */
const YEAR = 2024;
const FIRST_DAY = `${YEAR}-01-01`;

const optional = z.number().nullable().default(null);
const daily = z.array(z.number().nullable());
const personSchema = z.object({
  profile: z
    .object({
      sex: z.enum(['male', 'female']).nullable().default(null),
      age: optional,
      heightCm: optional,
      startWeightKg: optional,
    })
    .nullish(),
  weight: daily,
  kcal: daily,
});

const dated = (values: (number | null)[]): DatedValue[] =>
  values.flatMap((value, day) => (value === null ? [] : { date: addDays(FIRST_DAY, day), value }));

function estimateOn(day: number, { profile, weight, kcal }: z.infer<typeof personSchema>): number[] {
  const { sex = null, age = null, heightCm = null, startWeightKg = null } = profile ?? {};
  const history = {
    profile: { sex, birthYear: age === null ? null : YEAR - age, heightCm, startWeightKg },
    firstDay: FIRST_DAY,
    weights: dated(weight.slice(0, day + 1)).map(({ date, value }) => ({ date, weightKg: value })),
    food: { totals: dated(kcal), marks: new Map() },
  };
  const state = replayMaintenance(history, addDays(FIRST_DAY, day)).at(-1)!;
  return [roundTo(state.estimateKcal, 1), roundTo(likelySpread(state), 1)];
}

export const probe: Probe = async (file) => {
  const { people } = z
    .object({ people: z.array(personSchema) })
    .parse(JSON.parse(await readFile(file, 'utf8')));
  return people.map((person) =>
    Object.fromEntries(REPORTED_DAYS.map((day) => [day, estimateOn(day, person)])),
  );
};
