import type { Movement } from '@/src/types/exercise-catalog';

// prettier-ignore
export const chestMovements = (): Movement[] => [
  {
    primary: ['pectoralis_major'],
    secondary: ['triceps_brachii', 'delt_anterior'],
    variants: [
      ['bench-press-barbell', 'barbell', 'Bench Press (Barbell)', 'Bankdrücken (Langhantel)', 'Bench Press', 'Flat Barbell Bench Press', 'Flat Bench'],
      ['bench-press-dumbbell', 'dumbbell', 'Bench Press (Dumbbell)', 'Bankdrücken (Kurzhantel)', 'Dumbbell Chest Press', 'Flat Dumbbell Bench Press'],
      ['bench-press-smith-machine', 'smith', 'Bench Press (Smith Machine)', 'Bankdrücken (Multipresse)'],
      ['bench-press-cable', 'cable', 'Bench Press (Cable)', 'Bankdrücken (Kabelzug)'],
      ['bench-press-band', 'band', 'Bench Press (Band)', 'Bankdrücken (Band)'],
      ['paused-bench-press-barbell', 'barbell', 'Paused Bench Press (Barbell)', 'Bankdrücken mit Pause (Langhantel)', 'Pause Bench Press'],
      ['wide-grip-bench-press-barbell', 'barbell', 'Wide Grip Bench Press (Barbell)', 'Breites Bankdrücken (Langhantel)'],
      ['feet-up-bench-press-barbell', 'barbell', 'Feet Up Bench Press (Barbell)', 'Bankdrücken mit erhobenen Füßen (Langhantel)', 'Larsen Press'],
      ['spoto-press-barbell', 'barbell', 'Spoto Press (Barbell)', 'Spoto Press (Langhantel)'],
      ['floor-press-barbell', 'barbell', 'Floor Press (Barbell)', 'Bodendrücken (Langhantel)'],
      ['floor-press-dumbbell', 'dumbbell', 'Floor Press (Dumbbell)', 'Bodendrücken (Kurzhantel)'],
      ['squeeze-press-dumbbell', 'dumbbell', 'Squeeze Press (Dumbbell)', 'Squeeze Press (Kurzhantel)', 'Hex Press (Dumbbell)'],
      ['chest-press-machine', 'machine', 'Chest Press (Machine)', 'Brustpresse (Maschine)', 'Chest Press', 'Seated Chest Press (Machine)'],
      ['chest-press-band', 'band', 'Chest Press (Band)', 'Brustpresse (Band)'],
      ['iso-lateral-chest-press-machine', 'machine', 'Iso-Lateral Chest Press (Machine)', 'Iso-laterale Brustpresse (Maschine)', 'Hammer Strength Chest Press', 'Chest Press (Plate Loaded)'],
      ['push-up', 'bodyweight', 'Push Up', 'Liegestütz', 'Press Up'],
      ['kneeling-push-up', 'bodyweight', 'Kneeling Push Up', 'Liegestütz auf Knien', 'Push Up (Knees)'],
      ['incline-push-up', 'bodyweight', 'Incline Push Up', 'Liegestütz mit erhöhten Händen'],
      ['deficit-push-up', 'bodyweight', 'Deficit Push Up', 'Defizit-Liegestütz'],
      ['clap-push-up', 'bodyweight', 'Clap Push Up', 'Klatsch-Liegestütz'],
      ['one-arm-push-up', 'bodyweight', 'One Arm Push Up', 'Einarmiger Liegestütz'],
      ['ring-push-up', 'bodyweight', 'Ring Push Up', 'Liegestütz an Ringen'],
    ],
  },
  {
    primary: ['pecs_clavicular'],
    secondary: ['delt_anterior', 'triceps_brachii'],
    variants: [
      ['incline-bench-press-barbell', 'barbell', 'Incline Bench Press (Barbell)', 'Schrägbankdrücken (Langhantel)', 'Incline Bench Press'],
      ['incline-bench-press-dumbbell', 'dumbbell', 'Incline Bench Press (Dumbbell)', 'Schrägbankdrücken (Kurzhantel)', 'Incline Dumbbell Press'],
      ['incline-bench-press-smith-machine', 'smith', 'Incline Bench Press (Smith Machine)', 'Schrägbankdrücken (Multipresse)'],
      ['incline-bench-press-cable', 'cable', 'Incline Bench Press (Cable)', 'Schrägbankdrücken (Kabelzug)'],
      ['incline-chest-press-machine', 'machine', 'Incline Chest Press (Machine)', 'Schräge Brustpresse (Maschine)', 'Incline Chest Press'],
      ['decline-push-up', 'bodyweight', 'Decline Push Up', 'Liegestütz mit erhöhten Füßen'],
    ],
  },
  {
    primary: ['pecs_sternocostal'],
    secondary: ['triceps_brachii', 'delt_anterior'],
    variants: [
      ['decline-bench-press-barbell', 'barbell', 'Decline Bench Press (Barbell)', 'Negativ-Bankdrücken (Langhantel)', 'Decline Bench Press'],
      ['decline-bench-press-dumbbell', 'dumbbell', 'Decline Bench Press (Dumbbell)', 'Negativ-Bankdrücken (Kurzhantel)'],
      ['decline-bench-press-smith-machine', 'smith', 'Decline Bench Press (Smith Machine)', 'Negativ-Bankdrücken (Multipresse)'],
      ['decline-bench-press-machine', 'machine', 'Decline Bench Press (Machine)', 'Negativ-Bankdrücken (Maschine)', 'Decline Chest Press (Machine)'],
      ['chest-dip', 'wholeBody', 'Chest Dip', 'Brust-Dip'],
      ['chest-dip-assisted', 'wholeBodyAssisted', 'Chest Dip (Assisted)', 'Brust-Dip (unterstützt)'],
      ['ring-dip', 'wholeBody', 'Ring Dip', 'Dip an Ringen'],
    ],
  },
  {
    primary: ['pectoralis_major'],
    secondary: ['delt_anterior'],
    variants: [
      ['chest-fly-dumbbell', 'dumbbell', 'Chest Fly (Dumbbell)', 'Fliegende (Kurzhantel)', 'Dumbbell Fly', 'Flat Dumbbell Fly'],
      ['chest-fly-band', 'band', 'Chest Fly (Band)', 'Fliegende (Band)'],
      ['chest-fly-machine', 'machine', 'Chest Fly (Machine)', 'Butterfly (Maschine)', 'Chest Fly', 'Pec Deck (Machine)', 'Butterfly (Pec Deck)', 'Pec Deck', 'Butterfly', 'Seated Machine Fly'],
      ['cable-crossover', 'cable', 'Cable Crossover', 'Kabelzug über Kreuz', 'Cable Fly Crossovers', 'Cable Fly', 'Chest Fly (Cable)'],
      ['seated-chest-fly-cable', 'cable', 'Seated Chest Fly (Cable)', 'Fliegende im Sitzen (Kabelzug)'],
      ['single-arm-crossover-cable', 'cable', 'Single Arm Crossover (Cable)', 'Einarmige Fliegende (Kabelzug)'],
      ['decline-chest-fly-dumbbell', 'dumbbell', 'Decline Chest Fly (Dumbbell)', 'Fliegende auf der Negativbank (Kurzhantel)'],
      ['around-the-world-dumbbell', 'dumbbell', 'Around the World (Dumbbell)', 'Around the World (Kurzhantel)', 'Around The World'],
      ['svend-press-plate', 'other', 'Svend Press (Plate)', 'Svend Press (Scheibe)', 'Plate Squeeze (Svend Press)', 'Plate Press'],
    ],
  },
  {
    primary: ['pecs_clavicular'],
    secondary: ['delt_anterior'],
    variants: [
      ['incline-chest-fly-dumbbell', 'dumbbell', 'Incline Chest Fly (Dumbbell)', 'Fliegende auf der Schrägbank (Kurzhantel)', 'Incline Dumbbell Fly'],
      ['incline-chest-fly-cable', 'cable', 'Incline Chest Fly (Cable)', 'Fliegende auf der Schrägbank (Kabelzug)'],
      ['low-cable-fly', 'cable', 'Low Cable Fly', 'Fliegende am unteren Kabelzug', 'Low Cable Fly Crossovers', 'Low to High Cable Fly'],
    ],
  },
  {
    primary: ['pectoralis_major', 'latissimus_dorsi'],
    secondary: ['triceps_brachii', 'serratus_anterior'],
    variants: [
      ['pullover-dumbbell', 'dumbbell', 'Pullover (Dumbbell)', 'Überzüge (Kurzhantel)', 'Pullover'],
    ],
  },
];
