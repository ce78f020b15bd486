// Muscle vocabulary from OpenExerciseDB (https://github.com/rfivesix/OpenExerciseDB), CC BY-SA 4.0.
// Changes: flattened to groups; English and German names only.

const MEMBERS = {
  chest: [
    'pectoralis_major',
    'pecs_clavicular',
    'pecs_sternocostal',
    'pectoralis_minor',
    'serratus_anterior',
  ],
  back: [
    'latissimus_dorsi',
    'trapezius',
    'traps_upper',
    'traps_middle',
    'traps_lower',
    'rhomboids',
    'teres_major',
  ],
  lower_back: ['erector_spinae', 'quadratus_lumborum'],
  shoulders: ['deltoid', 'delt_anterior', 'delt_lateral', 'delt_posterior', 'rotator_cuff'],
  biceps: ['biceps_brachii', 'biceps_long_head', 'biceps_short_head', 'brachialis'],
  triceps: ['triceps_brachii', 'triceps_long_head', 'triceps_lateral_head', 'triceps_medial_head'],
  forearms: ['brachioradialis', 'wrist_flexors', 'wrist_extensors'],
  abs: [
    'rectus_abdominis',
    'obliques',
    'obliques_external',
    'obliques_internal',
    'transversus_abdominis',
    'diaphragm',
    'hip_flexors',
  ],
  glutes: ['gluteus_maximus', 'gluteus_medius', 'gluteus_minimus'],
  quads: ['quadriceps', 'rectus_femoris', 'vastus_lateralis', 'vastus_medialis', 'vastus_intermedius'],
  hamstrings: ['hamstring_complex', 'biceps_femoris', 'semitendinosus', 'semimembranosus'],
  adductors: ['hip_adductors'],
  calves: ['gastrocnemius', 'soleus', 'tibialis_anterior'],
  neck: ['neck_flexors', 'neck_extensors'],
} as const;

export type MuscleGroup = keyof typeof MEMBERS;

/** A group, a muscle or a muscle's head. An exercise may name any of the three. */
export type MuscleId = MuscleGroup | (typeof MEMBERS)[MuscleGroup][number];

export const MUSCLE_GROUPS = Object.keys(MEMBERS) as MuscleGroup[];

const groupsById = new Map<string, MuscleGroup>(
  MUSCLE_GROUPS.flatMap((group) => [group, ...MEMBERS[group]].map((id) => [id, group] as const)),
);

export const isMuscleId = (id: string): id is MuscleId => groupsById.has(id);

/** A group is its own group. Null for an id outside the vocabulary. */
export const muscleGroupOf = (id: string): MuscleGroup | null => groupsById.get(id) ?? null;

/** The distinct groups of these muscles, in the order given. */
export const muscleGroupsOf = (ids: readonly string[]): MuscleGroup[] => [
  ...new Set(ids.flatMap((id) => muscleGroupOf(id) ?? [])),
];
