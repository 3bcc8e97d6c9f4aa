import {validateStore} from '@/entities/store/model/validateStore';

import {createAisleRow} from './createAisleRow';
import {createDepartment, DEPARTMENT_PRESETS} from './departments';
import {appendAisles, createBlankStore} from './storeEdits';

const BLANK_STORE = {...createBlankStore(new Date(0)), name: 'Blank'};
const DAIRY = DEPARTMENT_PRESETS.find(preset => preset.name === 'Dairy');

function addDepartment(store, preset) {
  return appendAisles(store, [createDepartment(store, preset)]);
}

function addAllDepartments(store) {
  return DEPARTMENT_PRESETS.reduce(addDepartment, store);
}

function addTwentyAisles(store) {
  return appendAisles(
    store,
    createAisleRow(store, {count: 20, firstName: 'A1'}),
  );
}

it('sets the category and the cold flag', () => {
  expect(createDepartment(BLANK_STORE, DAIRY)).toMatchObject({
    name: 'Dairy',
    categoryIds: ['dairy-eggs'],
    cold: true,
  });
});

it('numbers a second department of the same kind', () => {
  const store = addDepartment(BLANK_STORE, DAIRY);

  expect(createDepartment(store, DAIRY).name).toBe('Dairy 2');
});

it('fits every department around twenty aisles', () => {
  const store = addAllDepartments(addTwentyAisles(BLANK_STORE));

  expect(validateStore(store)).toEqual([]);
});

it('leaves room for twenty aisles after every department', () => {
  const store = addTwentyAisles(addAllDepartments(BLANK_STORE));

  expect(validateStore(store)).toEqual([]);
});

it('uses the open floor once the walls are full', () => {
  const store = addAllDepartments(addAllDepartments(BLANK_STORE));

  expect(validateStore(store)).toEqual([]);
});
