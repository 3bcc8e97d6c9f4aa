import {
  compilePattern,
  compileTable,
  createAlternation,
  parseEntries,
} from './patterns';
import {COUNT_UNIT, ESTIMATE_UNIT, MEASURE_UNIT, UNIT} from './units';
import {SIZE_WORD} from './vocabulary';

const NUMBER_WORDS = parseEntries(`
  one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve,
  thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen, twenty`);

// A one-digit numerator excludes ratios such as "80/20 ground beef".
const FRACTION = String.raw`(?:\d{1,3}(?: |-| and | & ))?[1-9] ?/ ?(?:10|16|[2-8])`;
// A leading zero is valid only in a decimal, which excludes "00 flour".
const DECIMAL = String.raw`[1-9]\d{0,4}(?:[.,]\d{1,9}| 000){0,2}|0?\.\d{1,17}|0,\d{1,3}`;
const NUMBER = String.raw`(?:${FRACTION}|${DECIMAL})(?!\d)`;

/** A number or a range of numbers. */
export const AMOUNT = `${NUMBER}(?:(?: ?[-–—] ?|-? to | or )${NUMBER})?`;

export const VAGUE_AMOUNT = compileTable(`
  a few, few, a couple, couple, several, some, a little, a bit, a lot, lots,
  plenty`);

export const MEASURE = `${AMOUNT}-? ?${MEASURE_UNIT}`;

/** A length or an area: "9-inch", "20 x 30cm". */
export const DIMENSION = String.raw`${AMOUNT}(?:[ -]?(?:x|×|by)[ -]?${AMOUNT})?[ -]?(?:inch(?:es)?|in\.?|cm|mm|["”″])(?:[ -](?:thick|long|wide))?`;

export const SIZE = `(?:${MEASURE}|${DIMENSION})`;

/** "2", "2 x 400g tins", "2 (14 oz) cans", "1 lb 4 oz", "1 large bag" */
const QUANTITY_TERM = String.raw`${AMOUNT}(?: ?[x×] ?${MEASURE}| \(${MEASURE}\)|[ -]?${MEASURE_UNIT}(?: ${MEASURE})?)?(?:(?: ${SIZE_WORD})?[ -]?${COUNT_UNIT})?`;

/** A whole quantity that starts with a number: "2", "500 g + 1 cup". */
export const QUANTITY = String.raw`${QUANTITY_TERM}(?: \+ ${AMOUNT}(?: ?${UNIT})?){0,5}`;

export const NUMBER_WORD = createAlternation(NUMBER_WORDS);

const LEADING_NUMBER_WORD = compilePattern`^${NUMBER_WORD}(?= |$)`;
const DOZENS = /^(?:an? |(\d{1,2}|1\/2) ?)?(?:dozen|doz\.?)(?= |$)/i;

/** The first matching rule applies, after number words have become digits. */
const AMOUNT_PHRASES: [RegExp, string][] = [
  [/^\((\d{1,3})\)(?= )/, '$1'],
  [/^(\d{1,2}) and a half(?= |$)/i, '$1 1/2'],
  [
    /^(?:a |1 |one-)?half(?:(?: of)?[ -]an?)?(?:-(?=dozen|gallon|pint|pound|cup)| |$)/i,
    '1/2 ',
  ],
  [/^(?:a |one-)quarter(?:(?: of)? an?)? |^quarter of an? /i, '1/4 '],
  [
    compilePattern`^(?!${VAGUE_AMOUNT}\b)an? (?!(?:${SIZE_WORD} )?${ESTIMATE_UNIT}\b)`,
    '1 ',
  ],
];

/** Rewrites "1½" as "1 1/2", and full-width digits as ASCII digits. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/(\d)(?=[¼-¾⅐-⅞])/g, '$1 ')
    .replace(/[¼-¾⅐-⅞０-９]/g, character => character.normalize('NFKC'))
    .replace(/[⁄∕]/g, '/');
}

const MISREAD_ONE = new RegExp(String.raw`^[lI|](?=/\d| ${UNIT} )`);

/** Corrects the characters that OCR confuses in "l cup", "2OO g" and "2 Ibs". */
export function correctMisreadDigits(text: string): string {
  return text
    .replace(/(\d[ -]?)Ib(?=s?\b)/, '$1lb')
    .replace(MISREAD_ONE, '1')
    .replace(/\b\d[\dO]{1,3}(?= ?(?:g|ml)\b)/i, digits =>
      digits.replace(/O/gi, '0'),
    );
}

/** Rewrites a leading amount in words, such as "half a dozen", in digits. */
export function convertAmountWords(text: string): string {
  const numberedText = text.replace(LEADING_NUMBER_WORD, word =>
    String(NUMBER_WORDS.indexOf(word.toLowerCase()) + 1),
  );
  const rule = AMOUNT_PHRASES.find(([pattern]) => pattern.test(numberedText));
  return (rule ? numberedText.replace(...rule) : numberedText).replace(
    DOZENS,
    (_, count = '1') => String(count === '1/2' ? 6 : 12 * Number(count)),
  );
}

/** Writes a range without spaces: "2 – 3" becomes "2-3". */
export function normalizeRange(quantity: string): string {
  return quantity.replace(/(\d) ?[-–—] ?(?=\d)/, '$1-');
}

const QUANTITY_ONLY = compilePattern`^(?:[x×*] ?|(?:qty|quantity)[.:]? ?)?(${QUANTITY}|${VAGUE_AMOUNT}(?: ${UNIT})?|(?:an? )?${ESTIMATE_UNIT})(?: ?[x×])?$`;

/** Returns the quantity if `text` holds nothing else: "x2", "two cans". */
export function parseQuantity(text: string): string | undefined {
  const quantity = QUANTITY_ONLY.exec(convertAmountWords(text))?.[1];
  return quantity && normalizeRange(quantity);
}
