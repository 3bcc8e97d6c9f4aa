import {colord} from 'colord';

import {adjustForContrast} from './contrast';

export type ColorScheme = 'light' | 'dark';

export const DEFAULT_ACCENT_COLOR = '#0A7A4C';

const LIGHT_COLORS = {
  accent: DEFAULT_ACCENT_COLOR,
  onAccent: '#FFFFFF',
  accentTint: '#E2F2EA',
  header: DEFAULT_ACCENT_COLOR,
  onHeader: '#FFFFFF',
  page: '#F3F6F8',
  card: '#FFFFFF',
  inset: '#EAEFF2',
  border: '#DDE4E9',
  outline: '#B4C0C8',
  text: '#14212B',
  secondaryText: '#56656F',
  danger: '#B3261E',
  dangerTint: '#FCECEA',
  warning: '#704500',
  warningTint: '#FFF4DC',
  mapFloor: '#FBFAF6',
  shadow: 'rgba(20, 33, 43, 0.07)',
  scrim: 'rgba(10, 15, 18, 0.5)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  accent: '#4FD096',
  onAccent: '#0A0F12',
  accentTint: '#15352A',
  header: '#0E3D2B',
  onHeader: '#FFFFFF',
  page: '#0A0F12',
  card: '#172026',
  inset: '#222D34',
  border: '#2B3840',
  outline: '#4A5A64',
  text: '#F1F5F7',
  secondaryText: '#9BA9B3',
  danger: '#FF9A90',
  dangerTint: '#33191A',
  warning: '#FFD98A',
  warningTint: '#2E2410',
  mapFloor: '#111A1F',
  shadow: 'rgba(0, 0, 0, 0.3)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
}

function deriveLightColors(accentColor: string): ThemeColors {
  const {h, s} = colord(accentColor).toHsl();
  const accentTint = colord({h, s: Math.min(s, 60), l: 93}).toHex();
  const accent = [accentTint, LIGHT_COLORS.inset].reduce(
    adjustForContrast,
    accentColor,
  );
  return {...LIGHT_COLORS, accent, accentTint, header: accent};
}

function deriveDarkColors(accentColor: string): ThemeColors {
  const {h, s} = colord(accentColor).toHsl();
  const accentTint = colord({h, s: Math.min(s, 42), l: 15}).toHex();
  const header = colord({h, s: Math.min(s, 60), l: 17}).toHex();
  const accent = [accentTint, DARK_COLORS.inset].reduce(
    adjustForContrast,
    colord({h, s: Math.min(s, 80), l: 66}).toHex(),
  );
  return {...DARK_COLORS, accent, accentTint, header};
}

/** Builds a theme whose text stays readable for any `accentColor`. */
export function createTheme(
  colorScheme: ColorScheme,
  accentColor: string,
): Theme {
  const isDark = colorScheme === 'dark';
  if (accentColor === DEFAULT_ACCENT_COLOR) {
    return {colorScheme, colors: isDark ? DARK_COLORS : LIGHT_COLORS};
  }
  const deriveColors = isDark ? deriveDarkColors : deriveLightColors;
  return {colorScheme, colors: deriveColors(accentColor)};
}
