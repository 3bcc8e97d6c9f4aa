import * as fc from 'fast-check';

import {createSampleItems} from '@dev/scenarios/sampleItems';

import {layOutListImage} from './layOutListImage';

function createList(groupSizes) {
  return {groups: groupSizes.map(size => ({items: createSampleItems(size)}))};
}

function getItems(groups) {
  return groups.flatMap(group => group.items);
}

it('keeps every item, in order', async () => {
  const groupSizes = fc.array(fc.integer({min: 1, max: 15}), {maxLength: 10});

  await fc.assert(
    fc.property(groupSizes.map(createList), list => {
      const {columns} = layOutListImage(list);

      expect(getItems(columns.flat())).toEqual(getItems(list.groups));
    }),
    {seed: 2027},
  );
});

it('splits a long group evenly between the columns', () => {
  const {columns} = layOutListImage(createList([32]));

  expect(columns.map(groups => getItems(groups).length)).toEqual([16, 16]);
});

it('is never wider than the free export, so that text is not scaled down', () => {
  const {width} = layOutListImage(createList([150]), {width: 120, height: 120});

  expect(width).toBe(720);
});

it('has no legend when long notes make it too tall', () => {
  const items = Array(40).fill({name: 'Tea', note: 'W'.repeat(200)});

  expect(layOutListImage({groups: [{items}]}).columns).toBeUndefined();
});
