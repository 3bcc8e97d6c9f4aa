import {useEffect, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {CanvasDragHandler} from '@/entities/store/ui/useCanvasViewport';
import type {Rect} from '@/shared/lib/geometry';

import {
  beginDrag,
  getDraggedRect,
  type Drag,
  type DragScene,
} from '../model/dragGeometry';

export interface DragPreview {
  drag: Drag;
  rect: Rect;
}

export interface ElementDrag {
  /** What can be dragged. While it is unset, the canvas only pans. */
  scene: SharedValue<DragScene | undefined>;
  preview: SharedValue<DragPreview | undefined>;
  handler: CanvasDragHandler;
}

/** Runs a drag wholly on the UI thread. React learns of it through `onDrop`. */
export function useElementDrag(
  onDrop: (rect: Rect, elementId?: string) => void,
): ElementDrag {
  const scene = useSharedValue<DragScene | undefined>(undefined);
  const activeDrag = useSharedValue<Drag | undefined>(undefined);
  const preview = useSharedValue<DragPreview | undefined>(undefined);
  const [dropCount, setDropCount] = useState(0);

  // The preview stays until the drop is drawn, so the aisle does not jump back.
  useEffect(() => preview.set(undefined), [preview, dropCount]);

  function completeDrop({drag, rect}: DragPreview): void {
    onDrop(rect, drag.target?.id);
    setDropCount(count => count + 1);
  }

  const handler: CanvasDragHandler = {
    onBegin: (point, isZoomedIn) => {
      'worklet';
      const currentScene = scene.get();
      const drag = currentScene && beginDrag(currentScene, point, isZoomedIn);
      activeDrag.set(drag);
      preview.set(undefined);
      return drag !== undefined;
    },
    onUpdate: point => {
      'worklet';
      const drag = activeDrag.get();
      preview.set(drag && {drag, rect: getDraggedRect(drag, point)});
    },
    onEnd: isCanceled => {
      'worklet';
      const result = preview.get();
      if (result && !isCanceled) {
        scheduleOnRN(completeDrop, result);
      } else {
        preview.set(undefined);
      }
    },
  };

  return {scene, preview, handler};
}
