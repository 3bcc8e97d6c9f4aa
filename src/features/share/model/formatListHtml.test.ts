import {DomUtils, parseDocument} from 'htmlparser2';

import {SPECIAL_NAMES} from '@dev/scenarios/shareScenarios';

import {formatListHtml} from './formatListHtml';

const TEXTS = [...SPECIAL_NAMES, '</title><script>x</script>', '&amp;'];

/** Parses a page in which every field that a user can type holds `text`. */
function parsePage(text) {
  const items = [{name: text, quantity: text, note: text}];
  const list = {
    title: text,
    storeName: text,
    summary: '1 item',
    groups: [{name: text, items}],
  };
  return parseDocument(formatListHtml(list, new Date()));
}

function getTagNames(page) {
  return DomUtils.findAll(() => true, page.children).map(({name}) => name);
}

it.each(TEXTS)('shows %s as isolated text in every field', text => {
  const elements = DomUtils.getElementsByTagName('bdi', parsePage(text));

  expect(elements.map(DomUtils.textContent)).toEqual(Array(5).fill(text));
});

it.each(TEXTS)('creates no element from %s', text => {
  expect(getTagNames(parsePage(text))).toEqual(getTagNames(parsePage('Milk')));
});
