export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radii = {
  sm: 8,
  md: 12,
  lg: 16,
  card: 24,
  sheet: 28,
  pill: 999,
} as const;

export const iconSizes = {sm: 16, md: 20, lg: 24} as const;

export const MIN_TOUCH_TARGET = 44;

/** Caps the system font scale where a fixed-size element holds the text. */
export const COMPACT_FONT_SCALE = 1.3;

export const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 26, lineHeight: 32},
  title: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28},
  heading: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24},
  strong: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  overline: {
    fontFamily: fonts.medium,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;
