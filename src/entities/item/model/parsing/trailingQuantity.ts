import {AMOUNT, MEASURE, parseQuantity, QUANTITY} from './amounts';
import {addTrailingNotes, moveSuffixToNotes, type ItemDraft} from './ItemDraft';
import {compilePattern, compileTable, hasLetter} from './patterns';
import {ATTRIBUTE_WORD, SIZE_WORD} from './vocabulary';

/** Words after which a bare number belongs to the name: "diapers size 4". */
const NUMBERED_WORD = compileTable(`
  size, stage, step, number, no\\.?, type, tipo, grade, omega, spf, factor, wd,
  heinz, mach, pack of, box of, in, and, &, for, b, d, v`);

/** Units that may follow a name. In "cinnamon sticks" the word is not one. */
const UNIT_AFTER_NAME = compileTable(`
  (?<=garlic )(?:clove|bulb|head), (?<=celery )(?:stalk|stick|rib),
  (?<=lemon ?grass )stalk, (?<=fennel )bulb, (?<=gelatine? )sheet,
  (?<=bacon )(?:slice|rasher|strip), sprig`);

const TRAILING_QUANTITY = compilePattern`(?: (?:[x×*] ?|qty[.:]? ?)?|×|(?<=[\u3040-\u9fff]))(?:${QUANTITY}|\d{1,2} ?(?:dozen|doz))(?: ?[x×])?$`;
const ADJECTIVE_AFTER_QUANTITY = compilePattern` (?=(?:${ATTRIBUTE_WORD}|${SIZE_WORD})$)(?<= (?:${MEASURE}|[x×] ?\d{1,3}) )`;
const NUMBERED_NAME = compilePattern`(?:(?:^| )${NUMBERED_WORD} ${AMOUNT}| \d{3,5})$`;
const BARE_AMOUNT = compilePattern`^${AMOUNT}$`;
const NAME_WITH_UNIT = compilePattern` ${UNIT_AFTER_NAME}s?$`;

/** Moves the "organic" of "milk 2 l organic" to the notes. */
export function extractTextAfterQuantity(draft: ItemDraft): ItemDraft {
  return moveSuffixToNotes(draft, ADJECTIVE_AFTER_QUANTITY);
}

/** Moves the quantity of "juice 0.5 l" or "carrots x 2" to the notes. */
export function extractTrailingQuantity(draft: ItemDraft): ItemDraft {
  const match = /\d/.test(draft.name) && TRAILING_QUANTITY.exec(draft.name);
  return match && !NUMBERED_NAME.test(draft.name)
    ? addTrailingNotes(draft, draft.name.slice(0, match.index), [match[0]])
    : draft;
}

/** A bare number with two decimals is a price. */
function isQuantity(note: string): boolean {
  return !/^\d+[.,]\d\d$/.test(note) && parseQuantity(note) !== undefined;
}

/** With no leading quantity, takes the first note that is a quantity. */
export function promoteQuantityNote(draft: ItemDraft): ItemDraft {
  const index = draft.quantity ? -1 : draft.trailingNotes.findIndex(isQuantity);
  if (index < 0) {
    return draft;
  }
  return {
    ...draft,
    quantity: parseQuantity(draft.trailingNotes[index]),
    trailingNotes: draft.trailingNotes.filter(
      (_, noteIndex) => noteIndex !== index,
    ),
  };
}

/** Reads "2 garlic cloves" as "2 cloves garlic". */
export function extractTrailingUnit(draft: ItemDraft): ItemDraft {
  const match =
    BARE_AMOUNT.test(draft.quantity ?? '') && NAME_WITH_UNIT.exec(draft.name);
  if (!match) {
    return draft;
  }
  const name = draft.name.slice(0, match.index);
  return hasLetter(name)
    ? {...draft, name, quantity: draft.quantity + match[0]}
    : draft;
}
