import { createListeners } from '@/services/listeners';
import type { Network } from '@/services/network';

type NetworkStandIn = Network & { setOnline(isOnline: boolean): void };

export function createNetworkStandIn(isInitiallyOnline = true): NetworkStandIn {
  const listeners = createListeners<[isOnline: boolean]>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: async () => isOnline,
    subscribe: listeners.subscribe,
    setOnline(value) {
      isOnline = value;
      listeners.emit(value);
    },
  };
}
