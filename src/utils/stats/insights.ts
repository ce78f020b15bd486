import type { Insight, NextRoutine, Recovery } from '@/src/types/stats';
import { sumBy } from '../collections';
import { bandOf, hasRecentTraining, sleepPenalty } from './recovery';

export const INSIGHT_DAYS = 7;
export const MIN_INSIGHT_DAYS = 3;

const NUTRIENTS = ['protein', 'kcal'] as const;
type Amounts = Record<(typeof NUTRIENTS)[number], number | null>;

/** Takes fully logged days, each with the targets that it had. */
export function nutritionInsights(days: readonly { eaten: Amounts; targets?: Amounts }[]): Insight[] {
  return NUTRIENTS.flatMap((kind) => {
    const known = days.flatMap(({ eaten, targets }) => {
      const [amount, target] = [eaten[kind], targets?.[kind]];
      return amount !== null && target ? { amount, target } : [];
    });
    if (known.length < MIN_INSIGHT_DAYS) return [];
    return {
      kind,
      average: sumBy(known, ({ amount }) => amount) / known.length,
      target: sumBy(known, ({ target }) => target) / known.length,
      days: known.length,
    };
  });
}

function routineInsights(recovery: Recovery, next: NextRoutine | null): Insight[] {
  const needed = recovery.muscles.filter(({ group }) => next?.groups.includes(group));
  if (!next || !needed[0] || !hasRecentTraining(recovery)) return [];
  const muscles = needed.filter(({ readiness }) => bandOf(readiness) !== 'ready');
  return muscles.length > 0
    ? [{ kind: 'tired', routine: next.name, muscles }]
    : [{ kind: 'ready', routine: next.name, lowest: needed[0].readiness }];
}

function sleepInsights({ sleepMin }: Recovery): Insight[] {
  const penalty = Math.round(sleepPenalty(sleepMin));
  return sleepMin !== null && penalty > 0 ? [{ kind: 'sleep', minutes: sleepMin, penalty }] : [];
}

export const recoveryInsights = (recovery: Recovery, next: NextRoutine | null): Insight[] => [
  ...routineInsights(recovery, next),
  ...sleepInsights(recovery),
];
