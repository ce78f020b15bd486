import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { openImportFile } from '@/services/transfer/import/open-file';
import { readStoredLog } from '@/services/transfer/import/stored-log';
import type { Answers, Draft, DraftItem, Moment } from '@/src/types/imports';
import { SET_TYPES } from '@/src/types/training';
import { sumBy } from '@/src/utils/collections';
import { instantOf } from '@/src/utils/local-day';
import { UserError } from '@/src/utils/messages';
import { openQuestions, readDraft, workoutsIn } from '@/src/utils/transfer/import/draft';
import { matchNames } from '@/src/utils/transfer/import/match-names';
import { draftSetsOf, reviewItems, setsOutOfRange } from '@/src/utils/transfer/import/review';
import { roundTo } from '@/src/utils/units';
import { createNodeCore } from '../../support/node-core';
import type { Probe } from '../main';

/** A local time without a zone, or the day alone where the file gives no time. */
export const momentText = ({ date, second }: Moment): string =>
  second === null ? date : new Date(instantOf(date, 0, 0) + second * 1000).toISOString().slice(0, 19);

async function draftOf(file: string, unit: string | undefined): Promise<Draft> {
  if (unit !== undefined && unit !== 'kg' && unit !== 'lb') throw new Error('--unit is kg or lb');
  const source = await openImportFile({
    name: basename(file),
    size: statSync(file).size,
    bytes: async () => readFileSync(file),
  });
  if (source.kind === 'shared') throw new UserError('imports.shared');
  if (source.kind === 'json') return source.draft;
  if (!source.columns) throw new UserError('imports.columns.unknown');
  const answers: Answers = { weightUnit: unit };
  const draft = readDraft(source.table, source.columns, answers);
  const [open] = openQuestions(draft.questions, answers);
  if (open) throw new UserError(`imports.questions.${open}.text`, { example: draft.questions[open]! });
  if (draft.items.length === 0 && draft.skippedMeasures.length === 0)
    throw new UserError('imports.refusal.nothingUsable');
  return draft;
}

function bodyTotals(items: readonly DraftItem[]): object {
  const readings = items.filter((item) => item.kind === 'reading');
  const weighIns = readings.filter(({ site }) => site === 'weight').length;
  return { weighIns, girthValues: readings.length - weighIns };
}

/** What the preview finds on a fresh install. Totals are of the file as written, flagged items included. */
export const probe: Probe = async (file, { unit }) => {
  const { kind, items, skippedRows } = await draftOf(file, unit);
  const log = await (await createNodeCore()).db.read(readStoredLog);
  const matches = matchNames(items, log);
  const workouts = workoutsIn(items);
  const sets = workouts.flatMap(draftSetsOf);
  const starts = items.flatMap(({ start }) => (start ? momentText(start) : [])).sort();
  const unreadCells = workouts.flatMap(({ unread }) => unread);
  return {
    workouts: workouts.length,
    ...(kind === 'body' && bodyTotals(items)),
    sets: Object.fromEntries(SET_TYPES.map((type) => [type, sets.filter((set) => set.type === type).length])),
    volumeKg: roundTo(
      sumBy(sets, (set) => (set.type === 'warmup' ? 0 : (set.weightKg ?? 0) * (set.reps ?? 0))),
      2,
    ),
    firstStart: starts[0] ?? null,
    lastStart: starts.at(-1) ?? null,
    duplicates: reviewItems(items, matches, log).flatMap(({ index, item, duplicateOf }) =>
      typeof duplicateOf === 'number'
        ? { workout: index + 1, of: duplicateOf + 1, start: momentText(item.start!) }
        : [],
    ),
    invalidDates: items.flatMap(({ start, startText }, index) =>
      start ? [] : { workout: index + 1, text: startText },
    ),
    outOfRange: workouts.flatMap((workout, index) =>
      setsOutOfRange(workout).map(({ reps, weightKg }) => ({ workout: index + 1, reps, weightKg })),
    ),
    matchedSets: sumBy(matches, (match) => (match.exercise?.source === 'catalog' ? match.sets : 0)),
    ...(unreadCells.length > 0 && { unreadCells }),
    ...(skippedRows.length > 0 && { skippedRows }),
  };
};
