import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';

import type {LocationFailure} from '@/shared/services/CommunityServices';
import {useServices} from '@/shared/services/Services';
import {Banner} from '@/shared/ui/Banner';

const MESSAGES: Record<LocationFailure, string> = {
  denied: 'Location is off for Aisleway. You can still move the map.',
  unavailable:
    "Couldn't find your position. Check that location is on, or move the map.",
};

export function LocationBanner({
  failure,
}: {
  failure: LocationFailure;
}): ReactElement {
  const {links} = useServices();

  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      message={MESSAGES[failure]}
      action={
        failure === 'denied'
          ? {label: 'Settings', onPress: links.openSystemSettings}
          : undefined
      }
    />
  );
}
