import type { Movement } from '@/src/types/exercise-catalog';

// prettier-ignore
export const coreMovements = (): Movement[] => [
  {
    primary: ['rectus_abdominis'],
    secondary: ['obliques'],
    variants: [
      ['crunch', 'bodyweight', 'Crunch', 'Crunch'],
      ['crunch-machine', 'machine', 'Crunch (Machine)', 'Crunch (Maschine)', 'Ab Machine'],
      ['cable-crunch', 'cable', 'Cable Crunch', 'Crunch am Kabelzug', 'Kneeling Cable Crunch'],
      ['decline-crunch', 'bodyweight', 'Decline Crunch', 'Crunch auf der Negativbank', 'Decline Sit Up'],
      ['stability-ball-crunch', 'bodyweight', 'Stability Ball Crunch', 'Crunch auf dem Gymnastikball'],
      ['reverse-crunch', 'bodyweight', 'Reverse Crunch', 'Umgekehrter Crunch'],
      ['toe-touch', 'bodyweight', 'Toe Touch', 'Zehenberühren'],
      ['ab-wheel', 'bodyweight', 'Ab Wheel', 'Bauchroller', 'Ab Wheel Rollout'],
      ['dragon-flag', 'bodyweight', 'Dragon Flag', 'Dragon Flag', 'Dragonfly'],
    ],
  },
  {
    primary: ['rectus_abdominis'],
    secondary: ['hip_flexors', 'obliques'],
    variants: [
      ['sit-up', 'bodyweight', 'Sit Up', 'Sit-up'],
      ['v-up', 'bodyweight', 'V Up', 'Klappmesser', 'Jackknife Sit Up'],
      ['hanging-leg-raise', 'bodyweight', 'Hanging Leg Raise', 'Beinheben im Hang'],
      ['hanging-knee-raise', 'bodyweight', 'Hanging Knee Raise', 'Knieheben im Hang'],
      ['parallel-bar-leg-raise', 'bodyweight', 'Parallel Bar Leg Raise', 'Beinheben im Stütz', "Captain's Chair Leg Raise"],
      ['parallel-bar-knee-raise', 'bodyweight', 'Parallel Bar Knee Raise', 'Knieheben im Stütz', "Knee Raise (Captain's Chair)"],
      ['lying-leg-raise', 'bodyweight', 'Lying Leg Raise', 'Beinheben im Liegen', 'Flat Leg Raise', 'Leg Raise'],
      ['lying-knee-raise', 'bodyweight', 'Lying Knee Raise', 'Knieheben im Liegen', 'Flat Knee Raise'],
      ['toes-to-bar', 'bodyweight', 'Toes to Bar', 'Zehen zur Stange', 'T2B'],
      ['knees-to-elbows', 'bodyweight', 'Knees to Elbows', 'Knie zu den Ellbogen'],
      ['flutter-kick', 'bodyweight', 'Flutter Kick', 'Beinschere', 'Ab Scissors'],
      ['l-sit', 'hold', 'L-Sit', 'L-Sitz', 'L-Sit Hold'],
      ['hollow-hold', 'hold', 'Hollow Hold', 'Hollow Hold', 'Hollow Body Hold'],
    ],
  },
  {
    primary: ['rectus_abdominis', 'transversus_abdominis'],
    secondary: ['obliques'],
    variants: [
      ['plank', 'hold', 'Plank', 'Unterarmstütz', 'Front Plank'],
      ['dead-bug', 'bodyweight', 'Dead Bug', 'Dead Bug'],
      ['shoulder-tap', 'bodyweight', 'Shoulder Tap', 'Schultertippen im Stütz'],
    ],
  },
  {
    primary: ['obliques'],
    secondary: ['rectus_abdominis'],
    variants: [
      ['side-plank', 'hold', 'Side Plank', 'Seitstütz'],
      ['russian-twist', 'bodyweight', 'Russian Twist', 'Russian Twist', 'Russian Twist (Bodyweight)'],
      ['bicycle-crunch', 'bodyweight', 'Bicycle Crunch', 'Fahrrad-Crunch', 'Cross Body Crunch', 'Bicycle Crunch Raised Legs'],
      ['oblique-crunch', 'bodyweight', 'Oblique Crunch', 'Seitlicher Crunch'],
      ['heel-tap', 'bodyweight', 'Heel Tap', 'Fersentippen'],
      ['side-bend-dumbbell', 'dumbbell', 'Side Bend (Dumbbell)', 'Seitbeugen (Kurzhantel)', 'Side Bend'],
      ['side-bend-cable', 'cable', 'Side Bend (Cable)', 'Seitbeugen (Kabelzug)'],
      ['woodchop-cable', 'cable', 'Woodchop (Cable)', 'Holzhacker (Kabelzug)', 'Cable Twist', 'Cable Twist (Up to down)', 'Cable Twist (Down to up)'],
      ['pallof-press-cable', 'cable', 'Pallof Press (Cable)', 'Pallof Press (Kabelzug)', 'Cable Core Palloff Press'],
      ['torso-rotation-machine', 'machine', 'Torso Rotation (Machine)', 'Rumpfrotation (Maschine)', 'Torso Rotation'],
      ['landmine-rotation', 'other', 'Landmine Rotation', 'Landmine-Rotation', 'Landmine 180'],
    ],
  },
  {
    primary: ['erector_spinae'],
    secondary: ['gluteus_maximus', 'transversus_abdominis'],
    variants: [
      ['bird-dog', 'bodyweight', 'Bird Dog', 'Bird Dog'],
    ],
  },
];
