import {createSampleItems, WEEKLY_ITEMS} from './sampleItems';
import {CORNER_FRESH} from './sampleStores';
import type {Scenario} from './Scenario';
import {
  ACTIVE_TRIP,
  createLargeList,
  LONG_NAMES,
  WEEKLY_LIST,
} from './tripScenarios';

/** Names that an export could mistake for markup or a path, or could reorder. */
export const SPECIAL_NAMES = [
  '<b>Tom & "Jerry"</b>',
  '../x',
  '👨‍👩‍👧 Family pizza 🍕',
  'חלב טרי',
  'خبز عربي',
];

const SPECIAL_NAMES_LIST: Scenario = {
  ...WEEKLY_LIST,
  stores: [{...CORNER_FRESH, name: SPECIAL_NAMES[0]}],
  items: SPECIAL_NAMES.map((name, index) => ({
    name,
    quantity: '2 kg',
    note: name,
    categoryId: index < 3 ? 'produce' : 'bakery',
  })),
};

function openShare(list: Scenario, ...pressedLabels: string[]): Scenario {
  return {
    ...list,
    stack: [{name: 'Share'}],
    steps: pressedLabels.map(label => ({press: label})),
  };
}

export const SHARE_SCENARIOS: Record<string, () => Scenario> = {
  share: () => openShare(WEEKLY_LIST),
  'share-free': () => openShare({...WEEKLY_LIST, isPro: false}),
  'share-no-store': () => openShare({items: WEEKLY_ITEMS}),
  'share-during-trip': () => openShare(ACTIVE_TRIP),
  'share-long-names': () => openShare(LONG_NAMES),
  'share-special-names': () => openShare(SPECIAL_NAMES_LIST),
  'share-150-items': () =>
    openShare({
      ...WEEKLY_LIST,
      items: createSampleItems(150),
      storeId: 'builtin-kroger',
    }),
  'share-600-items': () => openShare(createLargeList(40, 600)),
  'share-exporting': () =>
    openShare({...WEEKLY_LIST, modes: {pdfPrinter: 'slow'}}, 'PDF'),
  'share-failed': () =>
    openShare({...WEEKLY_LIST, modes: {viewCapture: 'failing'}}, 'Image'),
  'share-reminder': () => openShare(WEEKLY_LIST, 'Reminders'),
  'share-reminder-set': () =>
    openShare(WEEKLY_LIST, 'Reminders', 'This evening', 'Set reminder'),
  'share-reminder-change': () =>
    openShare(WEEKLY_LIST, 'Reminders', 'Set reminder', 'Change'),
  'share-reminder-denied': () =>
    openShare(
      {...WEEKLY_LIST, modes: {reminders: 'denied'}},
      'Reminders',
      'Set reminder',
    ),
};
