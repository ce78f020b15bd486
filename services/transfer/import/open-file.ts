import type { ImportSource } from '@/src/types/imports';
import type { PickedFile } from '@/src/types/streams';
import { UserError } from '@/src/utils/messages';
import { WORKOUT_JSON } from '@/src/utils/transfer/export/workout-json';
import { detectColumns } from '@/src/utils/transfer/import/columns';
import { readTable } from '@/src/utils/transfer/import/table';
import { JSON_LIMITS, MEGABYTE, readJson } from '@/src/utils/transfer/read-json';
import { SHARE_HEADER } from '@/src/validators/share';
import { jsonEnvelopeSchema, workoutJsonSchema } from '@/src/validators/workout-json';

const CSV_LIMIT_MEGABYTES = 25;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new UserError('imports.refusal.notText', undefined, { cause });
  }
}

function openJson(fileName: string, text: string): ImportSource {
  const envelope = readJson(text, jsonEnvelopeSchema);
  if (envelope.format !== WORKOUT_JSON.format) {
    if (envelope.format === SHARE_HEADER.format) return { fileName, kind: 'shared' };
  } else if (Number(envelope.version) > WORKOUT_JSON.version) throw new UserError('imports.refusal.newer');
  const draft = readJson(text, workoutJsonSchema);
  if (draft.items.length === 0) throw new UserError('imports.refusal.empty');
  return { fileName, kind: 'json', draft };
}

/** Finds out what a file is. It stores nothing, and throws a `UserError` that says why a file cannot be read. */
export async function openImportFile(
  file: Pick<PickedFile, 'name' | 'size' | 'bytes'>,
): Promise<ImportSource> {
  const isNamedJson = /\.json$/i.test(file.name);
  if (isNamedJson && file.size > JSON_LIMITS.megabytes * MEGABYTE)
    throw new UserError('imports.json.tooLarge', JSON_LIMITS);
  if (file.size > CSV_LIMIT_MEGABYTES * MEGABYTE)
    throw new UserError('imports.refusal.tooLarge', { megabytes: CSV_LIMIT_MEGABYTES });
  const text = decode(await file.bytes());
  if (isNamedJson || /^\s*(\{|\[\s*[[{])/.test(text)) return openJson(file.name, text);
  const table = readTable(text);
  return { fileName: file.name, kind: 'table', table, columns: detectColumns(table) };
}
