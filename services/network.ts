import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Unsubscribe } from './listeners';

export type Network = {
  isOnline(): Promise<boolean>;
  subscribe(onChange: (isOnline: boolean) => void): Unsubscribe;
};

/** An unknown state counts as online, so that a request is tried and reports its own failure. */
function isReachable(state: NetworkState): boolean {
  return state.isInternetReachable !== false;
}

export const deviceNetwork: Network = {
  isOnline: async () => isReachable(await getNetworkStateAsync()),
  subscribe(onChange) {
    const subscription = addNetworkStateListener((state) => onChange(isReachable(state)));
    return () => subscription.remove();
  },
};
