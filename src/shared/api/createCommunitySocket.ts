import {io, type Socket} from 'socket.io-client';

import type {LayoutEvent, SearchBounds} from './types';

export interface SocketListeners {
  onLayoutEvent(event: LayoutEvent): void;
  /** Events sent while the connection was down are not replayed. */
  onReconnect(): void;
}

export interface SocketConnection {
  /** Replaces the area whose events the connection receives. */
  watchArea(bounds: SearchBounds): void;
  close(): void;
}

export interface CommunitySocket {
  /** Never fails: a connection retries in the background until it is closed. */
  connect(listeners: SocketListeners): SocketConnection;
}

type LayoutSocket = Socket<
  {layoutEvent(event: LayoutEvent): void},
  {watchArea(bounds: SearchBounds): void}
>;

const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createCommunitySocket(baseUrl: string): CommunitySocket {
  return {
    connect({onLayoutEvent, onReconnect}) {
      const socket: LayoutSocket = io(baseUrl, {
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      let watchedBounds: SearchBounds | undefined;

      function sendWatchedArea(): void {
        if (watchedBounds && socket.connected) {
          socket.emit('watchArea', watchedBounds);
        }
      }

      socket.on('connect', sendWatchedArea);
      socket.on('layoutEvent', onLayoutEvent);
      socket.io.on('reconnect', onReconnect);

      return {
        watchArea(bounds) {
          watchedBounds = bounds;
          sendWatchedArea();
        },
        close: () => socket.disconnect(),
      };
    },
  };
}
