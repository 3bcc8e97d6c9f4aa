import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useStore} from 'zustand';

import type {Category} from '@/entities/category/model/Category';
import {useListStore} from '@/entities/list/model/listStore';
import {useEditorDraftStore} from '@/entities/store/model/editorDraftStore';
import {useStoreById} from '@/entities/store/model/layoutStore';
import type {Store} from '@/entities/store/model/Store';
import {useCustomStoreGate} from '@/entities/store/model/useCustomStoreGate';
import {useSaveCustomStore} from '@/entities/store/model/useSaveCustomStore';
import {
  validateStore,
  type StoreProblem,
} from '@/entities/store/model/validateStore';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useServices} from '@/shared/services/Services';

import {describeProblem} from './describeProblem';
import {getCategoriesToTag, type EditorState} from './editorStore';
import {findElement, type StoreElement} from './storeElements';
import {useEditCommands, type EditCommands} from './useEditCommands';
import {useEditorStore} from './useEditorStore';

type EditorSheet =
  | {name: 'aisle' | 'row' | 'details' | 'elements' | 'problems' | 'saved'}
  | {name: 'color'; previousSheet?: EditorSheet}
  | {name: 'storeName'; onSaved: () => void}
  | {name: 'leave'; action: NavigationAction};

export interface StoreEditorModel {
  editor: EditorState;
  commands: EditCommands;
  isNewStore: boolean;
  isTodayStore: boolean;
  selection?: StoreElement;
  categoryToTag?: Category;
  /** Empty until a save is blocked; then current until a save succeeds. */
  problems: StoreProblem[];
  sheet?: EditorSheet;
  openSheet(sheet: EditorSheet | undefined): void;
  closeSheet(): void;
  /** Calls `onSaved` after a successful save; by default it opens the summary. */
  saveDraft(onSaved?: () => void): void;
  saveAndPublish(): void;
  setForToday(): void;
  /** Leaves by `action`, keeping the unsaved draft for later. */
  leaveEditor(action: NavigationAction): void;
  discardAndLeave(action: NavigationAction): void;
  goBack(): void;
}

/** The store's name is not a problem to highlight: Save asks for it. */
function findLayoutProblems(store: Store): StoreProblem[] {
  return validateStore(store).filter(({code}) => code !== 'storeNameLength');
}

export function useStoreEditorScreen(storeId?: string): StoreEditorModel {
  const navigation = useStackNavigation();
  const {haptics} = useServices();
  const editorStore = useEditorStore(storeId);
  const editor = useStore(editorStore);
  const {draft} = editor;
  const savedStore = useStoreById(draft.id);
  const setStoredDraft = useEditorDraftStore(state => state.setDraft);
  const isTodayStore = useListStore(state => state.list.storeId === draft.id);
  const setTodayStoreId = useListStore(state => state.setStoreId);
  const runWithinStoreLimit = useCustomStoreGate();
  const saveCustomStore = useSaveCustomStore();
  const [sheet, setSheet] = useState<EditorSheet>();
  const [wasSaveBlocked, setWasSaveBlocked] = useState(false);
  const problems = useMemo(
    () => (wasSaveBlocked ? findLayoutProblems(draft) : []),
    [wasSaveBlocked, draft],
  );

  usePreventRemove(draft !== editor.savedDraft, ({data}) =>
    setSheet({name: 'leave', action: data.action}),
  );

  function saveDraft(onSaved = () => setSheet({name: 'saved'})): void {
    // The name sheet edits and saves in one tick, before `draft` is current.
    const store = editorStore.getState().draft;
    const [problem] = findLayoutProblems(store);
    setSheet(undefined);
    setWasSaveBlocked(problem !== undefined);

    if (problem) {
      AccessibilityInfo.announceForAccessibility(
        `Not saved. ${describeProblem(problem)}`,
      );
    } else if (validateStore(store).length > 0) {
      setSheet({name: 'storeName', onSaved});
    } else {
      runWithinStoreLimit(() => {
        // An imported store's record belongs to its author, not to this copy.
        const communityId =
          savedStore?.kind === 'custom' ? savedStore.communityId : undefined;
        saveCustomStore({...store, communityId});
        editor.markSaved();
        haptics.playSuccess();
        onSaved();
      }, store.id);
    }
  }

  function leaveEditor(action: NavigationAction): void {
    setSheet(undefined);
    navigation.dispatch(action);
  }

  return {
    editor,
    commands: useEditCommands(editorStore),
    isNewStore: savedStore === undefined,
    isTodayStore,
    selection: findElement(draft, editor.selectedId),
    categoryToTag: getCategoriesToTag(editor)[0],
    problems,
    sheet,
    openSheet: setSheet,
    closeSheet: () => setSheet(undefined),
    saveDraft,
    saveAndPublish: () =>
      saveDraft(() =>
        navigation.navigate('CommunityPublish', {storeId: draft.id}),
      ),
    setForToday: () => setTodayStoreId(draft.id),
    leaveEditor,
    discardAndLeave(action) {
      setStoredDraft(undefined);
      leaveEditor(action);
    },
    goBack: () => navigation.goBack(),
  };
}
