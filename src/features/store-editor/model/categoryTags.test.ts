import {toggleCategory} from './categoryTags';

it.each([
  ['sets cold with a cold category', false, [], 'frozen', true],
  ['clears cold with the last cold category', true, ['deli'], 'deli', false],
  ['keeps cold when the user set it', true, [], 'beverages', true],
  ['keeps cold off when the user cleared it', false, ['deli'], 'frozen', false],
])('%s', (_, cold, categoryIds, toggledId, expected) => {
  expect(toggleCategory({cold, categoryIds}, toggledId).cold).toBe(expected);
});
