import {useTheme} from '@/shared/theme/ThemeProvider';

const LIGHT_MAP_COLORS = {
  land: '#E7F0DF',
  builtUpArea: '#FBF6E9',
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
  land: '#263534',
  builtUpArea: '#39444A',
  water: '#0D1C2B',
  grid: '#F1F5F7',
  countryBorder: '#73868A',
  stateBorder: '#47585A',
  userPosition: '#7DB2FF',
  markerOutline: '#0A0F12',
  labelHalo: 'rgba(17, 26, 31, 0.85)',
};

export function useMapColors(): MapColors {
  return useTheme().colorScheme === 'dark' ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
