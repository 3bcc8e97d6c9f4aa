import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';

import {layOutEndpoints, PILL_HEIGHT} from '@/entities/store/model/mapLabels';
import {AisleTargets} from '@/entities/store/ui/AisleTargets';
import {MapTarget} from '@/entities/store/ui/MapTarget';
import {StoreCanvas} from '@/entities/store/ui/StoreCanvas';
import {getRectCenter} from '@/shared/lib/geometry';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {spacing} from '@/shared/theme/tokens';

import {ENDPOINTS} from '../model/storeElements';
import type {StoreEditorModel} from '../model/useStoreEditorScreen';
import {DragLayer} from './DragLayer';
import {EditorDrawing} from './EditorDrawing';
import {EmptyFloorPrompt} from './EmptyFloorPrompt';
import {useElementDrag} from './useElementDrag';

export function EditorCanvas({model}: {model: StoreEditorModel}): ReactElement {
  const styles = useStyles();
  const {editor, selection} = model;
  const {draft} = editor;
  const {scene, preview, handler} = useElementDrag(model.commands.dropElement);

  return (
    <StoreCanvas
      gridSize={draft}
      focusPoint={selection && getRectCenter(selection.rect)}
      dragHandler={handler}
      style={styles.canvas}>
      {cellSize => (
        <>
          <EditorDrawing
            store={draft}
            cellSize={cellSize}
            problems={model.problems}
          />
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={selection && (() => editor.selectElement(undefined))}
          />
          {draft.aisles.length === 0 && (
            <EmptyFloorPrompt onAddRow={() => model.openSheet({name: 'row'})} />
          )}
          <AisleTargets
            aisles={draft.aisles}
            cellSize={cellSize}
            selectedAisleId={selection?.id}
            onSelect={editor.pressAisle}
          />
          {ENDPOINTS.map(({id, name}) => (
            <MapTarget
              key={id}
              role="radio"
              aria-label={name}
              aria-checked={id === selection?.id}
              rect={layOutEndpoints(draft, cellSize)[id]}
              maxHitSlop={PILL_HEIGHT / 2}
              onPress={() => editor.selectElement(id)}
            />
          ))}
          {!model.categoryToTag && (
            <DragLayer
              store={draft}
              cellSize={cellSize}
              selectedId={selection?.id}
              scene={scene}
              preview={preview}
            />
          )}
        </>
      )}
    </StoreCanvas>
  );
}

const useStyles = createThemedStyles(colors => ({
  canvas: {
    flex: 1,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    backgroundColor: colors.inset,
  },
}));
