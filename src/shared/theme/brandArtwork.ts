// scripts/generateIcons.mjs runs this module in Node, so it imports types only.
import type {AppIconId} from '@/shared/services/AppIconSwitcher';

interface MarkColors {
  route: string;
  leftShelf: string;
  rightShelf: string;
}

interface AppIconDesign extends MarkColors {
  name: string;
  background: string;
  /** SVG elements drawn between the background and the mark. */
  pattern: string;
}

/** Crops of the 108-unit canvas of an Android adaptive icon. */
export const VIEW_BOXES = {
  adaptiveLayer: '0 0 108 108',
  icon: '18 18 72 72',
  mark: '30 30 48 48',
};

export const APP_ICON_DESIGNS: Record<AppIconId, AppIconDesign> = {
  default: {
    name: 'Classic',
    background: '#0A7A4C',
    route: '#FFFFFF',
    leftShelf: '#F5C242',
    rightShelf: '#F2706B',
    pattern: '',
  },
  midnight: {
    name: 'Midnight',
    background: '#121A3A',
    route: '#7DF0C0',
    leftShelf: '#9590F2',
    rightShelf: '#55B8F0',
    pattern: `
      <path fill="#FFE9A8" d="M53.5 23.5a4.6 4.6 0 1 0 5 5 3.7 3.7 0 0 1-5-5z"/>
      <path fill="#FFE9A8" d="M54 76q.6 3.4 4 4-3.4.6-4 4-.6-3.4-4-4 3.4-.6 4-4z"/>
      <path stroke="#FFFFFF" stroke-opacity=".7" stroke-width="1.3" stroke-linecap="round"
        d="M31 32h.01M41 25h.01M68 27h.01M85 29h.01M84 54h.01M24 50h.01M24 80h.01M40 83h.01M69 82h.01M79 74h.01"/>`,
  },
  citrus: {
    name: 'Citrus',
    background: '#F58A1F',
    route: '#14452F',
    leftShelf: '#E8590C',
    rightShelf: '#2F9E58',
    pattern: `
      <circle cx="54" cy="54" r="32" fill="#FFD24A" stroke="#FFF6DC" stroke-width="2.5"/>
      <path stroke="#FFF6DC" stroke-opacity=".75" stroke-width="1.5" transform="rotate(22.5 54 54)"
        d="M22 54h64M54 22v64M31.5 31.5l45 45M76.5 31.5l-45 45"/>`,
  },
  berry: {
    name: 'Berry',
    background: '#B3174F',
    route: '#FFFFFF',
    leftShelf: '#FFB3D1',
    rightShelf: '#A9D14B',
    pattern: `
      <path stroke="#FFD98A" stroke-opacity=".8" stroke-width="1.8" stroke-linecap="round"
        d="M29 26v1.5M45 24v1.5M62 23v1.5M79 25v1.5M24 44v1.5M84 44v1.5M23 61v1.5M84 62v1.5M29 81v1.5M46 83v1.5M63 82v1.5M79 79v1.5"/>`,
  },
};

/** Returns the logo's SVG elements: a route that winds between two shelves. */
export function drawMark({route, leftShelf, rightShelf}: MarkColors): string {
  return `
    <g transform="translate(30 30) scale(.75)">
      <rect x="15" y="20" width="10" height="38" rx="5" fill="${leftShelf}"/>
      <rect x="39" y="6" width="10" height="38" rx="5" fill="${rightShelf}"/>
      <path d="M8 54V21a12 12 0 0 1 24 0v22a12 12 0 0 0 24 0V10"
        fill="none" stroke="${route}" stroke-width="5" stroke-linecap="round"/>
      <circle cx="8" cy="54" r="5" fill="${route}"/>
      <circle cx="56" cy="10" r="5" fill="${route}"/>
    </g>`;
}

export function drawBackground({background, pattern}: AppIconDesign): string {
  return `<rect width="108" height="108" fill="${background}"/>${pattern}`;
}

export function createSvg(viewBox: string, elements: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${elements}</svg>`;
}

export function createAppIconSvg(design: AppIconDesign): string {
  return createSvg(VIEW_BOXES.icon, drawBackground(design) + drawMark(design));
}

export const BRAND_MARK_SVG = createSvg(
  VIEW_BOXES.mark,
  drawMark(APP_ICON_DESIGNS.default),
);
