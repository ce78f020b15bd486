import { Vocabulary, type Reading } from './vocabulary';
import { wordsOf } from './words';

export interface MatcherOptions<T> {
  /** An item's name, then its other names. A query's words may be spread over them. */
  textsOf(item: T): string[];
  /** Words that describe an item without naming it: they are found, and add nothing to its rank. */
  keywordsOf?(item: T): string;
  /** Added to the rank, where a name typed in full earns 1. No boost lifts a typo over a clean match. */
  boostOf?(item: T): number;
}

/** Scores of different matchers compare, so their matches can be merged with `bestMatches`. */
export interface Match<T> {
  item: T;
  score: number;
  /** How many of the query's words the item lacks. */
  missing: number;
}

export interface Matcher<T> {
  /** Best first. Items that lack some words appear only when none has them all. An empty query finds nothing. */
  search(query: string, limit?: number): T[];
  match(query: string, limit?: number): Match<T>[];
}

const FLAW_COST = 1000;
const MISSING_COST = 100_000;
/** Each word of a name counts this much of the one before it. */
const WORD_DECAY = 0.75;
/** Breaks ties in favour of an item's first name. */
const OTHER_NAME_SHARE = 0.97;
const FIT_WEIGHT = 0.6;
const MAX_QUERY_WORDS = 8;
const MAX_WORD_LENGTH = 40;
const MAX_SPACINGS = 6;
const SLICE_MS = 8;

/** The best of several lists of matches, each item once. */
export function bestMatches<T>(matches: readonly Match<T>[], limit = Infinity): Match<T>[] {
  const sorted = [...matches].sort((a, b) => b.score - a.score);
  const seen = new Set<T>();
  return sorted
    .filter(({ item, missing }) => missing === sorted[0]!.missing && !seen.has(item) && seen.add(item))
    .slice(0, limit);
}

class WordIndex<T> implements Matcher<T> {
  private readonly vocabulary = new Vocabulary();
  private readonly items: T[] = [];
  private readonly boosts: number[] = [];
  /** The item that each text belongs to. */
  private readonly owners: number[] = [];

  constructor(private readonly options: MatcherOptions<T>) {}

  add(item: T): void {
    const { textsOf, keywordsOf, boostOf } = this.options;
    textsOf(item).forEach((text, at) => this.addText(text, at === 0 ? 1 : OTHER_NAME_SHARE));
    if (keywordsOf) this.addText(keywordsOf(item), 0);
    this.boosts.push(boostOf?.(item) ?? 0);
    this.items.push(item);
  }

  search(query: string, limit?: number): T[] {
    return this.match(query, limit).map(({ item }) => item);
  }

  match(query: string, limit = Infinity): Match<T>[] {
    const words = wordsOf(query)
      .slice(0, MAX_QUERY_WORDS)
      .map((word) => word.slice(0, MAX_WORD_LENGTH));
    if (words.length === 0) return [];
    const known = new Map<string, Reading[]>();
    const read = (word: string): Reading[] => {
      if (!known.has(word)) known.set(word, this.vocabulary.readingsOf(word));
      return known.get(word)!;
    };
    const matches = this.vocabulary
      .spacingsOf(words)
      .slice(0, MAX_SPACINGS)
      .flatMap((spacing, at) =>
        this.rank(spacing.map(read), at === 0 ? Math.floor(words.length / 2) : 0, limit),
      );
    return bestMatches(matches, limit);
  }

  private addText(text: string, weight: number): void {
    if (!text) return;
    const words = wordsOf(text);
    const id = this.owners.push(this.items.length) - 1;
    let share = (weight * (1 - WORD_DECAY)) / (1 - WORD_DECAY ** words.length);
    for (let at = 0; at < words.length; at++, share *= WORD_DECAY) this.vocabulary.add(words[at]!, id, share);
  }

  /** Runs on every keystroke without a JIT, hence the typed arrays and plain loops. */
  private rank(words: Reading[][], mayLack: number, limit: number): Match<T>[] {
    const { owners, items, boosts } = this;
    const [covered, textTurn] = [new Float32Array(owners.length), new Uint8Array(owners.length)];
    const [bestCover, fits] = [new Float32Array(items.length), new Float64Array(items.length)];
    const [itemTurn, found] = [new Uint8Array(items.length), new Uint8Array(items.length)];
    const touched: number[] = [];

    words.forEach((readings, index) => {
      // Readings come best first, so a word counts once for each text and item, at its best.
      const turn = index + 1;
      for (const { term, fit, flaws } of readings) {
        const { texts, shares } = term;
        const gain = (FIT_WEIGHT * fit) / words.length - FLAW_COST * flaws;
        for (let at = 0; at < texts.length; at++) {
          const text = texts[at]!;
          if (textTurn[text] === turn) continue;
          textTurn[text] = turn;
          const item = owners[text]!;
          const cover = (covered[text]! += shares[at]! * fit);
          if (cover > bestCover[item]!) bestCover[item] = cover;
          if (itemTurn[item] === turn) continue;
          itemTurn[item] = turn;
          fits[item]! += gain;
          if (found[item]!++ === 0) touched.push(item);
        }
      }
    });

    let best: Match<T>[] = [];
    let floor = -Infinity;
    touched.forEach((item) => {
      const missing = words.length - found[item]!;
      const score = fits[item]! + bestCover[item]! + boosts[item]! - MISSING_COST * missing;
      if (missing > mayLack || score <= floor) return;
      if (best.push({ item: items[item]!, score, missing }) < 3 * limit) return;
      best = best.sort((a, b) => b.score - a.score).slice(0, limit);
      floor = best[limit - 1]?.score ?? floor;
    });
    return best;
  }
}

/** As-you-type search that forgives typos, accents, plurals, word order and "pullup" for "pull up". */
export function createMatcher<T>(items: readonly T[], options: MatcherOptions<T>): Matcher<T> {
  const index = new WordIndex(options);
  items.forEach((item) => index.add(item));
  return index;
}

/** For thousands of items: pauses every few milliseconds, so that the screen keeps answering. */
export async function createMatcherInSlices<T>(
  items: readonly T[],
  options: MatcherOptions<T>,
): Promise<Matcher<T>> {
  const index = new WordIndex(options);
  for (let at = 0; at < items.length;) {
    if (at > 0) await new Promise((resume) => setTimeout(resume, 0));
    const pauseAt = Date.now() + SLICE_MS;
    do index.add(items[at++]!);
    while (at < items.length && Date.now() < pauseAt);
  }
  return index;
}
