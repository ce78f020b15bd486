import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Core } from '@/services/core';
import { commitImport } from '@/services/transfer/import/commit-import';
import { openImportFile } from '@/services/transfer/import/open-file';
import { readStoredLog } from '@/services/transfer/import/stored-log';
import type { Answers } from '@/src/types/imports';
import { readDraft } from '@/src/utils/transfer/import/draft';
import { matchNames, type NameChoices } from '@/src/utils/transfer/import/match-names';
import { isTickedByDefault, reviewItems } from '@/src/utils/transfer/import/review';

export const samplePath = (name: string) => join(__dirname, '../fixtures/imports', name);
export const sample = (name: string) => readFileSync(samplePath(name), 'utf8');

export function openText(content: string | Uint8Array, name = 'export.csv') {
  const bytes = Buffer.from(content);
  return openImportFile({ name, size: bytes.length, bytes: async () => bytes });
}

export async function draftOf(content: string | Uint8Array, answers: Answers = {}) {
  const source = await openText(content);
  if (source.kind === 'json') return source.draft;
  if (source.kind === 'table' && source.columns) return readDraft(source.table, source.columns, answers);
  throw new Error('The columns are unknown');
}

/** Confirms the preview as it opens. */
export async function importText(core: Core, content: string, answers: Answers = {}, choices?: NameChoices) {
  const { items } = await draftOf(content, answers);
  const log = await core.db.read(readStoredLog);
  const matches = matchNames(items, log, choices);
  const ticked = reviewItems(items, matches, log).filter(isTickedByDefault);
  const { id, added } = await commitImport(core, {
    fileName: 'export.csv',
    items: ticked.map(({ item }) => item),
    matches,
  });
  return { id, ...added };
}
