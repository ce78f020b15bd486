type StarterItem = readonly [exerciseId: string, sets: number, reps: string];

export const STARTER_ROUTINES = {
  fullBodyA: [
    ['squat-barbell', 3, '5-8'],
    ['bench-press-barbell', 3, '5-8'],
    ['bent-over-row-barbell', 3, '8-12'],
    ['lying-leg-curl-machine', 2, '10-15'],
    ['lateral-raise-dumbbell', 2, '12-15'],
  ],
  fullBodyB: [
    ['deadlift-barbell', 2, '4-6'],
    ['overhead-press-barbell', 3, '5-8'],
    ['lat-pulldown-cable', 3, '8-12'],
    ['leg-press-machine', 3, '8-12'],
    ['bicep-curl-dumbbell', 2, '10-15'],
  ],
  upper: [
    ['bench-press-barbell', 3, '5-8'],
    ['bent-over-row-barbell', 3, '6-10'],
    ['seated-overhead-press-dumbbell', 3, '8-12'],
    ['lat-pulldown-cable', 3, '8-12'],
    ['bicep-curl-dumbbell', 2, '10-15'],
    ['triceps-pushdown-cable', 2, '10-15'],
  ],
  lower: [
    ['squat-barbell', 3, '5-8'],
    ['romanian-deadlift-barbell', 3, '6-10'],
    ['bulgarian-split-squat-dumbbell', 2, '8-12'],
    ['seated-leg-curl-machine', 3, '10-15'],
    ['standing-calf-raise-machine', 3, '10-15'],
  ],
  push: [
    ['bench-press-barbell', 3, '5-8'],
    ['overhead-press-barbell', 3, '6-10'],
    ['incline-bench-press-dumbbell', 3, '8-12'],
    ['lateral-raise-dumbbell', 3, '12-15'],
    ['triceps-pushdown-cable', 3, '10-15'],
  ],
  pull: [
    ['pull-up', 3, '5-10'],
    ['bent-over-row-barbell', 3, '6-10'],
    ['seated-row-cable', 3, '8-12'],
    ['face-pull-cable', 3, '12-15'],
    ['bicep-curl-dumbbell', 3, '10-15'],
  ],
  legs: [
    ['squat-barbell', 3, '5-8'],
    ['romanian-deadlift-barbell', 3, '6-10'],
    ['leg-press-machine', 3, '8-12'],
    ['seated-leg-curl-machine', 3, '10-15'],
    ['standing-calf-raise-machine', 3, '10-15'],
  ],
} as const satisfies Record<string, readonly StarterItem[]>;

export type StarterRoutine = keyof typeof STARTER_ROUTINES;

export const STARTER_PLANS = {
  fullBody: ['fullBodyA', 'fullBodyB'],
  upperLower: ['upper', 'lower'],
  pushPullLegs: ['push', 'pull', 'legs'],
} as const satisfies Record<string, readonly StarterRoutine[]>;

export type StarterPlan = keyof typeof STARTER_PLANS;
