import type {InitialState} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ServicesProvider, type Services} from '@/shared/services/Services';

import {AppShell} from './AppShell';
import {AppStoresProvider} from './AppStoresProvider';
import {ErrorBoundary} from './ErrorBoundary';
import {FailureScreen} from './FailureScreen';
import {useLaunch} from './useLaunch';

interface AppProps {
  services: Services;
  initialNavigationState?: InitialState;
}

export function App({
  services,
  initialNavigationState,
}: AppProps): ReactElement {
  const {appStores, hasFailed, retryLaunch} = useLaunch(services);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <ErrorBoundary>
              {appStores && (
                <AppStoresProvider appStores={appStores}>
                  <AppShell initialNavigationState={initialNavigationState} />
                </AppStoresProvider>
              )}
              {hasFailed && (
                <FailureScreen
                  title="Couldn't open your list"
                  message="Your phone's storage didn't respond. Nothing was changed or deleted."
                  onRetry={retryLaunch}
                />
              )}
            </ErrorBoundary>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
