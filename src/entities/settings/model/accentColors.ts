import {DEFAULT_ACCENT_COLOR} from '@/shared/theme/createTheme';

const FREE_ACCENT_COLORS = [
  {name: 'Basil', color: DEFAULT_ACCENT_COLOR},
  {name: 'Blueberry', color: '#2059C4'},
  {name: 'Slate', color: '#3F5666'},
];

export const ACCENT_COLORS = [
  ...FREE_ACCENT_COLORS,
  {name: 'Tomato', color: '#C22F22'},
  {name: 'Paprika', color: '#AD4A08'},
  {name: 'Mustard', color: '#856400'},
  {name: 'Olive', color: '#57700F'},
  {name: 'Mint', color: '#007572'},
  {name: 'Grape', color: '#5B45C9'},
  {name: 'Plum', color: '#8A2E9E'},
  {name: 'Raspberry', color: '#BC1F62'},
  {name: 'Cocoa', color: '#74492F'},
];

export function isFreeAccentColor(accentColor: string): boolean {
  return FREE_ACCENT_COLORS.some(({color}) => color === accentColor);
}
