import {useEffect, useEffectEvent, useRef} from 'react';

import type {
  SocketConnection,
  SocketListeners,
} from '@/shared/api/createCommunitySocket';
import type {GeoBounds} from '@/shared/lib/geography';
import {useServices} from '@/shared/services/Services';

/** Holds one socket connection while `isEnabled`, watching `bounds`. */
export function useLayoutEvents(
  bounds: GeoBounds,
  isEnabled: boolean,
  listeners: SocketListeners,
): void {
  const {communitySocket} = useServices();
  const connectionRef = useRef<SocketConnection>(undefined);
  const handleLayoutEvent = useEffectEvent(listeners.onLayoutEvent);
  const handleReconnect = useEffectEvent(listeners.onReconnect);

  useEffect(() => {
    const connection = isEnabled
      ? communitySocket.connect({
          onLayoutEvent: event => handleLayoutEvent(event),
          onReconnect: () => handleReconnect(),
        })
      : undefined;
    connectionRef.current = connection;
    return () => connection?.close();
  }, [communitySocket, isEnabled]);

  useEffect(() => {
    connectionRef.current?.watchArea(bounds);
  }, [bounds, isEnabled]);
}
