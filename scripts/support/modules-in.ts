import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

/** The modules of a folder by name, each loaded when it is called for. */
export function modulesIn<T>(folder: string): Map<string, () => T> {
  const files = readdirSync(folder)
    .filter((file) => file.endsWith('.ts'))
    .sort();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would bypass the .sql loader
  return new Map(files.map((file) => [parse(file).name, () => require(join(folder, file)) as T]));
}
