import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {useEditorDraftStoreApi} from '@/entities/store/model/editorDraftStore';
import type {StackScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {HeaderButton} from '@/shared/ui/HeaderButton';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {useStoreEditorScreen} from '../model/useStoreEditorScreen';
import {EditorCanvas} from './EditorCanvas';
import {EditorPanel} from './EditorPanel';
import {EditorSheets} from './EditorSheets';
import {GestureHint} from './GestureHint';
import {StoreSummaryBar} from './StoreSummaryBar';

/** A narrower header, in dp, has room for a one-word title only. */
const MIN_WIDTH_FOR_FULL_TITLE = 350;
/** A shorter window, in dp, gives the hint's line to the map. */
const MIN_HEIGHT_FOR_HINT = 700;

/** There is one stored draft, so another store's must be resolved first. */
export function StoreEditorScreen({
  route,
  navigation,
}: StackScreenProps<'StoreEditor'>): ReactElement {
  const {storeId} = route.params;
  const draftStore = useEditorDraftStoreApi();
  const [earlierDraft, setEarlierDraft] = useState(draftStore.getState().draft);

  if (!earlierDraft || earlierDraft.id === storeId) {
    return <StoreEditor storeId={storeId} />;
  }
  return (
    <Screen title="Unsaved changes">
      <ScreenScrollView>
        <EmptyState
          icon={FilePenLine}
          title={`Finish ${earlierDraft.name || 'your new store'} first?`}
          message="It has changes that aren't saved yet. Save or discard them before you edit another store.">
          <Button
            label="Continue editing it"
            onPress={() => navigation.setParams({storeId: earlierDraft.id})}
          />
          <Button
            variant="danger"
            label="Discard its changes"
            onPress={() => {
              draftStore.getState().setDraft(undefined);
              setEarlierDraft(undefined);
            }}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

function StoreEditor({storeId}: {storeId?: string}): ReactElement {
  const model = useStoreEditorScreen(storeId);
  const {editor} = model;
  const {width, height} = useWindowDimensions();
  const fullTitle = model.isNewStore ? 'New store' : 'Edit store';

  return (
    <>
      <Screen
        title={width < MIN_WIDTH_FOR_FULL_TITLE ? 'Editor' : fullTitle}
        actions={
          <>
            <IconButton
              variant="header"
              icon={Undo2}
              label="Undo"
              isDisabled={editor.undoStack.length === 0}
              onPress={editor.undoEdit}
            />
            <IconButton
              variant="header"
              icon={Redo2}
              label="Redo"
              isDisabled={editor.redoStack.length === 0}
              onPress={editor.redoEdit}
            />
            <HeaderButton label="Save" onPress={model.saveDraft} />
          </>
        }>
        <StoreSummaryBar model={model} />
        <EditorCanvas model={model} />
        {height >= MIN_HEIGHT_FOR_HINT && <GestureHint model={model} />}
        <EditorPanel model={model} />
      </Screen>
      <EditorSheets model={model} />
    </>
  );
}
