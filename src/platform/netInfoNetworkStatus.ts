import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { NetworkStatus } from '../shared/types/device';

export function createNetInfoNetworkStatus(): NetworkStatus {
  // The default reachability test polls a Google server, which device-only mode forbids.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnlineStore = createStore<boolean>(() => true);
  // `isConnected` is null while the state is unknown.
  NetInfo.addEventListener(({ isConnected }) =>
    isOnlineStore.setState(isConnected !== false),
  );

  return {
    isOnline: isOnlineStore.getState,
    onChange: isOnlineStore.subscribe,
  };
}
