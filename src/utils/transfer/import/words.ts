const RECENT_WORDS = 100;

/** Lower case without accents or punctuation, so that headers, months and units compare as people mean them. */
export const plainWords = (text: string): string =>
  text
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\ufeff]/g, '')
    .replace(/#/g, ' number ')
    .replace(/[\s!-/:-@[-`{-~’]+/g, ' ')
    .trim();

/** Looks a text up among each meaning's spellings, which are separated by commas. */
export function vocabulary<T extends string>(spellings: Record<T, string>): (text: string) => T | undefined {
  const meanings = new Map(
    (Object.keys(spellings) as T[]).flatMap((meaning) =>
      spellings[meaning].split(',').map((spelling) => [plainWords(spelling), meaning] as const),
    ),
  );
  // A file repeats the same few words in every row.
  const recent = new Map<string, T | undefined>();
  return (text) => {
    if (recent.size > RECENT_WORDS) recent.clear();
    if (!recent.has(text)) recent.set(text, meanings.get(plainWords(text)));
    return recent.get(text);
  };
}
