import {compilePattern, WORD_END} from './patterns';
import {
  ADVERB,
  ATTRIBUTE_WORD,
  CLAUSE_CLOSER,
  CLAUSE_OPENER,
  PREPARATION_WORD,
  REMARK_OPENER,
  SIZE_WORD,
} from './vocabulary';

export interface Clause {
  text: string;
  /** The index in the source text at which the clause ends. */
  endIndex: number;
}

/** Parentheses, nested one level at most, or square brackets. */
export const BRACKETED_TEXT =
  /\((?:[^()]|\([^()]{0,200}\)){0,300}\)|\[[^[\]]{0,200}\]/g;

/** A comma between digits is a decimal or thousands separator. */
export const COMMA = /(?<!\d),|,(?!\d)/g;

const ADJECTIVE = `(?:${ATTRIBUTE_WORD}|${PREPARATION_WORD}|${SIZE_WORD}|${ADVERB}|very|and|or|but)`;
const ADJECTIVES_ONLY = compilePattern`^${ADJECTIVE}(?: ${ADJECTIVE}){0,4}$`;
const PARTICIPLE = `(?:${PREPARATION_WORD}|made|kept|[a-z]{2,12}[^e ]ed)`;
const REMARK_PATTERNS = [
  ADJECTIVES_ONLY,
  /^\(| or /i,
  compilePattern`^(?:${ADVERB}|${REMARK_OPENER}|${CLAUSE_OPENER})${WORD_END}`,
  compilePattern`^${PARTICIPLE}(?:$| [\d(]| (?:and|then|${REMARK_OPENER}|${CLAUSE_OPENER}|[a-z]{2,12}(?:ly|wise))${WORD_END})`,
  compilePattern` (?:${PREPARATION_WORD}|${CLAUSE_CLOSER})(?:$| (?:and|into|from) )`,
];

/** Splits `text` at each match of the global `separator` outside brackets. */
export function splitClauses(text: string, separator: RegExp): Clause[] {
  const maskedText = text.replace(BRACKETED_TEXT, match =>
    '_'.repeat(match.length),
  );
  const clauses: Clause[] = [];
  let startIndex = 0;
  for (const match of maskedText.matchAll(separator)) {
    clauses.push({
      text: text.slice(startIndex, match.index).trim(),
      endIndex: match.index,
    });
    startIndex = match.index + match[0].length;
  }
  clauses.push({text: text.slice(startIndex).trim(), endIndex: text.length});
  return clauses.filter(clause => clause.text);
}

export function hasOnlyAdjectives(text: string): boolean {
  return ADJECTIVES_ONLY.test(text);
}

/** Tells whether `text` describes the item before it: "finely chopped". */
export function isRemark(text: string): boolean {
  return REMARK_PATTERNS.some(pattern => pattern.test(text));
}
