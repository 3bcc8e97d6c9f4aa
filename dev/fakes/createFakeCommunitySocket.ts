import type {
  CommunitySocket,
  SocketListeners,
} from '@/shared/api/createCommunitySocket';
import type {LayoutEvent} from '@/shared/api/types';

import {createModeControl, type ModeControl} from './ModeControl';

export interface FakeCommunitySocket extends CommunitySocket {
  mode: ModeControl<'connected' | 'disconnected'>;
  openConnections: Set<SocketListeners>;
  emitLayoutEvent(event: LayoutEvent): void;
}

export function createFakeCommunitySocket(): FakeCommunitySocket {
  const mode = createModeControl(['connected', 'disconnected']);
  const openConnections = new Set<SocketListeners>();

  function notifyConnections(
    notify: (listeners: SocketListeners) => void,
  ): void {
    if (mode.get() === 'connected') {
      openConnections.forEach(notify);
    }
  }

  mode.subscribe(() => notifyConnections(listeners => listeners.onReconnect()));

  return {
    mode,
    openConnections,
    emitLayoutEvent: event =>
      notifyConnections(listeners => listeners.onLayoutEvent(event)),
    connect(listeners) {
      openConnections.add(listeners);
      return {watchArea() {}, close: () => openConnections.delete(listeners)};
    },
  };
}
