import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand';

import type {Connectivity} from '@/shared/services/device';

export function createConnectivity(): Connectivity {
  const isOnlineStore = createStore<boolean>(() => true);
  // The default reachability check would contact a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(state =>
    isOnlineStore.setState(state.isConnected !== false),
  );
  return {isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe};
}
