import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useIsOnline} from '@/shared/services/useIsOnline';

import {useSessionStore} from './sessionStore';

/**
 * Returns a function that runs `action`, or opens Sign in for a signed-out user.
 * Offline, where signing in is impossible, it runs `action` so that it fails.
 */
export function useAccountGate(): (action: () => void) => void {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useSessionStore(state => state.session !== undefined);

  return action =>
    isOnline && !isSignedIn ? navigation.navigate('SignIn') : action();
}
