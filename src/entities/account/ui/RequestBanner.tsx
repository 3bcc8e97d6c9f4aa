import CircleUser from 'lucide-react-native/icons/circle-user';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';

import {API_ERROR_MESSAGES, getErrorKind} from '@/shared/api/ApiError';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {Banner} from '@/shared/ui/Banner';

import {useSessionStore} from '../model/sessionStore';

interface RequestBannerProps {
  /** The failure of the last attempt, if any. */
  error: Error | null;
  signInMessage: string;
}

/** Says what keeps a request that needs an account from succeeding. */
export function RequestBanner({
  error,
  signInMessage,
}: RequestBannerProps): ReactElement | null {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const isSignedOut = useSessionStore(
    state => state.isRestored && !state.session,
  );

  if (!isOnline) {
    return (
      <Banner
        tone={error ? 'danger' : 'warning'}
        icon={WifiOff}
        message={API_ERROR_MESSAGES.offline}
      />
    );
  }
  if (isSignedOut) {
    return (
      <Banner
        tone={error ? 'danger' : 'info'}
        icon={CircleUser}
        message={signInMessage}
        action={{
          label: 'Sign in',
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  // Signing in has resolved an earlier `unauthorized`.
  if (!error || getErrorKind(error) === 'unauthorized') {
    return null;
  }
  return (
    <Banner tone="danger" message={API_ERROR_MESSAGES[getErrorKind(error)]} />
  );
}
