import {useEffect, useState} from 'react';
import type {StoreApi} from 'zustand';

import {useEditorDraftStoreApi} from '@/entities/store/model/editorDraftStore';
import {useLayoutStoreApi} from '@/entities/store/model/layoutStore';
import {useServices} from '@/shared/services/Services';

import {createEditorStore, type EditorState} from './editorStore';
import {createBlankStore} from './storeEdits';

/** Opens `storeId` or its unsaved draft, and persists each unsaved change. */
export function useEditorStore(storeId?: string): StoreApi<EditorState> {
  const {clock} = useServices();
  const layoutStore = useLayoutStoreApi();
  const draftStore = useEditorDraftStoreApi();

  const [editorStore] = useState(() => {
    const {draft} = draftStore.getState();
    if (draft && draft.id === storeId) {
      return createEditorStore({draft});
    }
    const store =
      layoutStore.getState().stores.find(({id}) => id === storeId) ??
      createBlankStore(clock.now());
    return createEditorStore({draft: store, savedDraft: store});
  });

  useEffect(
    () =>
      editorStore.subscribe(({draft, savedDraft}) => {
        const unsavedDraft = draft === savedDraft ? undefined : draft;
        if (unsavedDraft !== draftStore.getState().draft) {
          draftStore.getState().setDraft(unsavedDraft);
        }
      }),
    [editorStore, draftStore],
  );

  return editorStore;
}
