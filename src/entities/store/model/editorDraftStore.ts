import {object} from 'yup';
import type {StoreApi} from 'zustand';

import {createStoreContext} from '@/shared/lib/createStoreContext';
import {createPersistedStore} from '@/shared/storage/createPersistedStore';
import type {Persistence} from '@/shared/storage/Persistence';
import type {StoredFormat} from '@/shared/storage/StoredFormat';

import {storeSchema, type Store} from './Store';

export interface EditorDraftData {
  /** The store editor's unsaved work. */
  draft?: Store;
}

export const EDITOR_DRAFT_FORMAT: StoredFormat<EditorDraftData> = {
  key: 'editorDraft',
  schema: object({draft: storeSchema.optional().default(undefined)}),
};

interface EditorDraftActions {
  setDraft(draft: Store | undefined): void;
}

export type EditorDraftState = EditorDraftData & EditorDraftActions;

export function createEditorDraftStore(
  persistence: Persistence,
): Promise<StoreApi<EditorDraftState>> {
  return createPersistedStore(
    persistence,
    EDITOR_DRAFT_FORMAT,
    {},
    (set): EditorDraftActions => ({setDraft: draft => set({draft})}),
  );
}

export const [
  EditorDraftStoreProvider,
  useEditorDraftStore,
  useEditorDraftStoreApi,
] = createStoreContext<EditorDraftState>('EditorDraftStore');
