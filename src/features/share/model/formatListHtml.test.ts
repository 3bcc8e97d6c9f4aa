import {decodeHTML} from 'entities/decode';

import {SPECIAL_NAMES} from '@dev/scenarios/shareScenarios';

import {formatListHtml} from './formatListHtml';

const TEXTS = [...SPECIAL_NAMES, '</title><script>x</script>', '&amp;'];

/** Formats a page in which every field that a user can type holds `text`. */
function formatPage(text) {
  const items = [{name: text, quantity: text, note: text}];
  const list = {
    title: text,
    storeName: text,
    summary: '1 item',
    groups: [{name: text, items}],
  };
  return formatListHtml(list, new Date());
}

it.each(TEXTS)('shows %s as isolated text in every field', text => {
  const matches = [...formatPage(text).matchAll(/<bdi>([^<]*)<\/bdi>/g)];

  expect(matches.map(match => decodeHTML(match[1]))).toEqual(
    Array(5).fill(text),
  );
});

it.each(TEXTS)('creates no tag from %s', text => {
  const tagPattern = /<[^>]*>/g;

  expect(formatPage(text).match(tagPattern)).toEqual(
    formatPage('Milk').match(tagPattern),
  );
});
