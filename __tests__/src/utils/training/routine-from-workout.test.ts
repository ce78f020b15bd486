import { routineItemsFrom } from '@/src/utils/training/routine-from-workout';
import { aLift, aSet, BENCH } from '../../../support/training';

test('targets come from the working sets, unless the lift had a rep range', () => {
  const sets = [
    aSet(40, 15, { type: 'warmup' }),
    aSet(80, 8),
    aSet(80, 6, { type: 'failure' }),
    aSet(50, 12, { type: 'drop' }),
  ];
  const lifts = [
    aLift(BENCH, sets, { restSec: 180, supersetGroup: 1, note: 'Sore today' }),
    aLift(BENCH, sets, { targetReps: '5-10' }),
    aLift(BENCH, [aSet(100, 5)]),
    aLift(BENCH, []),
  ];
  expect(routineItemsFrom({ lifts })).toMatchObject([
    { targetSets: 2, targetReps: '6-8', restSec: 180, supersetGroup: 1, note: null },
    { targetSets: 2, targetReps: '5-10' },
    { targetSets: 1, targetReps: '5' },
    { targetSets: 1, targetReps: '8-12' },
  ]);
});
