import type { Movement } from '@/src/types/exercise-catalog';

// prettier-ignore
export const conditioningMovements = (): Movement[] => [
  {
    primary: ['quadriceps', 'gluteus_maximus', 'trapezius'],
    secondary: ['hamstring_complex', 'erector_spinae', 'deltoid'],
    variants: [
      ['clean-barbell', 'barbell', 'Clean (Barbell)', 'Umsetzen (Langhantel)', 'Clean'],
      ['clean-kettlebell', 'kettlebell', 'Clean (Kettlebell)', 'Umsetzen (Kettlebell)'],
      ['power-clean-barbell', 'barbell', 'Power Clean (Barbell)', 'Standumsetzen (Langhantel)', 'Power Clean'],
      ['hang-clean-barbell', 'barbell', 'Hang Clean (Barbell)', 'Umsetzen aus dem Hang (Langhantel)', 'Hang Clean'],
      ['clean-pull-barbell', 'barbell', 'Clean Pull (Barbell)', 'Zug eng (Langhantel)', 'Clean Pull'],
      ['snatch-barbell', 'barbell', 'Snatch (Barbell)', 'Reißen (Langhantel)', 'Snatch'],
      ['snatch-dumbbell', 'dumbbell', 'Snatch (Dumbbell)', 'Reißen (Kurzhantel)'],
      ['snatch-kettlebell', 'kettlebell', 'Snatch (Kettlebell)', 'Reißen (Kettlebell)'],
      ['power-snatch-barbell', 'barbell', 'Power Snatch (Barbell)', 'Standreißen (Langhantel)', 'Power Snatch'],
      ['hang-snatch-barbell', 'barbell', 'Hang Snatch (Barbell)', 'Reißen aus dem Hang (Langhantel)', 'Hang Snatch'],
      ['snatch-pull-barbell', 'barbell', 'Snatch Pull (Barbell)', 'Zug breit (Langhantel)', 'Snatch Pull'],
      ['high-pull-barbell', 'barbell', 'High Pull (Barbell)', 'Hoher Zug (Langhantel)', 'Deadlift High Pull', 'Deadlift High Pull (Barbell)', 'Sumo Deadlift High Pull (Barbell)'],
    ],
  },
  {
    primary: ['quadriceps', 'gluteus_maximus', 'delt_anterior'],
    secondary: ['trapezius', 'triceps_brachii', 'erector_spinae'],
    variants: [
      ['clean-and-jerk-barbell', 'barbell', 'Clean and Jerk (Barbell)', 'Stoßen (Langhantel)', 'Clean and Jerk', 'C&J'],
      ['clean-and-press-barbell', 'barbell', 'Clean and Press (Barbell)', 'Umsetzen und Drücken (Langhantel)', 'Clean and Press'],
      ['split-jerk-barbell', 'barbell', 'Split Jerk (Barbell)', 'Ausstoßen im Ausfallschritt (Langhantel)', 'Split Jerk'],
      ['push-jerk-barbell', 'barbell', 'Push Jerk (Barbell)', 'Standausstoßen (Langhantel)', 'Push Jerk'],
      ['thruster-barbell', 'barbell', 'Thruster (Barbell)', 'Thruster (Langhantel)'],
      ['thruster-dumbbell', 'dumbbell', 'Thruster (Dumbbell)', 'Thruster (Kurzhantel)'],
      ['thruster-kettlebell', 'kettlebell', 'Thruster (Kettlebell)', 'Thruster (Kettlebell)'],
      ['wall-ball', 'other', 'Wall Ball', 'Wall Ball'],
    ],
  },
  {
    primary: ['gluteus_maximus', 'hamstring_complex'],
    secondary: ['erector_spinae', 'rectus_abdominis'],
    variants: [
      ['kettlebell-swing', 'kettlebell', 'Kettlebell Swing', 'Kettlebell-Swing'],
    ],
  },
  {
    primary: ['deltoid', 'obliques'],
    secondary: ['gluteus_maximus', 'quadriceps'],
    variants: [
      ['turkish-get-up-kettlebell', 'kettlebell', 'Turkish Get Up (Kettlebell)', 'Türkisches Aufstehen (Kettlebell)', 'Turkish Get Up'],
    ],
  },
  {
    primary: ['wrist_flexors', 'traps_upper'],
    secondary: ['obliques', 'gluteus_maximus'],
    variants: [
      ['farmers-walk', 'distance', "Farmer's Walk", "Farmer's Walk", 'Farmers Carry'],
      ['suitcase-carry', 'distance', 'Suitcase Carry', 'Koffertragen'],
    ],
  },
  {
    primary: ['quadriceps', 'gluteus_maximus'],
    secondary: ['gastrocnemius'],
    variants: [
      ['sled-push', 'distance', 'Sled Push', 'Schlittenschieben'],
      ['box-jump', 'bodyweight', 'Box Jump', 'Kastensprung'],
      ['jump-squat', 'bodyweight', 'Jump Squat', 'Strecksprung'],
      ['jumping-lunge', 'bodyweight', 'Jumping Lunge', 'Ausfallschritt mit Sprung'],
      ['burpee', 'bodyweight', 'Burpee', 'Burpee'],
    ],
  },
  {
    primary: ['rectus_abdominis'],
    secondary: ['hip_flexors', 'delt_anterior'],
    variants: [
      ['mountain-climber', 'bodyweight', 'Mountain Climber', 'Bergsteiger'],
      ['ball-slam', 'other', 'Ball Slam', 'Medizinball-Slam'],
    ],
  },
  {
    primary: ['deltoid'],
    secondary: ['rectus_abdominis', 'wrist_flexors'],
    variants: [
      ['battle-ropes', 'timed', 'Battle Ropes', 'Battle Ropes'],
      ['boxing', 'timed', 'Boxing', 'Boxen'],
    ],
  },
  {
    primary: ['gastrocnemius'],
    secondary: ['quadriceps'],
    variants: [
      ['jump-rope', 'timed', 'Jump Rope', 'Seilspringen', 'Skipping'],
      ['jumping-jack', 'bodyweight', 'Jumping Jack', 'Hampelmann'],
    ],
  },
  {
    primary: ['quadriceps'],
    secondary: ['gastrocnemius', 'hamstring_complex', 'gluteus_maximus'],
    variants: [
      ['running', 'distance', 'Running', 'Laufen', 'Run', 'Jogging', 'Running (Outdoor)'],
      ['treadmill', 'distanceMachine', 'Treadmill', 'Laufband', 'Running (Treadmill)'],
      ['walking', 'distance', 'Walking', 'Gehen', 'Walk'],
      ['hiking', 'distance', 'Hiking', 'Wandern'],
      ['cycling', 'distance', 'Cycling', 'Radfahren', 'Bike'],
      ['indoor-cycling', 'distanceMachine', 'Indoor Cycling', 'Ergometer', 'Spinning', 'Stationary Bike'],
      ['air-bike', 'distanceMachine', 'Air Bike', 'Air Bike', 'Assault Bike'],
      ['elliptical-trainer', 'distanceMachine', 'Elliptical Trainer', 'Crosstrainer', 'Elliptical Machine'],
      ['stair-machine', 'timedMachine', 'Stair Machine', 'Treppensteiger', 'Stairmaster', 'Stair Machine (Steps)', 'Stair Machine (Floors)'],
    ],
  },
  {
    primary: ['latissimus_dorsi'],
    secondary: ['quadriceps', 'biceps_brachii', 'deltoid'],
    variants: [
      ['rowing-machine', 'distanceMachine', 'Rowing Machine', 'Rudergerät', 'Erg'],
      ['ski-erg', 'distanceMachine', 'Ski Erg', 'Ski-Ergometer'],
      ['swimming', 'distance', 'Swimming', 'Schwimmen'],
      ['climbing', 'timed', 'Climbing', 'Klettern', 'Bouldering'],
    ],
  },
];
