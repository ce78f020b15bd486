import { muscleGroupsOf } from '@/constants/muscles';
import type { Programme } from '@/src/types/routines';
import type { Insight, Recovery } from '@/src/types/stats';
import { sumBy } from '../collections';
import { lineupOf } from '../training/plan-order';
import { hasRecentTraining, isRecovering, sleepPoints } from './recovery';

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

function routineInsights(recovery: Recovery, programme: Programme): Insight[] {
  const next = lineupOf(programme).next?.routine;
  const groups = muscleGroupsOf(
    next?.items.flatMap(({ exerciseId }) => programme.exercises[exerciseId]!.primaryMuscles) ?? [],
  );
  const needed = recovery.muscles.filter(({ group }) => groups.includes(group));
  if (!next || !needed[0] || !hasRecentTraining(recovery)) return [];
  const muscles = needed.filter(isRecovering);
  return muscles.length > 0
    ? [{ kind: 'tired', routine: next.name, muscles }]
    : [{ kind: 'ready', routine: next.name, lowest: needed[0].readiness }];
}

const sleepInsights = ({ sleepMin }: Recovery): Insight[] =>
  sleepMin !== null && sleepPoints(sleepMin) > 0 ? [{ kind: 'sleep', minutes: sleepMin }] : [];

export const recoveryInsights = (recovery: Recovery, programme: Programme): Insight[] => [
  ...routineInsights(recovery, programme),
  ...sleepInsights(recovery),
];
