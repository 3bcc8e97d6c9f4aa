import {DEFAULT_ACCENT_COLOR} from '@/shared/theme/createTheme';

export const FREE_ACCENT_COLORS = [
  {name: 'Basil', color: DEFAULT_ACCENT_COLOR},
  {name: 'Blueberry', color: '#2059C4'},
  {name: 'Slate', color: '#3F5666'},
];
