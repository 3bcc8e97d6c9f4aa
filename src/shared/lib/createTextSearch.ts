import Fuse from 'fuse.js';

import {createLazyGetter} from './createLazyGetter';
import {splitSearchWords} from './splitSearchWords';

/** Returns a search that lists prefix matches, then typo matches. */
export function createTextSearch<Candidate>(
  candidates: Candidate[],
  getText: (candidate: Candidate) => string,
): (query: string, limit?: number) => Candidate[] {
  const toText = (text: string): string =>
    ` ${splitSearchWords(text).join(' ')}`;
  const texts = candidates.map(candidate => toText(getText(candidate)));
  const getFuse = createLazyGetter(
    () => new Fuse(texts, {threshold: 0.25, ignoreLocation: true}),
  );
  return (query, limit = Infinity) => {
    const queryText = toText(query);
    const matches = candidates.filter((_, index) =>
      texts[index].includes(queryText),
    );
    const typoMatches =
      matches.length < limit && queryText.length > 4
        ? getFuse()
            .search(queryText)
            .map(({refIndex}) => candidates[refIndex])
        : [];
    return [...new Set([...matches, ...typoMatches])].slice(0, limit);
  };
}
