import {createStore, type StoreApi} from 'zustand';

import type {Category, CategoryId} from '@/entities/category/model/Category';
import type {Aisle, Store} from '@/entities/store/model/Store';

import {findUntaggedCategories, toggleCategory} from './categoryTags';
import {updateAisle} from './storeEdits';

interface EditorData {
  draft: Store;
  /** The draft as it was opened or last saved; absent when resuming unsaved work. */
  savedDraft?: Store;
  undoStack: Store[];
  redoStack: Store[];
  selectedId?: string;
  /** Present while a tap on an aisle tags it instead of selecting it. */
  tagging?: {skippedIds: CategoryId[]};
}

interface EditorActions {
  /** An edit that changes nothing adds no undo step. */
  applyEdit(edit: (draft: Store) => Store): void;
  undoEdit(): void;
  redoEdit(): void;
  markSaved(): void;
  selectElement(elementId: string | undefined): void;
  pressAisle(aisle: Aisle): void;
  startTagging(): void;
  skipCategory(categoryId: CategoryId): void;
}

export type EditorState = EditorData & EditorActions;

/** While tagging, the next tap on an aisle assigns the first of these. */
export function getCategoriesToTag({draft, tagging}: EditorData): Category[] {
  return tagging
    ? findUntaggedCategories(draft).filter(
        ({id}) => !tagging.skippedIds.includes(id),
      )
    : [];
}

/** Creates the state of one open editor. Only its draft is persisted. */
export function createEditorStore(
  initialData: Pick<EditorData, 'draft' | 'savedDraft'>,
): StoreApi<EditorState> {
  return createStore<EditorState>((set, get) => ({
    ...initialData,
    undoStack: [],
    redoStack: [],
    applyEdit(edit) {
      const {draft, undoStack} = get();
      const nextDraft = edit(draft);
      if (JSON.stringify(nextDraft) !== JSON.stringify(draft)) {
        set({
          draft: nextDraft,
          undoStack: [...undoStack, draft],
          redoStack: [],
        });
      }
    },
    undoEdit() {
      const {draft, undoStack, redoStack} = get();
      if (undoStack.length > 0) {
        set({
          draft: undoStack.at(-1),
          undoStack: undoStack.slice(0, -1),
          redoStack: [...redoStack, draft],
        });
      }
    },
    redoEdit() {
      const {draft, undoStack, redoStack} = get();
      if (redoStack.length > 0) {
        set({
          draft: redoStack.at(-1),
          undoStack: [...undoStack, draft],
          redoStack: redoStack.slice(0, -1),
        });
      }
    },
    markSaved: () => set({savedDraft: get().draft}),
    selectElement: selectedId => set({selectedId, tagging: undefined}),
    pressAisle(aisle) {
      const {applyEdit, selectElement} = get();
      const [category] = getCategoriesToTag(get());
      if (category) {
        applyEdit(draft =>
          updateAisle(draft, aisle.id, toggleCategory(aisle, category.id)),
        );
      } else {
        selectElement(aisle.id);
      }
    },
    startTagging: () => set({selectedId: undefined, tagging: {skippedIds: []}}),
    skipCategory(categoryId) {
      const skippedIds = get().tagging?.skippedIds ?? [];
      set({tagging: {skippedIds: [...skippedIds, categoryId]}});
    },
  }));
}
