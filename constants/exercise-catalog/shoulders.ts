import type { Movement } from '@/src/types/exercise-catalog';

// prettier-ignore
export const shouldersMovements = (): Movement[] => [
  {
    primary: ['delt_anterior'],
    secondary: ['delt_lateral', 'triceps_brachii', 'traps_upper'],
    variants: [
      ['overhead-press-barbell', 'barbell', 'Overhead Press (Barbell)', 'Überkopfdrücken (Langhantel)', 'OHP', 'Overhead Press', 'Military Press', 'Standing Military Press (Barbell)', 'Strict Military Press (Barbell)', 'Shoulder Press (Barbell)'],
      ['overhead-press-dumbbell', 'dumbbell', 'Overhead Press (Dumbbell)', 'Überkopfdrücken (Kurzhantel)'],
      ['overhead-press-smith-machine', 'smith', 'Overhead Press (Smith Machine)', 'Überkopfdrücken (Multipresse)'],
      ['overhead-press-cable', 'cable', 'Overhead Press (Cable)', 'Überkopfdrücken (Kabelzug)'],
      ['seated-overhead-press-barbell', 'barbell', 'Seated Overhead Press (Barbell)', 'Überkopfdrücken im Sitzen (Langhantel)'],
      ['seated-overhead-press-dumbbell', 'dumbbell', 'Seated Overhead Press (Dumbbell)', 'Überkopfdrücken im Sitzen (Kurzhantel)', 'Seated Shoulder Press (Dumbbell)', 'Seated Dumbbell Press'],
      ['shoulder-press-dumbbell', 'dumbbell', 'Shoulder Press (Dumbbell)', 'Schulterdrücken (Kurzhantel)', 'Shoulder Press'],
      ['shoulder-press-machine', 'machine', 'Shoulder Press (Machine)', 'Schulterdrücken (Maschine)', 'Seated Shoulder Press (Machine)', 'Schulterpresse (Maschine)'],
      ['shoulder-press-kettlebell', 'kettlebell', 'Shoulder Press (Kettlebell)', 'Schulterdrücken (Kettlebell)'],
      ['shoulder-press-band', 'band', 'Shoulder Press (Band)', 'Schulterdrücken (Band)'],
      ['plate-loaded-shoulder-press-machine', 'machine', 'Plate Loaded Shoulder Press (Machine)', 'Schulterdrücken mit Scheiben (Maschine)', 'Shoulder Press (Plate Loaded)', 'Shoulder Press (Machine Plates)'],
      ['arnold-press-dumbbell', 'dumbbell', 'Arnold Press (Dumbbell)', 'Arnold-Drücken (Kurzhantel)', 'Arnold Press'],
      ['behind-the-neck-press-barbell', 'barbell', 'Behind the Neck Press (Barbell)', 'Nackendrücken (Langhantel)'],
      ['z-press-barbell', 'barbell', 'Z Press (Barbell)', 'Z-Press (Langhantel)'],
      ['landmine-press', 'other', 'Landmine Press', 'Landmine-Drücken', 'Single Arm Landmine Press (Barbell)'],
      ['pike-push-up', 'bodyweight', 'Pike Push Up', 'Pike-Liegestütz'],
      ['handstand-push-up', 'bodyweight', 'Handstand Push Up', 'Handstand-Liegestütz', 'HSPU'],
      ['handstand-hold', 'hold', 'Handstand Hold', 'Handstand'],
    ],
  },
  {
    primary: ['delt_anterior'],
    secondary: ['triceps_brachii', 'delt_lateral', 'quadriceps'],
    variants: [
      ['push-press-barbell', 'barbell', 'Push Press (Barbell)', 'Schwungdrücken (Langhantel)', 'Push Press'],
      ['push-press-dumbbell', 'dumbbell', 'Push Press (Dumbbell)', 'Schwungdrücken (Kurzhantel)'],
    ],
  },
  {
    primary: ['delt_lateral'],
    secondary: ['delt_anterior', 'traps_upper'],
    variants: [
      ['lateral-raise-dumbbell', 'dumbbell', 'Lateral Raise (Dumbbell)', 'Seitheben (Kurzhantel)', 'Lateral Raise', 'Side Raise', 'Lateral Dumbbell Side Raise'],
      ['lateral-raise-cable', 'cable', 'Lateral Raise (Cable)', 'Seitheben (Kabelzug)'],
      ['lateral-raise-machine', 'machine', 'Lateral Raise (Machine)', 'Seitheben (Maschine)'],
      ['lateral-raise-band', 'band', 'Lateral Raise (Band)', 'Seitheben (Band)'],
      ['seated-lateral-raise-dumbbell', 'dumbbell', 'Seated Lateral Raise (Dumbbell)', 'Seitheben im Sitzen (Kurzhantel)'],
      ['single-arm-lateral-raise-cable', 'cable', 'Single Arm Lateral Raise (Cable)', 'Einarmiges Seitheben (Kabelzug)'],
      ['leaning-lateral-raise-dumbbell', 'dumbbell', 'Leaning Lateral Raise (Dumbbell)', 'Seitheben in Schräglage (Kurzhantel)'],
    ],
  },
  {
    primary: ['delt_lateral', 'traps_upper'],
    secondary: ['delt_anterior', 'biceps_brachii'],
    variants: [
      ['upright-row-barbell', 'barbell', 'Upright Row (Barbell)', 'Aufrechtes Rudern (Langhantel)', 'Upright Row'],
      ['upright-row-dumbbell', 'dumbbell', 'Upright Row (Dumbbell)', 'Aufrechtes Rudern (Kurzhantel)'],
      ['upright-row-cable', 'cable', 'Upright Row (Cable)', 'Aufrechtes Rudern (Kabelzug)'],
    ],
  },
  {
    primary: ['delt_anterior'],
    secondary: ['pecs_clavicular'],
    variants: [
      ['front-raise-dumbbell', 'dumbbell', 'Front Raise (Dumbbell)', 'Frontheben (Kurzhantel)', 'Front Raise'],
      ['front-raise-cable', 'cable', 'Front Raise (Cable)', 'Frontheben (Kabelzug)'],
      ['front-raise-barbell', 'barbell', 'Front Raise (Barbell)', 'Frontheben (Langhantel)'],
      ['front-raise-plate', 'other', 'Front Raise (Plate)', 'Frontheben (Scheibe)'],
      ['front-raise-band', 'band', 'Front Raise (Band)', 'Frontheben (Band)'],
    ],
  },
  {
    primary: ['delt_posterior'],
    secondary: ['rhomboids', 'traps_middle'],
    variants: [
      ['reverse-fly-dumbbell', 'dumbbell', 'Reverse Fly (Dumbbell)', 'Reverse Fly (Kurzhantel)', 'Rear Delt Reverse Fly (Dumbbell)', 'Rear Delt Fly (Dumbbell)', 'Rear Delt Dumbbell Raise'],
      ['reverse-fly-cable', 'cable', 'Reverse Fly (Cable)', 'Reverse Fly (Kabelzug)', 'Rear Delt Reverse Fly (Cable)', 'Rear Delt Fly (Cable)'],
      ['reverse-fly-machine', 'machine', 'Reverse Fly (Machine)', 'Reverse Fly (Maschine)', 'Rear Delt Reverse Fly (Machine)', 'Reverse Pec Deck', 'Rear Delt Machine Fly'],
      ['reverse-fly-band', 'band', 'Reverse Fly (Band)', 'Reverse Fly (Band)'],
      ['single-arm-reverse-fly-cable', 'cable', 'Single Arm Reverse Fly (Cable)', 'Einarmiger Reverse Fly (Kabelzug)'],
      ['chest-supported-reverse-fly-dumbbell', 'dumbbell', 'Chest Supported Reverse Fly (Dumbbell)', 'Reverse Fly mit Brustauflage (Kurzhantel)'],
      ['band-pull-apart', 'band', 'Band Pull Apart', 'Band auseinanderziehen'],
    ],
  },
  {
    primary: ['delt_posterior'],
    secondary: ['traps_middle', 'rotator_cuff'],
    variants: [
      ['face-pull-cable', 'cable', 'Face Pull (Cable)', 'Face Pull (Kabelzug)', 'Face Pull'],
      ['face-pull-band', 'band', 'Face Pull (Band)', 'Face Pull (Band)'],
    ],
  },
  {
    primary: ['traps_lower', 'delt_lateral'],
    secondary: ['delt_posterior'],
    variants: [
      ['y-raise-dumbbell', 'dumbbell', 'Y Raise (Dumbbell)', 'Y-Heben (Kurzhantel)', 'Chest Supported Y Raise (Dumbbell)'],
      ['y-raise-cable', 'cable', 'Y Raise (Cable)', 'Y-Heben (Kabelzug)'],
    ],
  },
  {
    primary: ['rotator_cuff'],
    secondary: ['delt_posterior'],
    variants: [
      ['external-rotation-cable', 'cable', 'External Rotation (Cable)', 'Außenrotation (Kabelzug)'],
      ['external-rotation-dumbbell', 'dumbbell', 'External Rotation (Dumbbell)', 'Außenrotation (Kurzhantel)'],
    ],
  },
  {
    primary: ['neck_flexors'],
    secondary: [],
    variants: [
      ['neck-curl-plate', 'other', 'Neck Curl (Plate)', 'Nackenbeugen (Scheibe)', 'Lying Neck Curls'],
    ],
  },
  {
    primary: ['neck_extensors'],
    secondary: ['traps_upper'],
    variants: [
      ['neck-extension-plate', 'other', 'Neck Extension (Plate)', 'Nackenstrecken (Scheibe)', 'Lying Neck Extension'],
    ],
  },
];
