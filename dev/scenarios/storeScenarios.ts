import {EDITOR_DRAFT_FORMAT} from '@/entities/store/model/editorDraftStore';
import type {Aisle, Store} from '@/entities/store/model/Store';

import {createEntry} from './createStorageEntries';
import {CORNER_FRESH, createGridStore} from './sampleStores';
import type {Scenario} from './Scenario';
import {LONG_NAMES, WEEKLY_LIST} from './tripScenarios';

/** Returns Corner Fresh's layout as another store. */
export function createNamedStore(
  name: string,
  kind: Store['kind'] = 'custom',
): Store {
  const aisles = CORNER_FRESH.aisles.map(aisle => ({...aisle, storeId: name}));
  return {...CORNER_FRESH, id: name, name, kind, aisles};
}

/** Returns the storage entries for unsaved work on `draft`. */
export function createDraftEntries(draft: Store): Record<string, string> {
  return Object.fromEntries([createEntry(EDITOR_DRAFT_FORMAT, {draft})]);
}

export function createEditorScenario(store: Store): Scenario {
  return {
    stores: [store],
    storeId: store.id,
    drawerScreen: 'Stores',
    stack: [{name: 'StoreEditor', params: {storeId: store.id}}],
  };
}

export const NEW_STORE_EDITOR: Scenario = {
  drawerScreen: 'Stores',
  stack: [{name: 'StoreEditor', params: {}}],
};

const AISLE_FAULTS = new Map<string, Partial<Aisle>>([
  ['A2', {rect: {x: 9, y: 11, w: 3, h: 15}}],
  ['A5', {name: 'A4'}],
]);

/** Has one overlap and one repeated name. */
export const INVALID_DRAFT: Store = {
  ...CORNER_FRESH,
  aisles: CORNER_FRESH.aisles.map(aisle => ({
    ...aisle,
    ...AISLE_FAULTS.get(aisle.name),
  })),
};

const STORES: Scenario = {
  ...WEEKLY_LIST,
  stores: [
    CORNER_FRESH,
    {...createGridStore(24), kind: 'imported', communityId: 'c91f'},
  ],
  drawerScreen: 'Stores',
};

const EDITOR = createEditorScenario(CORNER_FRESH);
const WITH_INVALID_DRAFT = {rawEntries: createDraftEntries(INVALID_DRAFT)};

function createPreviewScenario(storeId: string): Scenario {
  return {...STORES, stack: [{name: 'StorePreview', params: {storeId}}]};
}

function addPresses(scenario: Scenario, ...labels: string[]): Scenario {
  return {...scenario, steps: labels.map(press => ({press}))};
}

export const STORE_SCENARIOS: Record<string, () => Scenario> = {
  stores: () => STORES,
  'stores-empty': () => ({items: WEEKLY_LIST.items, drawerScreen: 'Stores'}),
  'stores-draft': () => ({...STORES, ...WITH_INVALID_DRAFT}),
  'stores-long-names': () => ({...LONG_NAMES, drawerScreen: 'Stores'}),
  'stores-menu': () => addPresses(STORES, 'Options for Corner Fresh'),
  'stores-rename': () =>
    addPresses(STORES, 'Options for Corner Fresh', 'Rename'),
  'stores-delete': () =>
    addPresses(STORES, 'Options for Corner Fresh', 'Delete'),
  'stores-preview-builtin': () => createPreviewScenario('builtin-kroger'),
  'stores-preview-custom': () =>
    addPresses(createPreviewScenario(CORNER_FRESH.id), 'Aisle A2'),
  'stores-preview-deleted': () => createPreviewScenario('deleted-store'),
  editor: () => EDITOR,
  'editor-new': () => NEW_STORE_EDITOR,
  'editor-row': () => addPresses(NEW_STORE_EDITOR, 'Add aisles', '20'),
  'editor-row-no-room': () => addPresses(EDITOR, 'Add row of aisles', '20'),
  'editor-departments': () =>
    addPresses(
      NEW_STORE_EDITOR,
      'Add aisles',
      '20',
      'Add 20 aisles',
      ...['Produce', 'Bakery', 'Meat', 'Dairy', 'Frozen'].map(
        name => `Add ${name}`,
      ),
    ),
  'editor-selected': () => addPresses(EDITOR, 'Aisle A3'),
  'editor-entrance': () => addPresses(EDITOR, 'Entrance'),
  'editor-zoomed': () => addPresses(EDITOR, 'Aisle Frozen', 'Zoom in', 'Size'),
  'editor-aisle': () => addPresses(EDITOR, 'Aisle A3', 'Edit aisle'),
  'editor-colour': () => addPresses(EDITOR, 'Aisle A3', 'Aisle colour: Teal'),
  'editor-colour-wheel': () =>
    addPresses(EDITOR, 'Aisle A3', 'Aisle colour: Teal', 'Custom'),
  'editor-tagging': () => addPresses(EDITOR, 'Tag categories'),
  'editor-details': () => addPresses(EDITOR, 'Store name and size'),
  'editor-list': () => addPresses(EDITOR, 'Choose from a list'),
  'editor-blocked': () =>
    addPresses({...EDITOR, ...WITH_INVALID_DRAFT}, 'Save'),
  'editor-problems': () =>
    addPresses({...EDITOR, ...WITH_INVALID_DRAFT}, 'Save', '1 more'),
  'editor-name': () => addPresses(NEW_STORE_EDITOR, 'Add aisle', 'Save'),
  'editor-saved': () => addPresses(EDITOR, 'Save'),
  'editor-leave': () => addPresses(EDITOR, 'Mirror', 'Back'),
  'editor-other-draft': () => ({...NEW_STORE_EDITOR, ...WITH_INVALID_DRAFT}),
  'editor-long-names': () =>
    addPresses({...EDITOR, ...LONG_NAMES}, 'Aisle A2 and seasonal specials'),
  'editor-150-aisles': () =>
    addPresses(createEditorScenario(createGridStore(150)), 'Aisle A70'),
};
