import { findNodeAtLocation, parseTree, visit, type JSONPath } from 'jsonc-parser';
import type { z } from 'zod';
import { UserError } from '../messages';

export const MEGABYTE = 1024 * 1024;
export const JSON_LIMITS = { megabytes: 2, depth: 20 } as const;

/** Counts UTF-8 bytes, without encoding a text that is plainly too long. */
export function isWithinJsonSize(text: string): boolean {
  const max = JSON_LIMITS.megabytes * MEGABYTE;
  return text.length <= max / 3 || (text.length <= max && new TextEncoder().encode(text).length <= max);
}

/** `JSON.parse` names no line, and knows no limit to nesting. */
function checkSyntax(text: string): void {
  let depth = 0;
  const enter = (): void => {
    if (++depth > JSON_LIMITS.depth) throw new UserError('imports.json.tooDeep', JSON_LIMITS);
  };
  const leave = (): void => void depth--;
  visit(
    text,
    {
      onObjectBegin: enter,
      onArrayBegin: enter,
      onObjectEnd: leave,
      onArrayEnd: leave,
      onError(_code, _offset, _length, line, column) {
        throw new UserError('imports.json.syntax', { line: line + 1, column: column + 1 });
      },
    },
    { disallowComments: true },
  );
}

/** The line of a field, or of the nearest thing around it when it is missing. */
function locate(text: string, path: JSONPath): { line: number; isPresent: boolean } {
  const root = parseTree(text)!;
  for (let length = path.length; ; length--) {
    const node = findNodeAtLocation(root, path.slice(0, length));
    if (node)
      return { line: text.slice(0, node.offset).split(/\r\n?|\n/).length, isPresent: length === path.length };
  }
}

const fieldName = (path: JSONPath): string =>
  path.map((step, index) => (typeof step === 'number' ? `[${step}]` : index ? `.${step}` : step)).join('');

/** Reads JSON from outside. Throws a `UserError` that names the limit passed, or the line and field at fault. */
export function readJson<T>(source: string, schema: z.ZodType<T>): T {
  if (!isWithinJsonSize(source)) throw new UserError('imports.json.tooLarge', JSON_LIMITS);
  const text = source.replace(/^\uFEFF/, '');
  checkSyntax(text);
  const result = schema.safeParse(JSON.parse(text));
  if (result.success) return result.data;
  const path = result.error.issues[0]!.path as JSONPath;
  if (path.length === 0) throw new UserError('imports.json.unknown');
  const { line, isPresent } = locate(text, path);
  throw new UserError(isPresent ? 'imports.json.invalid' : 'imports.json.missing', {
    line,
    field: fieldName(path),
  });
}
