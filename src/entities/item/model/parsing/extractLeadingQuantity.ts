import {
  AMOUNT,
  convertAmountWords,
  correctMisreadDigits,
  DIMENSION,
  MEASURE,
  normalizeRange,
  SIZE,
  VAGUE_AMOUNT,
} from './amounts';
import type {ItemDraft} from './ItemDraft';
import {compilePattern, hasLetter, WORD_END} from './patterns';
import {QUANTITY_LIKE_NAME} from './productNames';
import {Scanner} from './Scanner';
import {
  CONTAINER_UNIT,
  COUNT_UNIT,
  ESTIMATE_UNIT,
  MEASURE_UNIT,
  UNIT,
} from './units';
import {ADVERB, SIZE_WORD} from './vocabulary';

const PARENTHESIS = String.raw`\([^()]{1,60}\)`;
const UNIT_ADJECTIVES = `(?: ?(?:very |${ADVERB} )?(?:${SIZE_WORD}|${DIMENSION}(?:/${DIMENSION})?|good|packed|whole(?= cloves? garlic| heads?)),?(?= )){1,2}`;
const APPROXIMATION = String.raw`about|approx(?:imately|\.)?|around|roughly|at least|up to|~`;
const AMOUNT_ADJECTIVE = String.raw`(?:an? )?(?:scant|generous|heaping|heaped|good)(?= \d)`;
const INGREDIENT_PART =
  '(?:[a-z]{1,12} ){0,4}(?:juice|zest|rind|peel|seeds|leaves|kernels|pulp|yolks?|whites?) (?:of|from)';
const AMOUNT_END = String.raw`(?=[ (×*]|[,;:](?!\d)|x[ \d]|[a-z]{4}|-?${UNIT}${WORD_END})`;
const UNIT_LOOKAHEAD = `(?=(?:/${MEASURE}| ${PARENTHESIS})?(?:${UNIT_ADJECTIVES})? ${UNIT} )`;
const ALTERNATIVE_SIZE = `(?: ?/ ?| or )${SIZE}(?:(?: and |[ -])${MEASURE})?${WORD_END}`;

/** "about 2", "juice of 1" */
const QUALIFIER = compilePattern`^(?:${APPROXIMATION}|${AMOUNT_ADJECTIVE}|${INGREDIENT_PART}) ?(?=\d|(?:an?|half|one|two|three|four) )`;
/** A length that says how much to buy: "5cm piece", "1 inch ginger" */
const LENGTH_AMOUNT = compilePattern`^${AMOUNT} ?(?:cm|inch(?:es)?|in)(?=(?:/${DIMENSION})? (?:piece|knob|chunk|length|stick|of|(?:fresh )?(?:root )?ginger)\b)`;
/** "2", "x2", "a few"; not "2%", "9-inch" or "3M" */
const LEADING_AMOUNT = compilePattern`^(?!${DIMENSION}${WORD_END})(?:(?:[x×] ?)?${AMOUNT}${AMOUNT_END}|${VAGUE_AMOUNT}(?: of(?= ${UNIT} ))?(?= )|an?(?= ))`;
/** The "x 400g" of "2 x 400g tins", the "(14 oz)" of "2 (14 oz) cans" */
const PACKAGE_SIZE = compilePattern`^(?: ?[x×] ?${MEASURE}${WORD_END}|(?: ?\([^()]{1,20}\)| ${MEASURE})${UNIT_LOOKAHEAD})`;
const MULTIPLIER = /^ ?(?:x(?= )|[×*])/i;
/** The "heaping" of "1 heaping cup" */
const UNIT_ADJECTIVE = compilePattern`^${UNIT_ADJECTIVES}(?= ${UNIT} )`;
/** "cups", "lb 5 oz", "cup plus 2 tbsp" */
const MEASURE_WITH_ADDENDS = compilePattern`^[ -]?${MEASURE_UNIT}(?:(?:,? plus | ?[-–+] ?| and | to | minus | )${MEASURE}){0,3}${WORD_END}`;
const ADDEND = compilePattern`^(?:,? plus | ?\+ ?)${MEASURE}${WORD_END}`;
/** The same amount in other units: "/1lb 5oz", "(300 g)" */
const CONVERSION = compilePattern`^(?:${ALTERNATIVE_SIZE}| ?${PARENTHESIS}| (?:or (?:two|so|more)|each)${WORD_END}){1,3}`;
/** A count unit needs a name after it: "4 cloves" are an item. */
const UNIT_BEFORE_NAME = compilePattern`^[ -]?${COUNT_UNIT}(?=(?: ?${PARENTHESIS})?[:;]? (?!for |to |and |or (?!two|so))[^(])`;
const CONTAINER_BEFORE_NAME = compilePattern`^ (?:${CONTAINER_UNIT}|piece|bunch|ball|slab|chunk)(?=(?: ?${PARENTHESIS})? [^(])`;
/** "pinch salt", "large bag of rice" */
const UNIT_WITHOUT_AMOUNT = compilePattern`^(?:${UNIT_ADJECTIVES} (?:${COUNT_UNIT} of|piece|chunk|${ESTIMATE_UNIT})|${ESTIMATE_UNIT}|(?!rack|rib)${UNIT} of) `;
const CONNECTOR = /^[,;:]?(?: [-–—x](?= ))?(?: of(?: an?| the)?(?= ))? ?/i;

interface ScannedQuantity {
  quantityParts: string[];
  notes: string[];
}

function consumeUnit(scanner: Scanner, pattern: RegExp): string {
  return QUANTITY_LIKE_NAME.test(scanner.remainder)
    ? ''
    : scanner.consumePattern(pattern);
}

function scanUnits(scanner: Scanner): ScannedQuantity {
  const packageSize = scanner.consumePattern(PACKAGE_SIZE);
  scanner.consumePattern(MULTIPLIER);
  const measureAdjective = scanner.consumePattern(UNIT_ADJECTIVE);
  const measure = consumeUnit(scanner, MEASURE_WITH_ADDENDS);
  const measureConversion = scanner.consumePattern(CONVERSION);
  const countAdjective = scanner.consumePattern(UNIT_ADJECTIVE);
  const countUnit = consumeUnit(
    scanner,
    measure ? CONTAINER_BEFORE_NAME : UNIT_BEFORE_NAME,
  );
  const addend = scanner.consumePattern(ADDEND);
  const countConversion = scanner.consumePattern(CONVERSION);
  scanner.consumePattern(CONNECTOR);
  return {
    quantityParts: [packageSize, measure, countUnit, addend],
    notes: [
      measureAdjective,
      measureConversion,
      countAdjective,
      countConversion,
    ],
  };
}

/** Splits off the quantity of "2 (14 oz) cans tomatoes" or "a pinch of salt". */
export function extractLeadingQuantity(draft: ItemDraft): ItemDraft {
  if (QUANTITY_LIKE_NAME.test(draft.name)) {
    return draft;
  }
  const qualifier = QUALIFIER.exec(draft.name)?.[0] ?? '';
  const scanner = new Scanner(
    convertAmountWords(
      correctMisreadDigits(draft.name.slice(qualifier.length)),
    ),
  );
  const amount =
    scanner.consumePattern(LENGTH_AMOUNT) ||
    scanner.consumePattern(LEADING_AMOUNT).replace(/^[x×] ?/i, '');
  if (!amount && !UNIT_WITHOUT_AMOUNT.test(scanner.remainder)) {
    return draft;
  }
  const {quantityParts, notes} = scanUnits(scanner);
  if (!hasLetter(scanner.remainder)) {
    return draft;
  }
  return {
    ...draft,
    name: scanner.remainder,
    quantity: normalizeRange(amount + quantityParts.join('')).trim(),
    leadingNotes: [...draft.leadingNotes, qualifier, ...notes],
  };
}
