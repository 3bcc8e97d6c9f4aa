import {AMOUNT, parseQuantity, QUANTITY} from './amounts';
import {addTrailingNotes, type ItemDraft} from './ItemDraft';
import {compilePattern, compileTable, hasLetter} from './patterns';

/** Words after which a bare number belongs to the name: "diapers size 4". */
const NUMBERED_WORD = compileTable(`
  size, stage, step, number, no\\.?, type, tipo, grade, omega, spf, factor, wd,
  heinz, mach, pack of, box of, in, and, &, for, b, d, v`);

const TRAILING_QUANTITY = compilePattern`(?: (?:[x×*] ?|qty[.:]? ?)?|×|(?<=[\u3040-\u9fff]))(?:${QUANTITY}|\d{1,2} ?(?:dozen|doz))(?: ?[x×])?$`;
const NUMBERED_NAME = compilePattern`(?:(?:^| )${NUMBERED_WORD} ${AMOUNT}| \d{3,5})$`;
const BARE_AMOUNT = compilePattern`^${AMOUNT}$`;
const NAME_WITH_UNIT = compilePattern`(?:(?<=garlic) (?:clove|bulb|head)|(?<=celery) (?:stalk|stick|rib)|(?<=lemon ?grass) stalk|(?<=bacon) (?:slice|rasher|strip)| sprig)s?$`;

/** Moves the quantity of "juice 0.5 l" or "carrots x 2" to the notes. */
export function extractTrailingQuantity(draft: ItemDraft): ItemDraft {
  const match = /\d/.test(draft.name) && TRAILING_QUANTITY.exec(draft.name);
  return match && !NUMBERED_NAME.test(draft.name)
    ? addTrailingNotes(draft, draft.name.slice(0, match.index), [match[0]])
    : draft;
}

/** With no leading quantity, takes the first note that is a quantity. */
export function promoteQuantityNote(draft: ItemDraft): ItemDraft {
  const index = draft.quantity
    ? -1
    : draft.trailingNotes.findIndex(parseQuantity);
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
