import {useTheme} from '@/shared/theme/ThemeProvider';

const LIGHT_MAP_COLORS = {
  land: '#EDF2E6',
  builtUpArea: '#FCF3DF',
  water: '#B5DAEC',
  grid: '#14212B',
  countryBorder: '#94A09B',
  stateBorder: '#C2CBC2',
  userPosition: '#1A66D9',
  markerOutline: '#FFFFFF',
  labelHalo: 'rgba(255, 255, 255, 0.85)',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  land: '#1E2A2B',
  builtUpArea: '#353C3C',
  water: '#0B1722',
  grid: '#F1F5F7',
  countryBorder: '#66787C',
  stateBorder: '#3D4C4F',
  userPosition: '#7DB2FF',
  markerOutline: '#0A0F12',
  labelHalo: 'rgba(17, 26, 31, 0.85)',
};

export function useMapColors(): MapColors {
  return useTheme().colorScheme === 'dark' ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
