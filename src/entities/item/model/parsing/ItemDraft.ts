import {hasLetter} from './patterns';

export interface ItemFields {
  name: string;
  quantity?: string;
  note?: string;
}

/** An item between two parsing steps. Each step moves text out of `name`. */
export interface ItemDraft {
  name: string;
  quantity?: string;
  /** Remarks from before the name, in typed order. */
  leadingNotes: string[];
  /** Remarks from after the name, in typed order. */
  trailingNotes: string[];
}

/** Shortens the name to `name`, unless that has no letter, and keeps `notes`. */
export function addTrailingNotes(
  draft: ItemDraft,
  name: string,
  notes: string[],
): ItemDraft {
  if (!hasLetter(name)) {
    return draft;
  }
  return {
    ...draft,
    name: name.trim(),
    trailingNotes: [...notes.map(note => note.trim()), ...draft.trailingNotes],
  };
}

/** Moves the name's text from the first match of `pattern` on to the notes. */
export function moveSuffixToNotes(
  draft: ItemDraft,
  pattern: RegExp,
): ItemDraft {
  const index = draft.name.search(pattern);
  return index < 0
    ? draft
    : addTrailingNotes(draft, draft.name.slice(0, index), [
        draft.name.slice(index),
      ]);
}
