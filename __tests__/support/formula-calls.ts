import { replayMaintenance } from '@/src/utils/body/maintenance-filter';
import { addDays, isLocalDate, localDateOf, weekStartOf } from '@/src/utils/local-day';
import { parseNumber } from '@/src/utils/parse-number';
import { recoveryAt } from '@/src/utils/stats/recovery';
import { loadBar } from '@/src/utils/training/plates';
import { suggestNext } from '@/src/utils/training/progression';
import { bestsOf } from '@/src/utils/training/records';
import { setSequence } from '@/src/utils/training/set-order';

const formulas = {
  addDays,
  isLocalDate,
  localDateOf,
  weekStartOf,
  parseNumber,
  recoveryAt,
  loadBar,
  suggestNext,
  bestsOf,
  setSequence,
  maintenance: (history, today) =>
    replayMaintenance({ ...history, food: { totals: history.totals, marks: new Map() } }, today).at(-1),
};

/** Runs on either engine. Nine digits, since the engines' `Math.exp` may differ in the last. */
export const run = (calls) =>
  JSON.parse(
    JSON.stringify(
      calls.map(([name, ...args]) => formulas[name](...args)),
      (_key, value) =>
        typeof value === 'number' && !Number.isInteger(value) ? Number(value.toPrecision(9)) : value,
    ),
  );
