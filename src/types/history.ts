import type { Exercise, Workout } from './training';

/** A finished workout as a list shows it. */
export interface WorkoutOverview extends Omit<Workout, 'lifts'> {
  exercises: Pick<Exercise, 'id' | 'name' | 'nameDe'>[];
  volumeKg: number;
  workSets: number;
}

export interface Photo {
  id: string;
  /** Null when its file is missing. */
  uri: string | null;
}
