import { armsMovements } from '@/constants/exercise-catalog/arms';
import { backMovements } from '@/constants/exercise-catalog/back';
import { chestMovements } from '@/constants/exercise-catalog/chest';
import { conditioningMovements } from '@/constants/exercise-catalog/conditioning';
import { coreMovements } from '@/constants/exercise-catalog/core';
import { legsMovements } from '@/constants/exercise-catalog/legs';
import { shouldersMovements } from '@/constants/exercise-catalog/shoulders';
import type { CatalogExercise, Setup } from '@/src/types/exercise-catalog';
import type { Equipment, Tracking } from '@/src/types/training';

/** A fingerprint of the data. A test fails, and names the new one, when the data changes. */
export const CATALOG_VERSION = '791b18eb';

const SETUPS: Record<Setup, [Equipment, Tracking, liftsWholeBody?: true]> = {
  barbell: ['barbell', 'weight'],
  ezBar: ['ezBar', 'weight'],
  smith: ['smith', 'weight'],
  dumbbell: ['dumbbell', 'weight'],
  kettlebell: ['kettlebell', 'weight'],
  cable: ['cable', 'weight'],
  machine: ['machine', 'weight'],
  other: ['other', 'weight'],
  band: ['band', 'bodyweight'],
  bodyweight: ['bodyweight', 'bodyweight'],
  wholeBody: ['bodyweight', 'bodyweight', true],
  wholeBodyAssisted: ['machine', 'assisted', true],
  assisted: ['bodyweight', 'assisted'],
  hold: ['bodyweight', 'time'],
  timed: ['other', 'time'],
  timedMachine: ['machine', 'time'],
  distance: ['other', 'distance'],
  distanceMachine: ['machine', 'distance'],
};

/** The bundled exercises. The data sits in functions, so a normal start builds none of it. */
export function catalogExercises(): CatalogExercise[] {
  return [
    chestMovements,
    backMovements,
    shouldersMovements,
    armsMovements,
    legsMovements,
    coreMovements,
    conditioningMovements,
  ]
    .flatMap((movements) => movements())
    .flatMap(({ primary, secondary, variants }) =>
      variants.map(([id, setup, name, nameDe, ...aliases]) => {
        const [equipment, tracking, liftsWholeBody = false] = SETUPS[setup];
        return {
          id,
          name,
          nameDe,
          aliases,
          primaryMuscles: primary,
          secondaryMuscles: secondary,
          equipment,
          tracking,
          liftsWholeBody,
        };
      }),
    );
}
