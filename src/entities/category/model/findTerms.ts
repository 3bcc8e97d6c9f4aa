import {createLazyGetter} from '@/shared/lib/createLazyGetter';
import {singularizeWord} from '@/shared/lib/singularizeWord';
import {splitSearchWords} from '@/shared/lib/splitSearchWords';

import catalogNames from './catalogNames.json';
import {CATEGORY_IDS, type CategoryId} from './Category';
import classificationTerms from './classificationTerms.json';

/** How reliably a term identifies the product in a name that has several terms. */
export const TERM_RANKS = {
  /** A brand or a vague word: "bites". */
  hint: 0,
  /** An item that often only flavors another: "vanilla", and all produce. */
  flavor: 1,
  noun: 2,
  /** A noun that product labels follow with a flavor: "yogurt". */
  productType: 3,
  /** A word that sets the category from any position: "dog", "infant". */
  marker: 4,
} as const;

/** A word or phrase whose category is known. */
export interface Term {
  categoryId: CategoryId;
  rank: number;
}

// A phrase that is in two lists takes its rank from the later one.
const PHRASE_LISTS: [Partial<Record<CategoryId, string[]>>, number][] = [
  [catalogNames, TERM_RANKS.noun],
  [classificationTerms.nouns, TERM_RANKS.noun],
  [classificationTerms.hints, TERM_RANKS.hint],
  [classificationTerms.flavors, TERM_RANKS.flavor],
  [classificationTerms.productTypes, TERM_RANKS.productType],
  [classificationTerms.markers, TERM_RANKS.marker],
];

const MAX_TERM_WORD_COUNT = 4;

// Shorter keys would collide: "mousse" and "mouse".
const MIN_COLLAPSED_KEY_LENGTH = 7;

/** Words whose singular is a different product or an adjective. */
const DISTINCT_PLURALS = new Set([
  'greens',
  'mints',
  'peppers',
  'pops',
  'roses',
  'sweets',
  'thins',
]);

/** Splits `text` into words, without "and" in any of its spellings. */
export function splitTermWords(text: string): string[] {
  return splitSearchWords(text).filter(word => word !== 'and' && word !== 'n');
}

/** Ignores plurals, spaces and doubled consonants: "icecream" and "brocolli" match. */
function getTermKey(words: string[]): string {
  if (words.length === 1 && DISTINCT_PLURALS.has(words[0])) {
    return words[0];
  }
  const key = words.map(singularizeWord).join('');
  return key.length < MIN_COLLAPSED_KEY_LENGTH
    ? key
    : key.replace(/([^aeiou])\1/g, '$1');
}

const getTermsByKey = createLazyGetter(() => {
  const termsByKey = new Map<string, Term>();
  for (const [phrasesByCategoryId, rank] of PHRASE_LISTS) {
    for (const categoryId of CATEGORY_IDS) {
      const isProduceNoun =
        categoryId === 'produce' && rank === TERM_RANKS.noun;
      const term = {categoryId, rank: isProduceNoun ? TERM_RANKS.flavor : rank};
      for (const phrase of phrasesByCategoryId[categoryId] ?? []) {
        termsByKey.set(getTermKey(splitTermWords(phrase)), term);
      }
    }
  }
  return termsByKey;
});

/** Returns the term that consists of exactly `words`. */
export function findExactTerm(words: string[]): Term | undefined {
  return getTermsByKey().get(getTermKey(words));
}

/** Returns the terms that `words` ends with, the longest first. */
function findSuffixTerms(words: string[]): (Term & {wordCount: number})[] {
  return words.flatMap((_, start) => {
    const term = findExactTerm(words.slice(start));
    return term ? {...term, wordCount: words.length - start} : [];
  });
}

/** Returns the longest non-overlapping terms in `text`, from right to left. */
export function findTerms(text: string): Term[] {
  const words = splitTermWords(text);
  const terms: Term[] = [];
  let end = words.length;
  while (end > 0) {
    const [longestTerm, ...shorterTerms] = findSuffixTerms(
      words.slice(Math.max(0, end - MAX_TERM_WORD_COUNT), end),
    );
    if (longestTerm) {
      // "Greek yogurt" is a product type because "yogurt" is one.
      const productType = shorterTerms.find(
        ({categoryId, rank}) =>
          rank === TERM_RANKS.productType &&
          categoryId === longestTerm.categoryId,
      );
      terms.push(productType ?? longestTerm);
    }
    end -= longestTerm?.wordCount ?? 1;
  }
  return terms;
}
