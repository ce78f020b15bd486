import type { Answers, Columns, Draft, DraftItem, DraftWorkout, Questions, Table } from '@/src/types/imports';
import { readBodyRows } from './body-rows';
import { Cells } from './cells';
import { readWorkoutRows } from './workout-rows';

/** Strong's comma format names neither unit, and its lifters use miles with pounds. */
export const withImpliedAnswers = (answers: Answers): Answers =>
  answers.weightUnit ? { distanceUnit: answers.weightUnit === 'kg' ? 'km' : 'mi', ...answers } : answers;

export const openQuestions = (questions: Questions, answers: Answers): (keyof Answers)[] =>
  (Object.keys(questions) as (keyof Answers)[]).filter((key) => !withImpliedAnswers(answers)[key]);

/** Amounts are provisional for as long as a question is open. */
export function readDraft(table: Table, columns: Columns, answers: Answers): Draft {
  const cells = new Cells(table, columns, withImpliedAnswers(answers));
  return columns.exercise === undefined ? readBodyRows(cells) : readWorkoutRows(cells);
}

export const workoutsIn = (items: readonly DraftItem[]): DraftWorkout[] =>
  items.filter((item) => item.kind === 'workout');
