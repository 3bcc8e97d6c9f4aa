import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import type {InitialState} from '@react-navigation/native';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';

import {useEffectiveSettings} from '@/entities/entitlement/model/usePlan';
import {ReminderSync} from '@/features/share/ui/ReminderSync';
import {ThemeProvider} from '@/shared/theme/ThemeProvider';
import {ToastProvider} from '@/shared/ui/Toast';

import {AppNavigationContainer} from './navigation/AppNavigationContainer';
import {AppStack} from './navigation/AppStack';
import {useAppLifecycle} from './useAppLifecycle';

// Screens show each failure at once and offer their own retry.
const REQUEST_OPTIONS = {retry: false, networkMode: 'always'} as const;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS},
  });
}

export function AppShell({
  initialNavigationState,
}: {
  initialNavigationState?: InitialState;
}): ReactElement {
  const {appearance, accentColor} = useEffectiveSettings();
  const [queryClient] = useState(createQueryClient);
  useAppLifecycle();

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider appearance={appearance} accentColor={accentColor}>
        <AppNavigationContainer initialState={initialNavigationState}>
          <ToastProvider>
            <BottomSheetModalProvider>
              <AppStack />
            </BottomSheetModalProvider>
          </ToastProvider>
        </AppNavigationContainer>
      </ThemeProvider>
      <ReminderSync />
    </QueryClientProvider>
  );
}
