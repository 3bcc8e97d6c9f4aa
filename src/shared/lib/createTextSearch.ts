import {createLazyGetter} from './createLazyGetter';
import {getFuzzySubstrings, getPrefixSubstrings} from './searchSubstrings';
import {singularizeWord} from './singularizeWord';
import {splitSearchWords} from './splitSearchWords';

/** Both searches ignore case, accents, punctuation and the order of words. */
export interface TextSearch<Candidate> {
  /**
   * Returns the candidates in which every word of `query` starts a word: equal
   * texts, then texts that start with `query`, then the rest, each group in
   * the candidates' order. A blank `query` matches every candidate.
   */
  findPrefixMatches(query: string): Candidate[];
  /** Also accepts misspelled words and parts of words, the closest first. */
  findFuzzyMatches(query: string): Candidate[];
}

interface IndexEntry<Candidate> {
  candidate: Candidate;
  words: string[];
  /** Has a space around each word, so a substring can mark word boundaries. */
  text: string;
}

function areWordsEqual(first: string[], second: string[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (word, index) => singularizeWord(word) === singularizeWord(second[index]),
    )
  );
}

/** Returns the entries that contain one of `substrings`, by earliest substring. */
function filterEntries<Candidate>(
  entries: IndexEntry<Candidate>[],
  substrings: string[],
): IndexEntry<Candidate>[] {
  const matches = substrings.flatMap(substring =>
    entries.filter(({text}) => text.includes(substring)),
  );
  return [...new Set(matches)];
}

export function createTextSearch<Candidate>(
  candidates: Candidate[],
  getText: (candidate: Candidate) => string,
): TextSearch<Candidate> {
  const entries = candidates.map(candidate => {
    const words = splitSearchWords(getText(candidate));
    return {candidate, words, text: ` ${words.join(' ')} `};
  });
  const getVocabulary = createLazyGetter(() => [
    ...new Set(entries.flatMap(({words}) => words)),
  ]);

  function findEntries(
    queryWords: string[],
    getSubstrings: (queryWord: string) => string[],
  ): IndexEntry<Candidate>[] {
    let matches = queryWords.length > 0 ? entries : [];
    for (const queryWord of new Set(queryWords)) {
      if (matches.length === 0) {
        break;
      }
      matches = filterEntries(matches, getSubstrings(queryWord));
    }
    return matches;
  }

  return {
    findPrefixMatches(query) {
      if (query.trim() === '') {
        return candidates;
      }
      const queryWords = splitSearchWords(query);
      const queryText = ` ${queryWords.join(' ')}`;
      const matches = findEntries(queryWords, getPrefixSubstrings);
      const rankedMatches = new Set([
        ...matches.filter(({words}) => areWordsEqual(words, queryWords)),
        ...matches.filter(({text}) => text.startsWith(queryText)),
        ...matches,
      ]);
      return [...rankedMatches].map(({candidate}) => candidate);
    },
    findFuzzyMatches(query) {
      return findEntries(splitSearchWords(query), queryWord => [
        ...getPrefixSubstrings(queryWord),
        ...getFuzzySubstrings(queryWord, getVocabulary()),
      ]).map(({candidate}) => candidate);
    },
  };
}
