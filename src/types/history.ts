import type { LocalDate } from './core';
import type { Bests, Exercise, RecordKind, Workout, WorkoutSet } from './training';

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

/** What one exercise came to in one finished workout. */
export interface LiftResult extends Bests {
  workoutId: string;
  date: LocalDate;
  volumeKg: number;
}

export type ProgressMetric = RecordKind | 'volumeKg';

/** A set, and the workout it was done in. */
export interface DatedSet {
  workoutId: string;
  date: LocalDate;
  set: WorkoutSet;
}

export interface PersonalRecord extends DatedSet {
  kind: RecordKind;
  value: number;
  /** The bodyweight that went into the value, if any did. */
  bodyweightKg: number | null;
}

export interface BrokenRecord extends PersonalRecord {
  exerciseId: string;
  previous: number;
}

export interface WorkoutDetail {
  workout: Workout;
  exercises: Record<string, Exercise>;
  records: BrokenRecord[];
}

export interface ExerciseProgress {
  /** Oldest first. */
  results: LiftResult[];
  records: PersonalRecord[];
  /** Fewest reps first. */
  repBests: DatedSet[];
}

/** An end that is left out is open. */
export interface DateSpan {
  from?: LocalDate;
  /** The first day that lies outside. */
  before?: LocalDate;
}

export interface TrainedDay {
  date: LocalDate;
  workouts: number;
}

export interface TrainedYear {
  lastDate: LocalDate;
  workouts: number;
}

export type DescribedExercise = Exercise & { instructions: string | null };
