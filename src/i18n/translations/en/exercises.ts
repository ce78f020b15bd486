import { muscles } from './muscles';

export const exercises = {
  muscles,
  equipment: {
    barbell: 'Barbell',
    ezBar: 'EZ bar',
    smith: 'Smith machine',
    dumbbell: 'Dumbbell',
    kettlebell: 'Kettlebell',
    cable: 'Cable',
    machine: 'Machine',
    bodyweight: 'Bodyweight',
    band: 'Band',
    other: 'Other',
  },
  tracking: {
    weight: 'Weight × reps',
    bodyweight: 'Bodyweight reps',
    assisted: 'Assisted reps',
    time: 'Time',
    distance: 'Distance',
  },
};
