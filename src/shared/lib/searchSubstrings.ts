import Fuse from 'fuse.js';

import {singularizeWord} from './singularizeWord';

// One error in a shorter word matches too many other words.
const MIN_FUZZY_WORD_LENGTH = 4;

// Allows one error from 4 letters and two from 7, near the start of a word.
const FUSE_OPTIONS = {threshold: 0.3, distance: 10};

/**
 * Returns the substrings that match `queryWord` as a prefix, a singular or a
 * plural. A space in a substring stands for a word boundary.
 */
export function getPrefixSubstrings(queryWord: string): string[] {
  const inflections = [
    singularizeWord(queryWord),
    queryWord.replace(/y$/, 'ies'),
    queryWord.replace(/os$/, 'oes'),
  ].filter(word => word !== queryWord);
  return [` ${queryWord}`, ...inflections.map(word => ` ${word} `)];
}

/** Returns `word` with each pair of adjacent letters after the first swapped. */
function listTranspositions(word: string): string[] {
  return Array.from({length: word.length - 2}, (_, offset) => {
    const index = offset + 1;
    return (
      word.slice(0, index) +
      word[index + 1] +
      word[index] +
      word.slice(index + 2)
    );
  });
}

/**
 * Returns the substrings that match `queryWord` inside a word or as a
 * misspelling of words in `vocabulary`, the closest first.
 */
export function getFuzzySubstrings(
  queryWord: string,
  vocabulary: string[],
): string[] {
  if (queryWord.length < MIN_FUZZY_WORD_LENGTH) {
    return [];
  }
  if (vocabulary.includes(queryWord)) {
    return [queryWord];
  }
  // fuse.js is slow per word, so it gets only the words that share either the
  // first letter or all the other letters.
  const otherLetters = queryWord.slice(1);
  const plausibleWords = vocabulary.filter(
    word => word[0] === queryWord[0] || word.endsWith(otherLetters),
  );
  // "icecream" lacks a space.
  const separatedWords = plausibleWords
    .filter(word => queryWord.startsWith(word))
    .map(word => ` ${word} ${queryWord.slice(word.length)}`);
  // fuse.js counts the transposition in "mlik" as two errors.
  const transposedWords = listTranspositions(queryWord).filter(word =>
    plausibleWords.includes(word),
  );
  const similarWords = new Fuse(plausibleWords, FUSE_OPTIONS)
    .search(queryWord)
    .map(({item}) => item);
  return [
    ...separatedWords,
    queryWord,
    ...[...transposedWords, ...similarWords].map(word => ` ${word} `),
  ];
}
