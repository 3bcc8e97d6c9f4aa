import {foldCase} from '@/shared/lib/text';

import {applyModifiers} from './applyModifiers';
import type {CategoryId} from './Category';
import {
  findExactTerm,
  findTerms,
  splitTermWords,
  TERM_RANKS,
  type Term,
} from './findTerms';

/** Bounds the time spent on a pasted line; no product name is this long. */
const MAX_INSPECTED_LENGTH = 300;

/** What a product is not, or need not be: "sugar-free", "fresh or frozen". */
const NEGATION =
  /\b(sugar|salt|dairy|egg|nut|meat|wheat|grain|oil)[ -]free\b|\bno (added )?(sugar|salt)\b|\b(never|not|fresh or) frozen\b/g;

const CLAUSE_SEPARATOR = /[,;:()[\]]| [-–—] /;

/** What the item is for, or where it is from: "cheese for pizza". */
const PURPOSE_TAIL = /(^| )(for|from) .*/;

const PREPOSITIONAL_TAIL = /(^| )(with|w\/|without|in|on) .*/;

/** Their product types are the head even in a tail: "peach with honey yogurt". */
const TAIL_HEAD_CATEGORY_IDS: CategoryId[] = [
  'dairy-eggs',
  'frozen',
  'canned',
  'breakfast',
];

/** Returns the first of the terms that have the highest rank. */
function findHighestRanked(terms: Term[]): Term | undefined {
  return [...terms].sort((first, second) => second.rank - first.rank)[0];
}

/** Returns the last noun, unless that is a flavor after a product type. */
function findPhraseHead(phrase: string): Term | undefined {
  const terms = findTerms(phrase);
  const lastNoun = terms.find(({rank}) => rank > TERM_RANKS.hint);
  if (lastNoun?.rank === TERM_RANKS.flavor) {
    return terms.find(({rank}) => rank === TERM_RANKS.productType) ?? lastNoun;
  }
  return lastNoun ?? terms[0];
}

function findClauseHead(clause: string): Term | undefined {
  const head = findPhraseHead(clause);
  const isHeadInAnyPosition =
    head?.rank === TERM_RANKS.productType &&
    TAIL_HEAD_CATEGORY_IDS.includes(head.categoryId);
  return isHeadInAnyPosition
    ? head
    : findPhraseHead(clause.replace(PREPOSITIONAL_TAIL, ''));
}

function findHead(name: string): Term | undefined {
  const clauses = name
    .split(CLAUSE_SEPARATOR)
    .map(clause => clause.replace(PURPOSE_TAIL, ''));
  // "Beans, green" is the term "green beans".
  const uninvertedName = [...clauses].reverse().join(' ');
  return (
    findExactTerm(splitTermWords(uninvertedName)) ??
    findHighestRanked(
      clauses.flatMap(clause => findClauseHead(clause) ?? []),
    ) ??
    findPhraseHead(name)
  );
}

/**
 * Returns the category of an item name ("frozen peas") or a product name
 * ("YOGURT, PEACH"), or `other` when none of its words is known.
 */
export function inferCategoryId(name: string): CategoryId {
  const text = foldCase(name.slice(0, MAX_INSPECTED_LENGTH)).replace(
    NEGATION,
    '',
  );
  const marker = findTerms(text).find(({rank}) => rank === TERM_RANKS.marker);
  return (
    marker?.categoryId ??
    applyModifiers(text, findHead(text)?.categoryId ?? 'other')
  );
}
