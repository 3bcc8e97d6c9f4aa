import {normalizeDigits} from './amounts';
import {extractLeadingQuantity} from './extractLeadingQuantity';
import type {ItemDraft, ItemFields} from './ItemDraft';
import {
  extractBrackets,
  extractClauses,
  extractDashNote,
  extractDescriptors,
  extractLink,
  extractPrefix,
  extractPrice,
  extractTrailingRemark,
  moveDescriptorFirst,
} from './notes';
import {
  extractTextAfterQuantity,
  extractTrailingQuantity,
  extractTrailingUnit,
  promoteQuantityNote,
} from './trailingQuantity';

const STEPS: ((draft: ItemDraft) => ItemDraft)[] = [
  extractPrefix,
  extractLeadingQuantity,
  extractDashNote,
  extractLink,
  extractPrice,
  extractClauses,
  extractBrackets,
  removeFinalPunctuation,
  extractTrailingRemark,
  extractTextAfterQuantity,
  extractTrailingQuantity,
  moveDescriptorFirst,
  extractDescriptors,
  extractTrailingUnit,
  promoteQuantityNote,
];

/** Removes closing punctuation or a footnote mark, and keeps the dots of "A.1.". */
function removeFinalPunctuation(draft: ItemDraft): ItemDraft {
  return {
    ...draft,
    name: draft.name.replace(/([^.*!? ]{2})(?: ?[.*!?]{1,3}| \))$/, '$1'),
  };
}

function trimNote(note: string): string {
  return note
    .trim()
    .replace(/^\/ ?|,$/g, '')
    .replace(/^\(([^()]*)\)$/, '$1')
    .replace(/^, ?/, '');
}

/** Splits the text of one item into its name, quantity and note. */
export function parseItemFields(text: string): ItemFields {
  const {name, quantity, leadingNotes, trailingNotes} = STEPS.reduce<ItemDraft>(
    (draft, applyStep) => applyStep(draft),
    {name: normalizeDigits(text), leadingNotes: [], trailingNotes: []},
  );
  const notes = [...leadingNotes, ...trailingNotes].map(trimNote);
  return {name, quantity, note: notes.filter(Boolean).join(', ')};
}
