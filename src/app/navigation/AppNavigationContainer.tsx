import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import {useEffect, useMemo, type ReactElement, type ReactNode} from 'react';

import {useListStoreApi} from '@/entities/list/model/listStore';
import type {StackRoutes} from '@/shared/navigation/routes';
import {useServices} from '@/shared/services/Services';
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
  const {reminders} = useServices();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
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

  useEffect(
    () =>
      reminders.subscribeToPress(() =>
        navigationRef.dispatch(StackActions.popTo('Home', {screen: 'List'})),
      ),
    [navigationRef, reminders],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={
        initialState ?? (isTripActive ? RESUMED_TRIP_STATE : undefined)
      }>
      {children}
    </NavigationContainer>
  );
}
