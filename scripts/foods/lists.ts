import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A line of `staples.txt` or `typical.txt`. */
export interface Listed {
  key: string;
  isMostCommon: boolean;
  name: string;
  nameDe: string;
  otherNames: string[];
  /** The columns that only `typical.txt` has. */
  rest: string[];
}

export function readList(file: 'staples.txt' | 'typical.txt'): Listed[] {
  const list = readFileSync(join(__dirname, file), 'utf8')
    .split(/\r?\n/)
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => {
      const [key = '', name = '', nameDe = '', otherNames = '', ...rest] = line.split('|');
      const others = otherNames.split(';').filter(Boolean);
      return {
        key: key.replace('*', ''),
        isMostCommon: key.startsWith('*'),
        name,
        nameDe,
        otherNames: others,
        rest,
      };
    });
  const repeated = list.find(({ key }, at) => list.findIndex((other) => other.key === key) < at);
  if (repeated) throw new Error(`${file} lists ${repeated.key} twice`);
  return list;
}
