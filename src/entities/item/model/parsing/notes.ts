import {NUMBER_WORD, SIZE} from './amounts';
import {
  BRACKETED_TEXT,
  COMMA,
  hasOnlyAdjectives,
  splitClauses,
} from './clauses';
import {addTrailingNotes, moveSuffixToNotes, type ItemDraft} from './ItemDraft';
import {compilePattern, hasLetter, WORD_END} from './patterns';
import {PRICE, TRAILING_PRICE} from './prices';
import {DESCRIPTOR_LIKE_NAME, PREPARED_NAME} from './productNames';
import {Scanner} from './Scanner';
import {CONTAINER_UNIT} from './units';
import {
  ADVERB,
  PREPARATION_WORD,
  REMARK_OPENER,
  REQUEST_PHRASE,
  SIZE_WORD,
} from './vocabulary';

const MAX_DESCRIPTOR_COUNT = 8;

const CLAUSE_SEPARATOR = new RegExp(
  String.raw`${COMMA.source}|[;—=…]|:(?= |$)|(?<!\d):(?=\d)| (?:--?|–)(?: |$)| \*(?=[a-z])|\.{3,}`,
  'g',
);
const PREFIX = compilePattern`^(?:${REQUEST_PHRASE}|\d{6,14}|(?!\d)${PRICE}) `;
const PREPARATION = `(?:very )?(?:${ADVERB}[ -](?:[a-z]{2,12}ed|ground|made|cut|torn|beaten|shaken)|${PREPARATION_WORD})`;
const DESCRIPTOR_WORDS = `(?:${PREPARATION}|(?:very )?${SIZE_WORD}|${SIZE}(?: ?/ ?${SIZE}|-diced)?|${NUMBER_WORD}-(?:pound|ounce|inch))`;
/** "large ", "finely chopped ", "9-inch ", "peeled and " */
const DESCRIPTOR = compilePattern`^${DESCRIPTOR_WORDS},? (?:(?:and|or|then|&) (?:\d{1,2} )?|of )?`;
const CONDITION_BEFORE_DESCRIPTOR = compilePattern`^(?!${PREPARATION_WORD})(fresh|ripe|raw|firm|cold),? (${PREPARATION}|${SIZE_WORD}) `;
const PACKAGED_QUANTITY = compilePattern`\b${CONTAINER_UNIT}$`;
/** " for frying", " sliced lengthwise" */
const TRAILING_REMARK = compilePattern` (?:${REMARK_OPENER}${WORD_END}|${PREPARATION}(?=$| (?:and|or|(?<!packed )in|into|with|to|for|according|[a-z]{2,12}(?:ly|wise))\b))`;

/** Moves a leading request ("pick up"), product code or price to the notes. */
export function extractPrefix(draft: ItemDraft): ItemDraft {
  const prefix = PREFIX.exec(draft.name)?.[0] ?? '';
  const name = draft.name.slice(prefix.length);
  return hasLetter(name)
    ? {...draft, name, leadingNotes: [...draft.leadingNotes, prefix]}
    : draft;
}

export function extractLink(draft: ItemDraft): ItemDraft {
  return moveSuffixToNotes(draft, / \(?(?:https?:\/\/|www\.)/i);
}

export function extractPrice(draft: ItemDraft): ItemDraft {
  return moveSuffixToNotes(draft, TRAILING_PRICE);
}

/** Keeps the text after a spaced em dash as one note, with its punctuation. */
export function extractDashNote(draft: ItemDraft): ItemDraft {
  const [name, ...noteParts] = draft.name.split(' — ');
  return addTrailingNotes(draft, name, [noteParts.join(' — ')]);
}

/** The name ends with the first clause that has a noun. */
export function extractClauses(draft: ItemDraft): ItemDraft {
  const clauses = splitClauses(draft.name, CLAUSE_SEPARATOR);
  const nameIndex = clauses.findIndex(({text}) => !hasOnlyAdjectives(text));
  if (nameIndex < 0) {
    return draft;
  }
  return addTrailingNotes(
    draft,
    draft.name.slice(0, clauses[nameIndex].endIndex),
    clauses.slice(nameIndex + 1).map(clause => clause.text),
  );
}

export function extractBrackets(draft: ItemDraft): ItemDraft {
  return addTrailingNotes(
    draft,
    draft.name.replace(BRACKETED_TEXT, ' ').replace(/ +/g, ' '),
    (draft.name.match(BRACKETED_TEXT) ?? []).flatMap(text =>
      text.slice(1, -1).split(COMMA),
    ),
  );
}

/** Splits a remark that has no comma before it: "salt to taste". */
export function extractTrailingRemark(draft: ItemDraft): ItemDraft {
  const result = moveSuffixToNotes(draft, TRAILING_REMARK);
  return hasOnlyAdjectives(result.name) ? draft : result;
}

/** "Diced tomatoes" are a product by the can and a preparation by the cup. */
function startsWithProduct(text: string, quantity?: string): boolean {
  return (
    DESCRIPTOR_LIKE_NAME.test(text) ||
    (PREPARED_NAME.test(text) &&
      (!quantity || PACKAGED_QUANTITY.test(quantity)))
  );
}

/** Rewrites "fresh chopped parsley" as "chopped fresh parsley". */
export function moveDescriptorFirst(draft: ItemDraft): ItemDraft {
  return {
    ...draft,
    name: draft.name.replace(CONDITION_BEFORE_DESCRIPTOR, '$2 $1 '),
  };
}

/** Moves size and preparation words from the start of the name to the notes. */
export function extractDescriptors(draft: ItemDraft): ItemDraft {
  const scanner = new Scanner(draft.name);
  const descriptors: string[] = [];
  while (
    descriptors.length < MAX_DESCRIPTOR_COUNT &&
    DESCRIPTOR.test(scanner.remainder) &&
    !startsWithProduct(scanner.remainder, draft.quantity)
  ) {
    descriptors.push(scanner.consumePattern(DESCRIPTOR));
  }
  if (!hasLetter(scanner.remainder)) {
    return draft;
  }
  return {
    ...draft,
    name: scanner.remainder,
    leadingNotes: [...draft.leadingNotes, descriptors.join('')],
  };
}
