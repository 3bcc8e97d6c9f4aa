import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {useMemo, type ReactElement, type ReactNode} from 'react';

import {useListStoreApi} from '@/entities/list/model/listStore';
import {useTheme} from '@/shared/theme/ThemeProvider';

const RESUMED_TRIP_STATE: InitialState = {
  routes: [{name: 'Home'}, {name: 'TripMap'}],
};

interface AppNavigationContainerProps {
  initialState?: InitialState;
  children: ReactNode;
}

export function AppNavigationContainer({
  initialState,
  children,
}: AppNavigationContainerProps): ReactElement {
  const {colors, colorScheme} = useTheme();
  const isTripActive = useListStoreApi().getState().list.state === 'active';
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.page,
        card: colors.page,
      },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={
        initialState ?? (isTripActive ? RESUMED_TRIP_STATE : undefined)
      }>
      {children}
    </NavigationContainer>
  );
}
