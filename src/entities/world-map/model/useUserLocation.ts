import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import type {GeoPoint} from '@/shared/lib/geography';
import type {LocationFailure} from '@/shared/services/CommunityServices';
import {useServices} from '@/shared/services/Services';

export interface UserLocation {
  /** The last position found. */
  position?: GeoPoint;
  failure?: LocationFailure;
  isLocating: boolean;
  /** Only the latest call's `onFound` runs, and not after an unmount. */
  locateUser(onFound: (position: GeoPoint) => void): void;
  dismissFailure(): void;
}

export function useUserLocation(): UserLocation {
  const {location} = useServices();
  const [position, setPosition] = useState<GeoPoint>();
  const {data, isPending, mutate, reset} = useMutation({
    mutationFn: () => location.getPosition(),
  });

  return {
    position,
    failure: data?.status === 'found' ? undefined : data?.status,
    isLocating: isPending,
    locateUser: onFound =>
      mutate(undefined, {
        onSuccess(result) {
          if (result.status === 'found') {
            setPosition(result.position);
            onFound(result.position);
          }
        },
      }),
    dismissFailure: reset,
  };
}
