import NetInfo from '@react-native-community/netinfo';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { Connectivity, ConnectivityState } from './types';

export function createNativeConnectivity(apiBaseUrl: string): Connectivity {
  // The default check polls a Google URL, which says nothing about our server. `configure` drops
  // existing listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  // Offline until the first report, so that an offline launch uses up no retry.
  const store = createStore<ConnectivityState>(() => ({ isOnline: false, isWifi: false }));
  NetInfo.addEventListener(({ isConnected, isInternetReachable, type }) => {
    const state = {
      // `isInternetReachable` is null while the first check on a network is running.
      isOnline: isConnected === true && isInternetReachable !== false,
      isWifi: type === 'wifi',
    };
    if (!shallow(state, store.getState())) store.setState(state);
  });

  return {
    getState: store.getState,
    subscribe: (listener) => store.subscribe((state) => listener(state)),
  };
}
