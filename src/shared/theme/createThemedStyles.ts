import type {ImageStyle, TextStyle, ViewStyle} from 'react-native';

import {memoizeByReference} from '@/shared/lib/memoizeByReference';

import type {ThemeColors} from './createTheme';
import {useTheme} from './ThemeProvider';

/** Returns a hook for the styles that `defineStyles` builds, once per theme. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(defineStyles: (colors: ThemeColors) => Styles): () => Styles {
  const getStyles = memoizeByReference(defineStyles);

  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
