import * as fc from 'fast-check';

import {CATEGORY_IDS} from '@/entities/category/model/Category';
import {storeSchema} from '@/entities/store/model/Store';
import {isRectWithin} from '@/shared/lib/geometry';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';

import {toggleCategory} from './categoryTags';
import {createAisleCopy, createNextAisle} from './createAisle';
import {createAisleRow} from './createAisleRow';
import {createDepartment, DEPARTMENT_PRESETS} from './departments';
import {createEditorStore} from './editorStore';
import {
  appendAisles,
  mirrorStore,
  removeAisle,
  resizeStore,
  setElementRect,
  updateAisle,
} from './storeEdits';
import {getElements} from './storeElements';

const OPTIONS = {seed: 3, numRuns: 100};

const coordinate = fc.integer({min: -5, max: 125});
const side = fc.integer({min: 10, max: 120});
const rectArbitrary = fc.record({
  x: coordinate,
  y: coordinate,
  w: coordinate,
  h: coordinate,
});
const rowArbitrary = fc.record({
  count: fc.integer({min: 1, max: 12}),
  firstName: fc.constant('B1'),
  isHorizontal: fc.boolean(),
  isReversed: fc.boolean(),
});

const aisleEditArbitrary = fc.oneof(
  fc.constant((store, aisle) => removeAisle(store, aisle.id)),
  fc.constant((store, aisle) =>
    appendAisles(store, [createAisleCopy(store, aisle)]),
  ),
  rectArbitrary.map(
    rect => (store, aisle) => setElementRect(store, aisle.id, rect),
  ),
  fc
    .constantFrom(...CATEGORY_IDS)
    .map(
      id => (store, aisle) =>
        updateAisle(store, aisle.id, toggleCategory(aisle, id)),
    ),
);

const editArbitrary = fc.oneof(
  fc.constant(mirrorStore),
  fc.constant(store => appendAisles(store, [createNextAisle(store)])),
  fc
    .constantFrom(...DEPARTMENT_PRESETS)
    .map(
      preset => store => appendAisles(store, [createDepartment(store, preset)]),
    ),
  rowArbitrary.map(
    row => store => appendAisles(store, createAisleRow(store, row) ?? []),
  ),
  fc
    .record({width: side, height: side})
    .map(size => store => resizeStore(store, size)),
  rectArbitrary.map(rect => store => setElementRect(store, 'entrance', rect)),
  fc.tuple(aisleEditArbitrary, fc.nat()).map(
    ([edit, index]) =>
      store =>
        edit(store, store.aisles[index % store.aisles.length]),
  ),
);

// No more edits than Corner Fresh has aisles, so an aisle edit always finds one.
const editsArbitrary = fc.array(editArbitrary, {minLength: 1, maxLength: 10});

/** Also returns a deep copy of each distinct draft, the oldest first. */
function applyEdits(edits) {
  const editor = createEditorStore({draft: CORNER_FRESH});
  const copyDraft = () => JSON.parse(JSON.stringify(editor.getState().draft));
  const drafts = [copyDraft()];
  const unsubscribe = editor.subscribe(() => drafts.push(copyDraft()));
  edits.forEach(edit => editor.getState().applyEdit(edit));
  unsubscribe();
  return {editor, drafts};
}

function checkAfterEdits(assertResult) {
  return fc.assert(
    fc.property(editsArbitrary, edits => assertResult(applyEdits(edits))),
    OPTIONS,
  );
}

it('restores each earlier draft exactly on undo', async () => {
  await checkAfterEdits(({editor, drafts}) => {
    for (const expected of drafts.slice(0, -1).reverse()) {
      editor.getState().undoEdit();

      expect(editor.getState().draft).toEqual(expected);
    }
  });
});

it('restores each undone draft exactly on redo', async () => {
  await checkAfterEdits(({editor, drafts}) => {
    drafts.forEach(() => editor.getState().undoEdit());

    for (const expected of drafts.slice(1)) {
      editor.getState().redoEdit();

      expect(editor.getState().draft).toEqual(expected);
    }
  });
});

it('only produces drafts that storage can read back', async () => {
  await checkAfterEdits(({drafts}) => {
    expect(storeSchema.isValidSync(drafts.at(-1), {strict: true})).toBe(true);
  });
});

it('keeps every aisle and endpoint inside the store', async () => {
  await checkAfterEdits(({drafts}) => {
    const outside = drafts.flatMap(draft =>
      getElements(draft).filter(({rect}) => !isRectWithin(rect, draft)),
    );

    expect(outside).toEqual([]);
  });
});

it('adds no undo step for an edit that changes nothing', () => {
  const {editor} = applyEdits([store => resizeStore(store, store)]);

  expect(editor.getState().undoStack).toEqual([]);
});

it('forgets undone edits after a new one', () => {
  const {editor} = applyEdits([mirrorStore]);
  editor.getState().undoEdit();

  editor.getState().applyEdit(store => ({...store, name: 'Renamed'}));

  expect(editor.getState().redoStack).toEqual([]);
});
