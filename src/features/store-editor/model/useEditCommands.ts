import {AccessibilityInfo} from 'react-native';
import type {StoreApi} from 'zustand';

import {
  STORE_LIMITS,
  type Aisle,
  type Store,
} from '@/entities/store/model/Store';
import type {Point, Rect, Size} from '@/shared/lib/geometry';
import {useServices} from '@/shared/services/Services';
import {useShowToast} from '@/shared/ui/Toast';

import {findUntaggedCategories} from './categoryTags';
import {
  createAisle,
  createAisleCopy,
  createNextAisle,
  getNextColor,
  suggestAisleName,
} from './createAisle';
import {createDepartment, type DepartmentPreset} from './departments';
import {AISLE_LIMIT_MESSAGE} from './describeProblem';
import {moveRect, resizeRect} from './dragGeometry';
import type {EditorState} from './editorStore';
import {
  appendAisles,
  mirrorStore,
  removeAisle,
  resizeStore,
  setElementRect,
  updateAisle,
  type AisleChanges,
} from './storeEdits';
import {formatPosition, type StoreElement} from './storeElements';

const BOTTOM_RIGHT_CORNER = {x: 1, y: 1};

export type NudgeMode = 'move' | 'resize';

export interface EditCommands {
  addAisle(): void;
  addAisles(aisles: Aisle[]): void;
  addDepartment(preset: DepartmentPreset): void;
  duplicateAisle(aisle: Aisle): void;
  changeAisle(aisle: Aisle, changes: AisleChanges): void;
  deleteAisle(aisle: Aisle): void;
  /** Ends a drag. Without `elementId`, `rect` is a newly drawn aisle. */
  dropElement(rect: Rect, elementId?: string): void;
  nudgeElement(element: StoreElement, mode: NudgeMode, offset: Point): void;
  mirrorLayout(): void;
  setStoreDetails(name: string, size: Size): void;
  tagCategories(): void;
}

export function useEditCommands(
  editorStore: StoreApi<EditorState>,
): EditCommands {
  const {haptics} = useServices();
  const showToast = useShowToast();
  const {applyEdit, selectElement, startTagging} = editorStore.getState();
  const getDraft = (): Store => editorStore.getState().draft;

  function addAisles(aisles: Aisle[], selectedId?: string): void {
    if (getDraft().aisles.length + aisles.length > STORE_LIMITS.maxAisleCount) {
      showToast({message: AISLE_LIMIT_MESSAGE});
      return;
    }
    applyEdit(draft => appendAisles(draft, aisles));
    selectElement(selectedId);
    haptics.playLightImpact();
    AccessibilityInfo.announceForAccessibility(
      `Added ${aisles.length === 1 ? aisles[0].name : `${aisles.length} aisles`}`,
    );
  }

  function addAndSelect(aisle: Aisle): void {
    addAisles([aisle], aisle.id);
  }

  return {
    addAisles,
    addAisle: () => addAndSelect(createNextAisle(getDraft())),
    // A department stays unselected, so that the presets stay on screen.
    addDepartment: preset => addAisles([createDepartment(getDraft(), preset)]),
    duplicateAisle: aisle => addAndSelect(createAisleCopy(getDraft(), aisle)),
    changeAisle: (aisle, changes) =>
      applyEdit(draft => updateAisle(draft, aisle.id, changes)),
    deleteAisle: aisle => applyEdit(draft => removeAisle(draft, aisle.id)),
    dropElement(rect, elementId) {
      if (elementId === undefined) {
        const draft = getDraft();
        const name = suggestAisleName(draft);
        addAndSelect(
          createAisle(draft, {name, rect, color: getNextColor(draft)}),
        );
      } else {
        applyEdit(draft => setElementRect(draft, elementId, rect));
        selectElement(elementId);
        haptics.playLightImpact();
      }
    },
    nudgeElement(element, mode, offset) {
      const rect =
        mode === 'move'
          ? moveRect(element.rect, offset, getDraft())
          : resizeRect(element.rect, BOTTOM_RIGHT_CORNER, offset, getDraft());
      applyEdit(draft => setElementRect(draft, element.id, rect));
      AccessibilityInfo.announceForAccessibility(
        formatPosition({...element, rect}),
      );
    },
    mirrorLayout: () => applyEdit(mirrorStore),
    setStoreDetails: (name, size) =>
      applyEdit(draft => ({...resizeStore(draft, size), name})),
    tagCategories() {
      if (findUntaggedCategories(getDraft()).length > 0) {
        startTagging();
      } else {
        showToast({message: 'Every category already has an aisle'});
      }
    },
  };
}
