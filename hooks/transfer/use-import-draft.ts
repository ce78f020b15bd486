import { useMemo, useState } from 'react';
import type { Answers, Columns, Draft, ImportSource, Moment } from '@/src/types/imports';
import { openQuestions, readDraft, withImpliedAnswers } from '@/src/utils/transfer/import/draft';

export type ReadableSource = Exclude<ImportSource, { kind: 'shared' }>;

export interface ImportDraft {
  draft: Draft;
  answers: Answers;
  isSettled: boolean;
  /** Corrected starts, by the item's index. */
  corrected: Record<number, Moment>;
  answer(answers: Answers): void;
  correctStart(index: number, start: Moment): void;
}

/** The file's content, as the user's answers and corrected dates make it. */
export function useImportDraft(source: ReadableSource, columns: Columns): ImportDraft {
  const [answers, setAnswers] = useState<Answers>({});
  const [starts, setStarts] = useState<Record<number, Moment>>({});
  const read = useMemo(
    () => (source.kind === 'json' ? source.draft : readDraft(source.table, columns, answers)),
    [source, columns, answers],
  );
  const draft = useMemo(
    () => ({
      ...read,
      items: read.items.map((item, index) => (starts[index] ? { ...item, start: starts[index] } : item)),
    }),
    [read, starts],
  );
  return {
    draft,
    answers: withImpliedAnswers(answers),
    isSettled: openQuestions(read.questions, answers).length === 0,
    corrected: starts,
    answer: (given) => setAnswers({ ...answers, ...given }),
    correctStart: (index, start) => setStarts({ ...starts, [index]: start }),
  };
}
