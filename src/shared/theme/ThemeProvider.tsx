import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';

import {
  createTheme,
  DEFAULT_ACCENT_COLOR,
  type ColorScheme,
  type Theme,
} from './createTheme';

const [ThemeContextProvider, useTheme] = createRequiredContext<Theme>('Theme');

export {useTheme};

interface ThemeProviderProps {
  appearance?: ColorScheme | 'system';
  accentColor?: string;
  children: ReactNode;
}

export function ThemeProvider({
  appearance = 'system',
  accentColor = DEFAULT_ACCENT_COLOR,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(
    () => createTheme(colorScheme, accentColor),
    [colorScheme, accentColor],
  );

  return <ThemeContextProvider value={theme}>{children}</ThemeContextProvider>;
}
