import type { Translation } from '@/src/types/translation';
import type { exercises as english } from '../en/exercises';
import { muscles } from './muscles';

export const exercises: Translation<typeof english> = {
  muscles,
  equipment: {
    barbell: 'Langhantel',
    ezBar: 'SZ-Stange',
    smith: 'Multipresse',
    dumbbell: 'Kurzhantel',
    kettlebell: 'Kettlebell',
    cable: 'Kabelzug',
    machine: 'Maschine',
    bodyweight: 'Körpergewicht',
    band: 'Band',
    other: 'Sonstiges',
  },
  tracking: {
    weight: 'Gewicht × Wdh.',
    bodyweight: 'Wdh. mit Körpergewicht',
    assisted: 'Wdh. mit Unterstützung',
    time: 'Zeit',
    distance: 'Distanz',
  },
};
