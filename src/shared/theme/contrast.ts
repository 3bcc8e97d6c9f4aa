import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

/** WCAG AA minimum for body text. */
export const MIN_TEXT_CONTRAST = 4.5;

const LIGHTNESS_STEP = 0.02;

export function getContrastRatio(first: string, second: string): number {
  return colord(first).contrast(second);
}

/** Returns a text color that is readable on any `background`. */
export function getTextColorOn(background: string): string {
  return (
    ['#14212B', '#FFFFFF'].find(
      color => getContrastRatio(color, background) >= MIN_TEXT_CONTRAST,
    ) ?? '#000000'
  );
}

/** Changes the lightness of `color` until it is readable on `background`. */
export function adjustForContrast(color: string, background: string): string {
  const step = colord(background).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let adjusted = color;
  for (
    let change = step;
    Math.abs(change) <= 1 &&
    getContrastRatio(adjusted, background) < MIN_TEXT_CONTRAST;
    change += step
  ) {
    adjusted = colord(color).lighten(change).toHex();
  }
  return adjusted;
}
