const SEPARATORS = /[^a-z0-9\u00df-\u1fff\u3040-\ud7ff]+/;
const NON_ASCII = /[^ -~]/;
const MARKS = /[\u0300-\u036f\u2019]/g;

const FILLERS = new Set(['and', 'with', 'of', 'or', 'in', 'the', 'und', 'mit', 'von', 'oder']);

/** Lower-case words without accents. Fillers such as "with" are dropped, unless nothing else remains. */
export function wordsOf(text: string): string[] {
  let plain = text.toLowerCase();
  if (NON_ASCII.test(plain)) plain = plain.normalize('NFD').replace(MARKS, '').replace(/ß/g, 'ss');
  const words = plain.replace(/'/g, '').split(SEPARATORS).filter(Boolean);
  const meaningful = words.filter((word) => !FILLERS.has(word));
  return meaningful.length > 0 ? meaningful : words;
}

/** Makes "haehnchen" equal to "hähnchen", whose dots are gone by now. */
export const foldUmlauts = (word: string): string => word.replace(/([aou])e/g, '$1');

/** The first that fits applies. They need only give a singular and its plural the same stem. */
const ENDINGS: [RegExp, string][] = [
  [/([^aeiou])(ies?|ys?)$/, '$1i'],
  [/(ch|sh|ss|x)es?$/, '$1'],
  [/(l|ea|oa)ves$/, '$1f'],
  [/(..[^s])s$/, '$1'],
  [/^(ab|up)s$/, '$1'],
  [/(....el?)n$/, '$1'],
];

/** One form for an English or German word and its plural. */
export function stemOf(word: string): string {
  const ending = ENDINGS.find(([pattern]) => pattern.test(word));
  return foldUmlauts(ending ? word.replace(...ending) : word);
}
