import type { Movement } from '@/src/types/exercise-catalog';

// prettier-ignore
export const backMovements = (): Movement[] => [
  {
    primary: ['latissimus_dorsi'],
    secondary: ['biceps_brachii', 'rhomboids', 'teres_major'],
    variants: [
      ['pull-up', 'wholeBody', 'Pull Up', 'Klimmzug'],
      ['pull-up-assisted', 'wholeBodyAssisted', 'Pull Up (Assisted)', 'Klimmzug (unterstützt)', 'Pull Up (Band)'],
      ['wide-pull-up', 'wholeBody', 'Wide Pull Up', 'Breiter Klimmzug', 'Wide Grip Pull Up'],
      ['neutral-grip-pull-up', 'wholeBody', 'Neutral Grip Pull Up', 'Klimmzug im Neutralgriff'],
      ['negative-pull-up', 'bodyweight', 'Negative Pull Up', 'Negativer Klimmzug'],
      ['kipping-pull-up', 'bodyweight', 'Kipping Pull Up', 'Kipping-Klimmzug'],
      ['lat-pulldown-cable', 'cable', 'Lat Pulldown (Cable)', 'Latzug (Kabelzug)', 'Lat Pulldown', 'Latziehen (Kabel)'],
      ['lat-pulldown-machine', 'machine', 'Lat Pulldown (Machine)', 'Latzug (Maschine)'],
      ['lat-pulldown-band', 'band', 'Lat Pulldown (Band)', 'Latzug (Band)'],
      ['wide-grip-lat-pulldown-cable', 'cable', 'Wide Grip Lat Pulldown (Cable)', 'Breiter Latzug (Kabelzug)'],
      ['close-grip-lat-pulldown-cable', 'cable', 'Close Grip Lat Pulldown (Cable)', 'Enger Latzug (Kabelzug)', 'V Bar Pulldown'],
      ['reverse-grip-lat-pulldown-cable', 'cable', 'Reverse Grip Lat Pulldown (Cable)', 'Latzug im Untergriff (Kabelzug)', 'Lat Pulldown - Underhand (Cable)'],
      ['single-arm-lat-pulldown-cable', 'cable', 'Single Arm Lat Pulldown (Cable)', 'Einarmiger Latzug (Kabelzug)', 'Single Arm Lat Pulldown'],
      ['kneeling-pulldown-band', 'band', 'Kneeling Pulldown (Band)', 'Latzug im Knien (Band)'],
    ],
  },
  {
    primary: ['latissimus_dorsi', 'biceps_brachii'],
    secondary: ['rhomboids', 'brachialis'],
    variants: [
      ['chin-up', 'wholeBody', 'Chin Up', 'Klimmzug im Untergriff'],
      ['chin-up-assisted', 'wholeBodyAssisted', 'Chin Up (Assisted)', 'Klimmzug im Untergriff (unterstützt)'],
    ],
  },
  {
    primary: ['latissimus_dorsi'],
    secondary: ['triceps_brachii', 'biceps_brachii', 'pectoralis_major'],
    variants: [
      ['muscle-up', 'wholeBody', 'Muscle Up', 'Muscle-up'],
    ],
  },
  {
    primary: ['latissimus_dorsi'],
    secondary: ['teres_major', 'triceps_long_head'],
    variants: [
      ['straight-arm-pulldown-cable', 'cable', 'Straight Arm Pulldown (Cable)', 'Latzug mit gestreckten Armen (Kabelzug)', 'Straight Arm Lat Pulldown (Cable)', 'Straight Arm Pulldown', 'Cable Pullover', 'Lat Prayer'],
      ['rope-straight-arm-pulldown', 'cable', 'Rope Straight Arm Pulldown', 'Latzug mit gestreckten Armen am Seil'],
      ['pullover-machine', 'machine', 'Pullover (Machine)', 'Überzüge (Maschine)'],
    ],
  },
  {
    primary: ['latissimus_dorsi', 'rhomboids', 'traps_middle'],
    secondary: ['biceps_brachii', 'delt_posterior', 'erector_spinae'],
    variants: [
      ['bent-over-row-barbell', 'barbell', 'Bent Over Row (Barbell)', 'Vorgebeugtes Rudern (Langhantel)', 'Barbell Row', 'Bent Over Row', 'BOR'],
      ['bent-over-row-dumbbell', 'dumbbell', 'Bent Over Row (Dumbbell)', 'Vorgebeugtes Rudern (Kurzhantel)'],
      ['bent-over-row-smith-machine', 'smith', 'Bent Over Row (Smith Machine)', 'Vorgebeugtes Rudern (Multipresse)', 'Smith Machine Row'],
      ['bent-over-row-band', 'band', 'Bent Over Row (Band)', 'Vorgebeugtes Rudern (Band)'],
      ['underhand-row-barbell', 'barbell', 'Underhand Row (Barbell)', 'Rudern im Untergriff (Langhantel)', 'Bent Over Row - Underhand (Barbell)', 'Yates Row'],
      ['pendlay-row-barbell', 'barbell', 'Pendlay Row (Barbell)', 'Pendlay-Rudern (Langhantel)', 'Pendlay Row'],
      ['t-bar-row', 'other', 'T Bar Row', 'T-Bar-Rudern'],
      ['landmine-row', 'other', 'Landmine Row', 'Landmine-Rudern'],
      ['meadows-row', 'other', 'Meadows Row', 'Meadows-Rudern', 'Meadows Rows (Barbell)'],
      ['gorilla-row-kettlebell', 'kettlebell', 'Gorilla Row (Kettlebell)', 'Gorilla-Rudern (Kettlebell)'],
    ],
  },
  {
    primary: ['latissimus_dorsi', 'rhomboids', 'traps_middle'],
    secondary: ['biceps_brachii', 'delt_posterior'],
    variants: [
      ['one-arm-row-dumbbell', 'dumbbell', 'One Arm Row (Dumbbell)', 'Einarmiges Rudern (Kurzhantel)', 'Dumbbell Row', 'Bent Over One Arm Row (Dumbbell)', 'Single Arm Dumbbell Row', 'Kroc Row'],
      ['seated-row-cable', 'cable', 'Seated Row (Cable)', 'Rudern im Sitzen (Kabelzug)', 'Seated Row', 'Cable Row', 'Seated Cable Row - V Grip (Cable)'],
      ['seated-row-machine', 'machine', 'Seated Row (Machine)', 'Rudern im Sitzen (Maschine)', 'Machine Row'],
      ['bar-grip-seated-row-cable', 'cable', 'Bar Grip Seated Row (Cable)', 'Rudern im Sitzen mit Stange (Kabelzug)'],
      ['wide-grip-seated-row-cable', 'cable', 'Wide Grip Seated Row (Cable)', 'Breites Rudern im Sitzen (Kabelzug)', 'Seated Cable Row - Bar Wide Grip'],
      ['single-arm-row-cable', 'cable', 'Single Arm Row (Cable)', 'Einarmiges Rudern (Kabelzug)'],
      ['iso-lateral-row-machine', 'machine', 'Iso-Lateral Row (Machine)', 'Iso-laterales Rudern (Maschine)', 'Hammer Strength Row'],
      ['iso-lateral-low-row-machine', 'machine', 'Iso-Lateral Low Row (Machine)', 'Iso-laterales Rudern von unten (Maschine)', 'Iso-Lateral Low Row', 'Low Row (Machine)'],
      ['iso-lateral-high-row-machine', 'machine', 'Iso-Lateral High Row (Machine)', 'Iso-laterales Rudern von oben (Maschine)', 'High Row (Machine)'],
      ['chest-supported-row-dumbbell', 'dumbbell', 'Chest Supported Row (Dumbbell)', 'Rudern mit Brustauflage (Kurzhantel)', 'Chest Supported Incline Row (Dumbbell)', 'Incline Row (Dumbbell)'],
      ['chest-supported-row-machine', 'machine', 'Chest Supported Row (Machine)', 'Rudern mit Brustauflage (Maschine)'],
      ['seal-row-barbell', 'barbell', 'Seal Row (Barbell)', 'Seal Row (Langhantel)'],
      ['seal-row-dumbbell', 'dumbbell', 'Seal Row (Dumbbell)', 'Seal Row (Kurzhantel)'],
      ['inverted-row', 'bodyweight', 'Inverted Row', 'Umgekehrtes Rudern', 'Inverted Row (Bodyweight)', 'Australian Pull Up'],
      ['ring-row', 'bodyweight', 'Ring Row', 'Rudern an Ringen', 'Low Row (Suspension)', 'TRX Row'],
      ['renegade-row-dumbbell', 'dumbbell', 'Renegade Row (Dumbbell)', 'Renegade Row (Kurzhantel)'],
    ],
  },
  {
    primary: ['traps_upper'],
    secondary: ['wrist_flexors'],
    variants: [
      ['shrug-dumbbell', 'dumbbell', 'Shrug (Dumbbell)', 'Schulterheben (Kurzhantel)', 'Shrug'],
      ['shrug-barbell', 'barbell', 'Shrug (Barbell)', 'Schulterheben (Langhantel)'],
      ['shrug-smith-machine', 'smith', 'Shrug (Smith Machine)', 'Schulterheben (Multipresse)'],
      ['shrug-machine', 'machine', 'Shrug (Machine)', 'Schulterheben (Maschine)'],
      ['shrug-cable', 'cable', 'Shrug (Cable)', 'Schulterheben (Kabelzug)'],
    ],
  },
  {
    primary: ['traps_lower'],
    secondary: ['latissimus_dorsi'],
    variants: [
      ['scapular-pull-up', 'bodyweight', 'Scapular Pull Up', 'Schulterblatt-Klimmzug'],
    ],
  },
  {
    primary: ['erector_spinae', 'gluteus_maximus', 'hamstring_complex'],
    secondary: ['quadriceps', 'trapezius', 'wrist_flexors'],
    variants: [
      ['deadlift-barbell', 'barbell', 'Deadlift (Barbell)', 'Kreuzheben (Langhantel)', 'Deadlift', 'Conventional Deadlift', 'DL'],
      ['deadlift-dumbbell', 'dumbbell', 'Deadlift (Dumbbell)', 'Kreuzheben (Kurzhantel)'],
      ['deadlift-smith-machine', 'smith', 'Deadlift (Smith Machine)', 'Kreuzheben (Multipresse)'],
      ['deadlift-kettlebell', 'kettlebell', 'Deadlift (Kettlebell)', 'Kreuzheben (Kettlebell)'],
      ['deadlift-band', 'band', 'Deadlift (Band)', 'Kreuzheben (Band)'],
      ['deficit-deadlift-barbell', 'barbell', 'Deficit Deadlift (Barbell)', 'Defizit-Kreuzheben (Langhantel)'],
      ['paused-deadlift-barbell', 'barbell', 'Paused Deadlift (Barbell)', 'Kreuzheben mit Pause (Langhantel)'],
      ['snatch-grip-deadlift-barbell', 'barbell', 'Snatch Grip Deadlift (Barbell)', 'Kreuzheben im Reißgriff (Langhantel)'],
    ],
  },
  {
    primary: ['erector_spinae', 'trapezius'],
    secondary: ['gluteus_maximus', 'hamstring_complex', 'wrist_flexors'],
    variants: [
      ['rack-pull-barbell', 'barbell', 'Rack Pull (Barbell)', 'Rack Pull (Langhantel)', 'Rack Pull', 'Block Pull'],
    ],
  },
  {
    primary: ['erector_spinae'],
    secondary: ['gluteus_maximus', 'hamstring_complex'],
    variants: [
      ['back-extension', 'bodyweight', 'Back Extension', 'Rückenstrecken', 'Back Extension (Hyperextension)', 'Hyperextension'],
      ['back-extension-machine', 'machine', 'Back Extension (Machine)', 'Rückenstrecken (Maschine)'],
      ['superman', 'bodyweight', 'Superman', 'Superman'],
      ['jefferson-curl-dumbbell', 'dumbbell', 'Jefferson Curl (Dumbbell)', 'Jefferson Curl (Kurzhantel)', 'Jefferson Curl'],
    ],
  },
];
