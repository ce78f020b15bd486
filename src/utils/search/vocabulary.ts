import SearchableMap from 'minisearch/SearchableMap';
import { foldUmlauts, stemOf } from './words';

/** A word of the indexed texts: which texts hold it, and what share of each it makes up. */
export interface Term {
  stem: string;
  texts: number[];
  shares: number[];
}

/** What a typed word may stand for. */
export interface Reading {
  term: Term;
  /** 1 for the whole word, less for a part of it. */
  fit: number;
  /** 0 for the word or its beginning, 1 per slip of the finger. */
  flaws: number;
}

const MIN_TYPO_LENGTH = 4;
const TWO_TYPOS_LENGTH = 7;
const MIN_PART_LENGTH = 3;

const swapsOf = (word: string): string[] =>
  [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));

export class Vocabulary {
  private readonly tree = new SearchableMap<Term>();
  private readonly terms: Term[] = [];
  /** Spares stemming a word again each time it occurs. */
  private readonly byWord = new Map<string, Term>();

  add(word: string, text: number, share: number): void {
    const term = this.byWord.get(word) ?? this.learn(word);
    term.texts.push(text);
    term.shares.push(share);
  }

  /** Best first. */
  readingsOf(word: string): Reading[] {
    const [stem, typed] = [stemOf(word), foldUmlauts(word)];
    const found = new Map<Term, Reading>();
    const offer = (term: Term | undefined, fit: number, flaws: number): void => {
      if (term && !found.has(term)) found.set(term, { term, fit, flaws });
    };
    const offerCompletions = (start: string, flaws: number): void => {
      for (const term of this.tree.atPrefix(start).values()) {
        offer(term, 0.45 + (0.3 * start.length) / term.stem.length, flaws);
      }
    };

    offer(this.tree.get(stem), 1, 0);
    const isKnown = found.size > 0;
    offerCompletions(typed, 0);
    // Looking two edits far is the dearest step, and needless for a word that is only unfinished.
    const maxEdits = found.size === 0 && word.length >= TWO_TYPOS_LENGTH ? 2 : 1;
    if (word.length >= MIN_TYPO_LENGTH) {
      // German writes "Magerquark" as one word, and English "strawberry".
      this.terms.forEach((term) => {
        if (term.stem.indexOf(stem, MIN_PART_LENGTH) > 0) offer(term, 0.5, 0.5);
      });
      if (!isKnown && !/\d/.test(word)) {
        for (const swapped of swapsOf(word)) offer(this.tree.get(stemOf(swapped)), 1, 1);
        for (const spelling of new Set([stem, typed])) {
          const near = this.tree.fuzzyGet(spelling, maxEdits);
          // People rarely get the first letter wrong, and leave letters out more often than they add them.
          near.forEach(([term, edits]) =>
            offer(
              term,
              term.stem.length > spelling.length ? 1 : 0.8,
              edits + (term.stem[0] === stem[0] ? 0 : 0.5),
            ),
          );
        }
        if (found.size === 0) offerCompletions(typed.slice(0, -1), 1.5);
      }
    }
    return [...found.values()].sort((a, b) => a.flaws - b.flaws || b.fit - a.fit);
  }

  /** The words as typed, then with two of them joined or one of them split: "pull up" and "pullup". */
  spacingsOf(words: readonly string[]): string[][] {
    const spacings = [[...words]];
    words.forEach((word, at) => {
      const replace = (count: number, ...others: string[]): void =>
        void spacings.push([...words.slice(0, at), ...others, ...words.slice(at + count)]);
      const next = words[at + 1];
      if (next && this.begins(word + next)) replace(2, word + next);
      for (let cut = 1; cut < word.length; cut++) {
        const [head, tail] = [word.slice(0, cut), word.slice(cut)];
        const isLongEnough = cut >= MIN_PART_LENGTH ? tail.length > 1 || !this.begins(word) : this.has(tail);
        if (isLongEnough && this.has(head) && this.begins(tail)) replace(1, head, tail);
      }
    });
    return spacings;
  }

  private has(word: string): boolean {
    return this.tree.has(stemOf(word));
  }

  private begins(word: string): boolean {
    return this.has(word) || !this.tree.atPrefix(foldUmlauts(word)).keys().next().done;
  }

  private learn(word: string): Term {
    const stem = stemOf(word);
    const term = this.tree.fetch(stem, () => {
      this.terms.push({ stem, texts: [], shares: [] });
      return this.terms[this.terms.length - 1]!;
    });
    this.byWord.set(word, term);
    return term;
  }
}
