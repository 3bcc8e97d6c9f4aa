import * as fc from 'fast-check';

import {ACCENT_COLORS} from '@/entities/settings/model/accentColors';

import {getContrastRatio} from './contrast';
import {createTheme} from './createTheme';

const SURFACES = ['page', 'card', 'inset', 'accentTint', 'mapFloor'];
const TEXT_AND_BACKGROUND_PAIRS = [
  ['onAccent', 'accent'],
  ['onHeader', 'header'],
  ...['accent', 'text', 'secondaryText', 'danger'].flatMap(text =>
    SURFACES.map(surface => [text, surface]),
  ),
];
const EXTREME_COLORS = ['#000000', '#FFFFFF', '#FFFF00', '#0000FF', '#00FF00'];

const hexColor = fc
  .integer({min: 0, max: 0xffffff})
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

function findUnreadablePairs({colors}) {
  return TEXT_AND_BACKGROUND_PAIRS.filter(
    ([text, background]) =>
      getContrastRatio(colors[text], colors[background]) < 4.5,
  );
}

it.each(['light', 'dark'])(
  'keeps text at 4.5:1 for any accent color in the %s scheme',
  async colorScheme => {
    await fc.assert(
      fc.property(fc.noBias(hexColor), accentColor => {
        expect(
          findUnreadablePairs(createTheme(colorScheme, accentColor)),
        ).toEqual([]);
      }),
      {
        seed: 1,
        numRuns: 2000,
        examples: [
          ...EXTREME_COLORS,
          ...ACCENT_COLORS.map(({color}) => color),
        ].map(color => [color]),
      },
    );
  },
);

it.each(ACCENT_COLORS)(
  'uses $name unchanged in the light scheme',
  ({color}) => {
    expect(createTheme('light', color).colors.accent).toBe(color);
  },
);
